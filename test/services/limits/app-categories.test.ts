import { createSampleApp, SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { initializeAppReview, markAppsReviewed, setAppCategory } from '@/services/limits/app-assignment-service';
import { filterApps, listCategorizedApps } from '@/services/limits/app-categories';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { createTestPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';

const NEW_GAME = createSampleApp('com.example.puzzle', 'Puzzle', 'game');

async function findApp(phone, label) {
  return (await listCategorizedApps(phone)).find((app) => app.label === label);
}

async function createPhoneWithNewGame() {
  const phone = createTestPhone();
  await initializeAppReview(phone);
  await setDailyMinutes(phone, { games: 5 });
  phone.clock.advance(1000);
  phone.screenGuard.installApp(NEW_GAME);
  return phone;
}

test.each([
  ['TikTok', 'social'],
  ['YouTube', 'social'],
  ['WhatsApp', 'messaging'],
  ['Mobile Legends', 'games'],
  ['Gmail', null],
  ['Calculator', null],
])('the default category of %s is %s', async (label, expectedCategory) => {
  expect((await findApp(createTestPhone(), label)).category).toBe(expectedCategory);
});

test('an unknown game that is installed while Jeda is closed counts from its first use', async () => {
  const phone = await createPhoneWithNewGame();
  spendMinutesInApp(phone, NEW_GAME, 5);
  expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'reminder', category: 'games' });
});

test('an app is new until the list is reviewed', async () => {
  const phone = await createPhoneWithNewGame();
  expect((await findApp(phone, 'Puzzle')).isNew).toBe(true);
  await markAppsReviewed(phone);
  expect((await findApp(phone, 'Puzzle')).isNew).toBe(false);
});

test('an app whose category was cleared is not limited', async () => {
  const phone = await createPhoneWithNewGame();
  await setAppCategory(phone, { packageName: NEW_GAME.packageName, category: null });
  spendMinutesInApp(phone, NEW_GAME, 10);
  expect(phone.screenGuard.getRequest()).toBeNull();
});

test('an app counts towards the category that the user chose', async () => {
  const phone = createTestPhone();
  await setAppCategory(phone, { packageName: SAMPLE_APPS.chrome.packageName, category: 'social' });
  spendMinutesInApp(phone, SAMPLE_APPS.chrome, 3);
  expect((await phone.screenGuard.getUsageDay()).durationsMs.social).toBe(180_000);
});

test.each(['tiktok', ' TIK TOK ', 'tik-tok'])('searching for "%s" finds TikTok', async (query) => {
  const apps = await listCategorizedApps(createTestPhone());
  expect(filterApps(apps, query).map((app) => app.label)).toEqual(['TikTok']);
});
