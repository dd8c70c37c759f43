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

test('shows the next prayer, usage, worship progress and the last-read verse', async () => {
  await openToday(createPhoneWithData());
  for (const text of ['Asr in', '0 min of 45 min', '4 of 8', 'Resume 2:255']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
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

test('screen time alone leads with the time left, and asks for no location', async () => {
  const phone = createPhoneWithGoal('screenTime', { limits: storageFixture.limits });
  phone.screenGuard.seedUsage('2027-01-15', { social: 20 * MINUTE_MS, games: 50 * MINUTE_MS });
  await openToday(phone);
  expect(screen.getByText('40 min left within your limits')).toBeOnTheScreen();
  expect(screen.queryByText('Set your location')).toBeNull();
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

test('reads the same keys after ten years as on the first day, and lists none', async () => {
  async function listReads(dayCount: number) {
    const phone = createPhoneWithData(createHistory(dayCount));
    const listKeys = jest.spyOn(phone.keyValueStore, 'listKeys');
    await openToday(phone);
    screen.unmount();
    expect(listKeys).not.toHaveBeenCalled();
    return phone.keyValueStore.readKeys.sort();
  }
  expect(await listReads(3653)).toEqual(await listReads(0));
});
