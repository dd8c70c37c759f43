import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { MINUTE_MS } from '@/utils/local-date';

import { createTestPhone } from './test-phone';

export function spendMinutesInApp(phone, app, minutes: number) {
  phone.screenGuard.openApp(app.packageName);
  phone.clock.advance(minutes * MINUTE_MS);
}

/** Returns a phone that shows the reminder after 6 minutes of Instagram under a 5-minute limit. */
export async function createPhoneAtLimit() {
  const phone = createTestPhone();
  await setDailyMinutes(phone, { social: 5 });
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 6);
  return phone;
}
