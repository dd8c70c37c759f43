import { createFakePhone, type FakePhone, type FakePhoneOptions } from '@/dev/fakes/fake-phone';
import { createMemoryStorage } from '@/dev/fakes/key-value-store';
import { PERMISSION_NAMES } from '@/types/permissions';

import { createTestApi } from './api';
import { openTestContentDatabase } from './content-database';

/** Creates an English phone in Jakarta, stopped at 14:00 on Friday 15 January 2027, with every permission granted. */
export function createTestPhone(options: Partial<FakePhoneOptions> = {}): FakePhone {
  return createFakePhone({
    storage: createMemoryStorage(),
    startMs: Date.parse('2027-01-15T14:00:00+07:00'),
    timeZone: 'Asia/Jakarta',
    locale: 'en-ID',
    grantedPermissions: PERMISSION_NAMES,
    contentDatabase: openTestContentDatabase(),
    createApi: createTestApi,
    ...options,
  });
}

/** Returns `phone` as a new process finds it: the same storage, and nothing that was only in memory. */
export function restartPhone(phone: FakePhone): FakePhone {
  return createTestPhone({ storage: phone.storage });
}
