import { pick } from 'es-toolkit';

import { getTodayLayout } from '@/services/today/today-layout';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { createPhoneWithData } from '@/test/support/stored-data';

const PRAYER_ALONE = { hero: 'prayer', showsScreenTime: false, showsPrayerChecklist: true };
const PRAYER_AND_USAGE = { hero: 'prayer', showsScreenTime: true, showsPrayerChecklist: false };
const USAGE = { hero: 'usage', showsScreenTime: true, showsPrayerChecklist: false };
const PROTECTION = { hero: 'protection', showsScreenTime: false, showsPrayerChecklist: false };

test.each([
  [['worship'], [], PRAYER_ALONE],
  [['worship', 'protection'], [], PRAYER_ALONE],
  [['worship', 'screenTime'], [], PRAYER_AND_USAGE],
  [['worship'], ['limits'], PRAYER_AND_USAGE],
  [['screenTime'], ['prayer-settings'], PRAYER_AND_USAGE],
  [['screenTime', 'protection'], [], USAGE],
  [['protection'], ['limits'], USAGE],
  [['protection'], [], PROTECTION],
  [[], ['protectionSettings'], PROTECTION],
  [[], [], PRAYER_ALONE],
])('the goals %j with the records %j give %j', async (goals, recordKeys, expectedLayout) => {
  const phone = createPhoneWithData({ ...pick(storageFixture, recordKeys), setup: { goals, audience: 'self' } });
  expect(await getTodayLayout(phone)).toEqual(expectedLayout);
});
