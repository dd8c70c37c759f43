import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/constants/colors';
import { getPreferences } from '@/services/preferences/preferences-service';
import { renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';

test('choosing Indonesian translates the screen', async () => {
  await renderApp('/settings');
  await pressControl('button', /^Language/);
  await pressControl('radio', 'Bahasa Indonesia');
  expect(await screen.findByText('Pengaturan')).toBeOnTheScreen();
});

test('choosing a translation keeps the language', async () => {
  const phone = await renderApp('/settings');
  await pressControl('button', /^Translation/);
  await pressControl('radio', 'Bahasa Indonesia');
  expect(await getPreferences(phone)).toMatchObject({ language: 'en', translationLanguage: 'id' });
});

test('choosing the dark theme recolours the screen', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'Dark');
  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.onSurface });
});

test('a failed save is shown', async () => {
  const phone = await renderApp('/settings');
  phone.keyValueStore.isWriteFailing = true;
  await pressControl('radio', 'Dark');
  expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();
});
