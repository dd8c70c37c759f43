import { connectAdhanHandlers } from '@/dev/fakes/notifications';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';

import { JAKARTA_LOCATION } from './prayer-locations';
import { createTestPhone } from './test-phone';

/** Creates a phone whose location is Jakarta and whose notification events reach the app. Asr is next, at 15:30. */
export async function createPrayerPhone(settings = {}, options = {}) {
  const phone = createTestPhone(options);
  connectAdhanHandlers(phone);
  await updatePrayerSettings(phone, { location: JAKARTA_LOCATION, ...settings });
  return phone;
}

/** Moves both clocks forward to `time`, which is an ISO instant, or a time of day on the phone's first date. */
export function advanceTo(phone, time) {
  phone.clock.advance(Date.parse(time.includes('T') ? time : `2027-01-15T${time}+07:00`) - phone.clock.getNowMs());
}
