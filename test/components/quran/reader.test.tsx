import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updatePreferences } from '@/services/preferences/preferences-service';
import { bookmarksRecord, lastReadRecord } from '@/services/quran/reading-marks';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const getVerse = (reference: string) => within(screen.getByTestId(`verse-${reference}`));

test('acceptance check 1: without an account, surah 1 reads with Arabic, transliteration and translation', async () => {
  await renderApp('/');
  await pressControl('tab', 'Qur’an');
  await pressControl('button', /Al-Fatihah, /);

  expect(getVerse('1:1').getByText('بِسْمِ')).toBeOnTheScreen();
  expect(getVerse('1:1').getByText('bismillāhir-raḥmānir-raḥīm')).toBeOnTheScreen();
  expect(getVerse('1:1').getByText(/^In the name of Allah/)).toBeOnTheScreen();
});

test('acceptance check 9: after marking 2:255 and a restart, the resume card opens 2:255', async () => {
  const phone = await renderApp('/reader?surah=2&ayah=255');
  fireEvent(screen.getByTestId('verse-2:255'), 'longPress');
  await flushUpdates();
  screen.unmount();

  await renderApp('/', restartPhone(phone));
  await pressControl('button', /Resume 2:255/);

  expect(getVerse('2:255').getByText('Last read')).toBeOnTheScreen();
});

test.each([
  [1, 0],
  [2, 1],
  [9, 0],
])('field case: surah %i has %i basmala header', async (surah, expectedCount) => {
  await renderApp(`/reader?surah=${surah}`);
  expect(screen.getByTestId(`verse-${surah}:1`)).toBeOnTheScreen();
  expect(screen.queryAllByTestId('basmala')).toHaveLength(expectedCount);
});

test.each(['surah=115', 'surah=1&ayah=8', 'surah=abc'])(
  'the link ?%s says that there is no such verse',
  async (query) => {
    await renderApp(`/reader?${query}`);
    expect(screen.getByText('There is no verse with that number')).toBeOnTheScreen();
  },
);

test('shows the chosen translation, whatever the app’s language', async () => {
  const phone = createTestPhone();
  await updatePreferences(phone, { translationLanguage: 'id' });
  await renderApp('/reader?surah=112', phone);
  expect(getVerse('112:1').getByText(/Yang Maha Esa/)).toBeOnTheScreen();
});

test('marks a sajda verse', async () => {
  await renderApp('/reader?surah=96&ayah=19');
  expect(getVerse('96:19').getByText('Sajdah verse')).toBeOnTheScreen();
});

test('the next surah replaces the current one', async () => {
  await renderApp('/reader?surah=112');
  await pressControl('button', /Next surah/);
  expect(screen.getByTestId('verse-113:1')).toBeOnTheScreen();
});

test.each([
  [1, /Previous surah/],
  [114, /Next surah/],
])('surah %i has no %s button', async (surah, name) => {
  await renderApp(`/reader?surah=${surah}`);
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('names the page once for the verses that share it', async () => {
  await renderApp('/reader?surah=112');
  expect(screen.getAllByText('Juz 30 · Page 604')).toHaveLength(1);
});

test('go to verse names the allowed range', async () => {
  await renderApp('/reader?surah=112');
  await pressControl('button', 'Go to verse');
  fireEvent.changeText(screen.getByLabelText('Verse number'), '5');
  await pressControl('button', 'Go');
  expect(screen.getByText('Enter a number from 1 to 4')).toBeOnTheScreen();
});

test('keeps the screen awake only while the reader is in front', async () => {
  const phone = await renderApp('/reader?surah=112');
  expect(phone.system.wakeLockCount).toBe(1);
  act(() => router.push('/settings/downloads'));
  await flushUpdates();
  expect(phone.system.wakeLockCount).toBe(0);
});

describe('options', () => {
  beforeEach(async () => {
    await renderApp('/reader?surah=112');
    await pressControl('button', 'Reading options');
  });

  test.each([
    ['Transliteration', 'qul huwallāhu aḥad'],
    ['Translation', /^Say, "He is Allah/],
  ])('%s can be hidden', async (name, text) => {
    expect(getVerse('112:1').getByText(text)).toBeOnTheScreen();
    await pressControl('switch', name);
    expect(getVerse('112:1').queryByText(text)).toBeNull();
  });

  test('word by word puts the transliteration under each word', async () => {
    await pressControl('switch', 'Word by word');
    await pressControl('button', 'Done');
    expect(getVerse('112:1').getByRole('button', { name: /huwa$/ })).toHaveTextContent('هُوَhuwa');
  });
});

describe('verse menu', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp('/reader?surah=112');
    await pressControl('button', 'More for 112:2');
  });

  test('marks last read', async () => {
    await pressControl('button', 'Mark last read');
    expect(await phone.repository.read(lastReadRecord)).toMatchObject({ surah: 112, ayah: 2 });
  });

  test('opens the verse for memorizing', async () => {
    await pressControl('button', 'Memorize');
    expect(screen).toHavePathnameWithParams('/memorize?surah=112&fromAyah=2&toAyah=2');
  });

  test('undo restores the earlier last-read mark', async () => {
    await pressControl('button', 'Mark last read');
    fireEvent(screen.getByTestId('verse-112:4'), 'longPress');
    await flushUpdates();
    await pressControl('button', 'Undo');
    expect(await phone.repository.read(lastReadRecord)).toMatchObject({ surah: 112, ayah: 2 });
  });

  test.each([
    ['Copy', 'copiedTexts'],
    ['Share', 'sharedTexts'],
  ])('%s passes the Arabic, the translation and the citation', async (name, textsName) => {
    await pressControl('button', name);
    expect(phone.system[textsName][0].split('\n\n')).toEqual([
      expect.stringMatching(/^ٱ/),
      'Allah, the Eternal Refuge.',
      '(Qur’an, Al-Ikhlas 112:2)',
    ]);
  });
});

describe('a bookmark that cannot be saved', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp('/reader?surah=112');
    phone.keyValueStore.isWriteFailing = true;
    await pressControl('button', 'Bookmark 112:1');
  });

  test('is reported', () => {
    expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
  });

  test('is neither shown as saved nor stored', async () => {
    expect(screen.getByRole('button', { name: 'Bookmark 112:1' })).toBeOnTheScreen();
    expect(await phone.repository.read(bookmarksRecord)).toEqual([]);
  });
});
