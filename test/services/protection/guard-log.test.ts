import type { FakePhone } from '@/dev/fakes/fake-phone';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { removePin, setPin } from '@/services/pin/pin-service';
import { countUnreviewedEntries, logGuardEvent, markGuardLogReviewed } from '@/services/protection/guard-log';
import { guardLogRecord } from '@/services/protection/protection-records';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { createTestPhone } from '@/test/support/test-phone';

let phone: FakePhone;

beforeEach(async () => {
  phone = createTestPhone();
  await setDailyMinutes(phone, { games: 30 });
  await setProtectionEnabled(phone, true);
  await setPin(phone, TEST_PIN);
});

const readLog = () => phone.repository.read(guardLogRecord);

test('turning protection off and on again leaves one entry', async () => {
  await setProtectionEnabled(phone, false);
  await setProtectionEnabled(phone, true);

  expect(await readLog()).toMatchObject([{ type: 'protectionDisabled', at: phone.clock.getNowMs() }]);
});

test.each([35, 0])('changing a limit of 30 minutes to %i is logged', async (dailyMinutes) => {
  await setDailyMinutes(phone, { games: dailyMinutes });

  expect(await readLog()).toMatchObject([{ type: 'limitRaised', category: 'games', dailyMinutes }]);
});

test.each([{ games: 25 }, { games: 30 }, { social: 720 }])('the change %j raises no limit', async (minutes) => {
  await setDailyMinutes(phone, minutes);

  expect(await readLog()).toEqual([]);
});

test('changes are not logged without a PIN', async () => {
  await removePin(phone);
  await setProtectionEnabled(phone, false);

  expect(await readLog()).toEqual([]);
});

test('only the entries that follow a review are unreviewed', async () => {
  await logGuardEvent(phone, { type: 'pinLockout' });
  await logGuardEvent(phone, { type: 'pinLockout' });
  await markGuardLogReviewed(phone);
  await logGuardEvent(phone, { type: 'pinReset' });

  expect(countUnreviewedEntries(await readLog())).toBe(1);
});
