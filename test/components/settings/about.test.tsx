import { screen } from '@testing-library/react-native';

import { RECORDING_URL } from '@/services/adhan/recording-download';
import { getVerseSource, getWordSource } from '@/services/audio/audio-sources';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';

test('the privacy page names every site that the app fetches from', async () => {
  const phone = await renderApp('/settings/privacy');
  const urls = [
    getVerseSource('alafasy', { surah: 1, ayah: 1 }).url,
    getWordSource({ surah: 1, ayah: 1, wordIndex: 1 }).url,
    RECORDING_URL,
    phone.speech.modelArchive.url,
  ];
  for (const url of urls) expect(screen.getByText(new URL(url).host, { exact: false })).toBeOnTheScreen();
});

test('the credits link to Tanzil', async () => {
  const phone = await renderApp('/settings/licenses');
  await pressControl('link', /Qur’an text/);
  expect(phone.system.openedUrls).toEqual(['https://tanzil.net']);
});

test("a package's row shows its licence text", async () => {
  await renderApp('/settings/licenses');
  await pressButton(/MIT$/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
