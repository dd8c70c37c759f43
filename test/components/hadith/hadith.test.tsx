import { fireEvent, screen } from '@testing-library/react-native';

import { findHadithByNumber, getDailyHadith } from '@/services/hadith/hadith-content';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';

async function searchList(query) {
  fireEvent.changeText(screen.getByLabelText(/^Search by word/), query);
  await flushUpdates(200);
  await flushUpdates();
}

test('a collection leads to its list', async () => {
  await renderApp('/worship/hadith');
  await pressControl('button', 'Arbain Nawawi');
  expect(screen).toHavePathname('/hadith/arbain');
});

test('the hadith of the day opens its page', async () => {
  const phone = await renderApp('/worship/hadith');
  await pressControl('button', /Hadith of the day/);
  expect(screen).toHavePathname(`/hadith/riyad/${(await getDailyHadith(phone.contentDatabase, '2027-01-15')).number}`);
});

test('a row leads to its hadith', async () => {
  await renderApp('/hadith/arbain');
  await pressControl('button', '1. Deeds depend on intentions');
  expect(screen).toHavePathname('/hadith/arbain/1');
});

test.each(['arbain', 'riyad', 'qudsi'])('the page of %s says who wrote the translation', async (collection) => {
  await renderApp(`/hadith/${collection}`);
  expect(screen.getByText(/AI model and has not yet been reviewed by a scholar/)).toBeOnTheScreen();
});

test('searching narrows the list', async () => {
  await renderApp('/hadith/arbain');
  await searchList('angry');
  expect(screen.getByRole('button', { name: /^16\./ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^1\./ })).toBeNull();
});

test('a number that the collection lacks finds nothing', async () => {
  await renderApp('/hadith/arbain');
  await searchList('97');
  expect(screen.getByText('No hadith found')).toBeOnTheScreen();
});

test('a search without results offers the whole list', async () => {
  await renderApp('/hadith/arbain');
  await searchList('zzzz');
  await pressControl('button', 'Show all');
  await flushUpdates(200);
  expect(screen.getByRole('button', { name: /^1\./ })).toBeOnTheScreen();
});

test('a theme hides the hadith of other themes', async () => {
  await renderApp('/hadith/riyad');
  await pressControl('radio', 'Qur’an');
  expect(screen.getByRole('button', { name: /^993\./ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^97\./ })).toBeNull();
});

test('the detail shows the Arabic, transliteration, translation, narrator and source', async () => {
  const phone = await renderApp('/hadith/arbain/1');
  const hadith = await findHadithByNumber(phone.contentDatabase, 'arbain', 1);
  for (const column of ['text_ar', 'translit', 'trans_en', 'narrator_en', 'source_en'] as const) {
    expect(screen.getByText(hadith![column])).toBeOnTheScreen();
  }
});

test('the next hadith skips the numbers that the selection omits', async () => {
  await renderApp('/hadith/qudsi/1');
  await pressControl('button', 'Next hadith');
  expect(screen.getByRole('heading', { name: 'Do not curse time' })).toBeOnTheScreen();
});

test.each([
  ['1', 'Previous hadith'],
  ['42', 'Next hadith'],
])('Arbain %s has no %s', async (number, name) => {
  await renderApp(`/hadith/arbain/${number}`);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the shared text cites the hadith and carries the notice', async () => {
  const phone = await renderApp('/hadith/arbain/1');
  await pressControl('button', 'Share');
  expect(phone.system.sharedTexts).toEqual([expect.stringMatching(/Arbain Nawawi, no\. 1\.\n.*AI model/)]);
});

test.each(['/hadith/arbain/43', '/hadith/arbain/x', '/hadith/unknown'])('%s leads to the collections', async (url) => {
  await renderApp(url);
  await pressControl('button', 'See the collections');
  expect(screen).toHavePathname('/worship/hadith');
});
