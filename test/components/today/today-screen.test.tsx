import { screen } from '@testing-library/react-native';

import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createHistory, createPhoneWithData } from '@/test/support/stored-data';
import { MINUTE_MS } from '@/utils/local-date';

function createPhoneWithGoal(goal: string, records = {}) {
  const phone = createPhoneWithData({ setup: { goals: [goal], audience: 'self' }, ...records });
  phone.permissions.setGranted('location', false);
  return phone;
}

async function openToday(phone) {
  await renderApp('/', phone);
  await flushUpdates();
  return phone;
}

test.each([
  ['the next prayer', 'Asr in'],
  ['usage', '0 min of 45 min'],
  ['worship progress', '4 of 8'],
  ['the last-read verse', 'Resume 2:255'],
])('shows %s', async (_name, text) => {
  await openToday(createPhoneWithData());
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('worship alone shows the prayers to tick in place of screen time', async () => {
  await openToday(createPhoneWithGoal('worship'));
  expect(screen.getByRole('checkbox', { name: /Fajr/ })).toBeOnTheScreen();
  expect(screen.queryByText('Screen time')).toBeNull();
});

test('screen time appears once a limit is set, whatever the goals were', async () => {
  await openToday(createPhoneWithGoal('worship', { limits: storageFixture.limits }));
  expect(screen.getByText('Screen time')).toBeOnTheScreen();
});

test.each([
  [20, '40 min left within your limits'],
  [60, 'You have reached today’s limits'],
])('screen time alone, after %d of 60 social minutes and all game minutes, leads with "%s"', async (minutes, text) => {
  const phone = createPhoneWithGoal('screenTime', { limits: storageFixture.limits });
  phone.screenGuard.seedUsage('2027-01-15', { social: minutes * MINUTE_MS, games: 50 * MINUTE_MS });
  await openToday(phone);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('screen time alone asks for no location', async () => {
  await openToday(createPhoneWithGoal('screenTime'));
  expect(screen.queryByText('Set your location')).toBeNull();
});

test('screen time alone shows no total without usage access', async () => {
  const phone = createPhoneWithGoal('screenTime');
  phone.permissions.setGranted('usageAccess', false);
  await openToday(phone);
  expect(screen.getByText('–')).toBeOnTheScreen();
});

test('the notice of an unfinished setup leads to the wizard', async () => {
  await openToday(createPhoneWithGoal('worship', { 'setup-progress': storageFixture['setup-progress'] }));
  await pressControl('button', /Setup is not finished/);
  expect(screen).toHavePathname('/setup');
});

test('the notice of paused protection leads to its permissions', async () => {
  const phone = createPhoneWithGoal('protection', { protectionSettings: storageFixture.protectionSettings });
  phone.permissions.setGranted('overlay', false);
  await openToday(phone);
  await pressControl('button', /Review permissions/);
  expect(screen).toHavePathname('/protection/setup');
});

test('protection alone leads with its state', async () => {
  await openToday(createPhoneWithGoal('protection'));
  expect(screen.getByText('Protection is off')).toBeOnTheScreen();
});

test('granting the permission from the notice removes it', async () => {
  const phone = createPhoneWithGoal('screenTime', { limits: storageFixture.limits });
  phone.permissions.setGranted('overlay', false);
  await openToday(phone);
  await pressControl('button', /The reminder cannot appear yet/);
  expect(screen.queryByText('The reminder cannot appear yet')).toBeNull();
});

test.each([
  ['Qibla', '/prayer/qibla'],
  ['Tasbih', '/worship/tasbih'],
  ['Ma’tsurat', '/matsurat'],
  ['Memorize', '/quran/memorize'],
])('the %s shortcut opens %s', async (name, pathname) => {
  await openToday(createPhoneWithData());
  await pressControl('button', name);
  expect(screen).toHavePathname(pathname);
});

test('reads the same keys after ten years as on the first day', async () => {
  async function listReads(dayCount: number) {
    const phone = await openToday(createPhoneWithData(createHistory(dayCount)));
    screen.unmount();
    return phone.keyValueStore.readKeys.sort();
  }
  expect(await listReads(3653)).toEqual(await listReads(0));
});

test('never lists the stored keys', async () => {
  const phone = createPhoneWithData();
  const listKeys = jest.spyOn(phone.keyValueStore, 'listKeys');
  await openToday(phone);
  expect(listKeys).not.toHaveBeenCalled();
});
