import * as v from 'valibot';

import {
  applyPrayerSettingsChanges,
  countAdjustments,
  prayerSettingsRecord,
  toPrayerCalculation,
} from '@/services/prayer/prayer-records';
import { JAKARTA_LOCATION } from '@/test/support/prayer-locations';

const createSettings = (changes) => applyPrayerSettingsChanges(prayerSettingsRecord.defaultValue, changes);

test.each([
  [null, 'hanafi'],
  ['standard', 'standard'],
])('in Pakistan, the chosen Asr school %s gives %s', (asrSchool, expectedSchool) => {
  const settings = createSettings({ location: { ...JAKARTA_LOCATION, countryCode: 'PK' }, asrSchool });
  expect(toPrayerCalculation(settings, 'Asia/Karachi').asrSchool).toBe(expectedSchool);
});

test('each prayer that is moved and the Hijri date count as one adjustment', () => {
  expect(countAdjustments(createSettings({ adjustmentMinutes: { asr: -2 }, hijriAdjustmentDays: 1 }))).toBe(2);
});

test.each([
  { adjustmentMinutes: { asr: -31 } },
  { adjustmentMinutes: { asr: 31 } },
  { hijriAdjustmentDays: -3 },
  { location: { ...JAKARTA_LOCATION, latitude: -91 } },
  { location: { ...JAKARTA_LOCATION, longitude: -181 } },
])('%j cannot be stored', (changes) => {
  expect(v.is(prayerSettingsRecord.schema, createSettings(changes))).toBe(false);
});
