import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import { SpeechModelRow } from '@/components/memorization/SpeechModelRow';
import { createListeningPhone, createPhoneWithAttempts } from '@/test/support/memorization';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { DAY_MS } from '@/utils/local-date';

const createPhoneWithProgress = () => createPhoneWithAttempts({}, { score: 1400 / 15, wordResults: 'cccccccccwccccc' });

test('a surah of Juz ‘Amma is one tap away', async () => {
  await renderApp('/quran/memorize');
  await pressButton(/Al-Falaq/);
  expect(screen.getByText('Al-Falaq 1–5')).toBeOnTheScreen();
});

test('the tab offers no range before the surah names have loaded', async () => {
  const phone = await createPhoneWithAttempts({ textMode: 'shown' });
  phone.contentDatabase = { queryRows: () => new Promise(() => {}) };
  await renderApp('/quran/memorize', phone);
  expect(screen.queryByText('Try it')).not.toBeOnTheScreen();
});

test('any surah can be found by name', async () => {
  await renderApp('/quran/memorize');
  await pressButton('Choose a surah');
  fireEvent.changeText(screen.getByLabelText('Surah name, number or meaning'), 'mulk');
  await flushUpdates();
  await pressButton(/Al-Mulk/);
  expect(screen.getByText('Al-Mulk 1–5')).toBeOnTheScreen();
});

test('the tab shows the best and the latest score of a surah', async () => {
  await renderApp('/quran/memorize', await createPhoneWithProgress());
  expect(screen.getByText('Best 100% · Latest 93%')).toBeOnTheScreen();
});

test('a due review opens with the text hidden', async () => {
  const phone = await createPhoneWithProgress();
  phone.clock.advance(30 * DAY_MS);
  await renderApp('/quran/memorize', phone);
  await pressButton('Review');
  expect(screen.getAllByLabelText('Hidden word')).toHaveLength(15);
});

test('the tab counts the due reviews', async () => {
  const phone = await createPhoneWithProgress();
  phone.clock.advance(30 * DAY_MS);
  await renderApp('/quran/memorize', phone);
  expect(screen.getByText('Reviews · 1 today')).toBeOnTheScreen();
});

test('a range that was read well opens next with the text hidden', async () => {
  await renderApp('/quran/memorize', await createPhoneWithAttempts({ textMode: 'shown' }));
  await pressButton('Try it');
  expect(screen.getAllByLabelText('Hidden word')).toHaveLength(15);
});

test('a score with one mistake is never shown as 100%', async () => {
  await renderApp('/quran/memorize', await createPhoneWithAttempts({ score: 99.7 }));
  expect(screen.getByText('Best 99% · Latest 99%')).toBeOnTheScreen();
});

test('a surah lists its missed words', async () => {
  await renderApp('/memorize/progress?surah=112', await createPhoneWithProgress());
  expect(screen.getByText('Verse 3 · missed once')).toBeOnTheScreen();
});

test('a range can be taken off the schedule', async () => {
  await renderApp('/memorize/progress?surah=112', await createPhoneWithProgress());
  await pressButton('Stop reviewing Al-Ikhlas 1–4');
  await pressButton('Stop reviewing');
  expect(screen.queryByText('Reviews')).toBeNull();
});

test('the settings row shows the size of the model and deletes it', async () => {
  const phone = createListeningPhone();
  jest.useFakeTimers();
  render(
    <AppProviders services={phone}>
      <SpeechModelRow />
    </AppProviders>,
  );
  await flushUpdates();
  await pressButton(/301 MB/);
  await pressButton('Delete');
  expect(phone.files.listPaths()).toEqual([]);
});
