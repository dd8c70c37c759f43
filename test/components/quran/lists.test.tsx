import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';

async function searchSurahs(query: string) {
  await renderApp('/quran');
  fireEvent.changeText(screen.getByLabelText('Surah name, number or meaning'), query);
  await flushUpdates();
}

test.each([
  ['yasin', 36],
  ['Yaa Siin', 36],
  ['al fatihah', 1],
  ['kahfi', 18],
  ['36', 36],
])('field case: the surah search for "%s" lists surah %i first', async (query, surah) => {
  await searchSurahs(query);
  expect(screen.getAllByRole('button', { name: /^\d+\. / })[0]).toHaveAccessibleName(new RegExp(`^${surah}\\. `));
});

test('a search without a surah offers the same words to verse search', async () => {
  await searchSurahs('forgiveness of sins');
  await pressControl('button', 'Search the verses');
  expect(screen).toHavePathname('/assistant/search');
  expect(screen).toHaveSearchParams({ query: 'forgiveness of sins' });
});

test('a juz opens at its first verse', async () => {
  await renderApp('/quran/juz');
  await pressControl('button', /Juz 3,/);
  expect(screen).toHavePathnameWithParams('/reader?surah=2&ayah=253');
});

describe('a verse bookmarked in the reader', () => {
  beforeEach(async () => {
    await renderApp('/quran/saved');
    await pressControl('button', 'Read the Qur’an');
    await pressControl('button', 'Bookmark 1:2');
    act(() => router.back());
    await flushUpdates();
  });

  test('is in Saved after going back', () => {
    expect(screen.getByText('Al-Fatihah 1:2')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await pressControl('button', 'Remove bookmark 1:2');
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('can be restored with undo', async () => {
    await pressControl('button', 'Remove bookmark 1:2');
    await pressControl('button', 'Undo');
    expect(screen.getByText('Al-Fatihah 1:2')).toBeOnTheScreen();
  });
});
