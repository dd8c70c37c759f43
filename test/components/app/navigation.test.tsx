import { act, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createPhoneWithData } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

test.each([
  ['Prayer', '/prayer'],
  ['Qur’an', '/quran'],
  ['Worship', '/worship'],
  ['Guard', '/guard'],
])('the %s destination opens %s', async (name, pathname) => {
  await renderApp();
  await pressControl('tab', name);
  expect(screen).toHavePathname(pathname);
});

test.each([
  ['Assistant', '/assistant'],
  ['Settings', '/settings'],
])('the header button %s opens %s', async (name, pathname) => {
  await renderApp();
  await pressButton(name);
  expect(screen).toHavePathname(pathname);
});

test('a top tab opens its route', async () => {
  await renderApp('/worship');
  await pressControl('tab', 'Tasbih');
  expect(screen).toHavePathname('/worship/tasbih');
});

test('a link selects both its destination and its top tab', async () => {
  await renderApp('/worship/tasbih');
  const selectedTabs = screen.getAllByRole('tab', { selected: true });
  expect(selectedTabs).toEqual(['Tasbih', 'Worship'].map((name) => screen.getByRole('tab', { name })));
});

test('Back on a page that a link opened leads to Today', async () => {
  await renderApp('/settings');
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

test('an unknown link offers a way to Today', async () => {
  await renderApp('/unknown');
  await pressButton('Go to Today');
  expect(screen).toHavePathname('/');
});

test('the language follows the phone at first', async () => {
  await renderApp('/', createTestPhone({ locale: 'id-ID' }));
  expect(screen.getByRole('tab', { name: 'Beranda' })).toBeOnTheScreen();
});

test('damaged stored data is reported to the user', async () => {
  const phone = await renderApp();
  await phone.keyValueStore.setEntries([['preferences', '{']]);
  await act(() => phone.repository.readAll());
  expect(await screen.findByText(/saved data was damaged/)).toBeOnTheScreen();
});

test('damaged stored data is not reported again at the next launch', async () => {
  const phone = await renderApp('/', createPhoneWithData({ preferences: 'damaged' }));
  await screen.findByText(/saved data was damaged/);
  screen.unmount();
  await renderApp('/', restartPhone(phone));
  await flushUpdates();
  expect(screen.queryByText(/saved data was damaged/)).toBeNull();
});
