import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '@/test/support/render-app';
import { createTestPhone } from '@/test/support/test-phone';

test.each([
  ['Prayer', '/prayer'],
  ['Qur’an', '/quran'],
  ['Worship', '/worship'],
  ['Guard', '/guard'],
])('the %s destination opens %s', async (name, pathname) => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
  expect(screen).toHavePathname(pathname);
});

test('an unknown link offers a way to Today', async () => {
  await renderApp('/unknown');
  fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }));
  await flushUpdates();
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
