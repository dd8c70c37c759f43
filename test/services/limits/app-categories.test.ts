import { createSampleApp, SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { initializeAppReview, markAppsReviewed, setAppCategory } from '@/services/limits/app-assignment-service';
import { getAppAssignments, getAppCategory, isAppNew } from '@/services/limits/app-categories';
import { appChoicesRecord } from '@/services/limits/limits-records';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { createTestPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';

const NEW_GAME = createSampleApp('com.example.puzzle', 'Puzzle', 'game');

async function describeApp(phone, label) {
  const app = phone.screenGuard.listApps().find((installedApp) => installedApp.label === label);
  const assignments = await getAppAssignments(phone);
  return { category: getAppCategory(app, assignments), isNew: isAppNew(app, assignments) };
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
  expect((await describeApp(createTestPhone(), label)).category).toBe(expectedCategory);
});

test('an unknown game that is installed while Jeda is closed counts from its first use', async () => {
  const phone = await createPhoneWithNewGame();
  spendMinutesInApp(phone, NEW_GAME, 5);
  expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'reminder', category: 'games' });
});

test('an unknown game is listed under games', async () => {
  expect((await describeApp(await createPhoneWithNewGame(), 'Puzzle')).category).toBe('games');
});

test('no app is new before the first launch has finished', async () => {
  const phone = createTestPhone();
  phone.screenGuard.installApp(NEW_GAME);
  expect((await describeApp(phone, 'Puzzle')).isNew).toBe(false);
});

test('an app that was installed after the first launch is new at the next launch', async () => {
  const phone = await createPhoneWithNewGame();
  await initializeAppReview(phone);
  expect((await describeApp(phone, 'Puzzle')).isNew).toBe(true);
});

test('a reviewed app is not new', async () => {
  const phone = await createPhoneWithNewGame();
  await markAppsReviewed(phone);
  expect((await describeApp(phone, 'Puzzle')).isNew).toBe(false);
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

test('a new choice replaces the previous choice of that app only', async () => {
  const phone = createTestPhone();
  await setAppCategory(phone, { packageName: 'first', category: 'social' });
  await setAppCategory(phone, { packageName: 'second', category: 'social' });
  await setAppCategory(phone, { packageName: 'first', category: 'games' });
  expect(await phone.repository.read(appChoicesRecord)).toEqual([
    { packageName: 'second', category: 'social' },
    { packageName: 'first', category: 'games' },
  ]);
});
