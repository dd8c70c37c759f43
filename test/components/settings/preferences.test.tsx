import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/constants/colors';
import { flushUpdates, renderApp } from '@/test/support/render-app';

test('choosing Indonesian translates the screen', async () => {
  await renderApp('/settings');
  fireEvent.press(screen.getByRole('button', { name: /^Language/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Bahasa Indonesia' }));
  expect(await screen.findByText('Pengaturan')).toBeOnTheScreen();
});

test('choosing the dark theme recolours the screen', async () => {
  await renderApp('/settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await flushUpdates();
  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.onSurface });
});

test('a failed save is shown', async () => {
  const phone = await renderApp('/settings');
  phone.keyValueStore.isWriteFailing = true;
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();
});
