import { fireEvent, screen } from 'expo-router/testing-library';

import { openTestContentDatabase } from '@/test/support/content-database';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

const DEBOUNCE_WAIT_MS = 300;

const getField = () => screen.getByLabelText('Search the Qur’an');

async function typeQuery(query) {
  fireEvent.changeText(getField(), query);
  await flushUpdates(DEBOUNCE_WAIT_MS);
}

test('acceptance check 8: in airplane mode, a search for "mercy" returns verses', async () => {
  const phone = createTestPhone();
  phone.network.setOnline(false);
  await renderApp('/assistant/search', phone);
  await typeQuery('mercy');
  expect(screen.getByText('Az-Zumar 39:53')).toBeOnTheScreen();
});

test('the matching words of a result are highlighted', async () => {
  await renderApp('/assistant/search?query=mosquito');
  expect(screen.getAllByTestId('search-match').map((match) => match.props.children)).toContain('mosquito');
});

test('a result opens the reader at its verse', async () => {
  await renderApp('/assistant/search?query=2:255');
  await pressButton(/^Al-Baqarah 2:255/);
  expect(screen).toHavePathnameWithParams('/reader?surah=2&ayah=255');
});

test('a suggestion fills the field', async () => {
  await renderApp('/assistant/search');
  await pressButton('Parents');
  expect(getField()).toHaveDisplayValue('Parents');
});

test('a suggestion is searched', async () => {
  await renderApp('/assistant/search');
  await pressButton('Parents', DEBOUNCE_WAIT_MS);
  expect(screen.getByText('Al-Isra 17:23')).toBeOnTheScreen();
});

test('a query that is also a surah name offers the surah', async () => {
  await renderApp('/assistant/search?query=maryam');
  await pressButton(/Surah Maryam/);
  expect(screen).toHavePathnameWithParams('/reader?surah=19&ayah=1');
});

test.each([
  ['a word that no verse has', 'xylophone', /Check the spelling/],
  ['a verse past the end of its surah', '1:8', /Al-Fatihah has 7 verses/],
  ['a surah past 114', '115:1', /has 114 surahs/],
  ['a linked query over 200 characters', 'x'.repeat(201), /Shorten your search to 200/],
])('%s gets a message that names the cause', async (_name, query, message) => {
  await renderApp(`/assistant/search?query=${query}`);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the empty result leads back to the suggestions', async () => {
  await renderApp('/assistant/search?query=xylophone');
  await pressButton('See suggestions', DEBOUNCE_WAIT_MS);
  expect(screen.getByText('Ways to search')).toBeOnTheScreen();
});

test('the field takes 200 characters', async () => {
  await renderApp('/assistant/search');
  expect(getField()).toHaveProp('maxLength', 200);
});

test('a full field states its limit', async () => {
  await renderApp('/assistant/search');
  await typeQuery('x'.repeat(200));
  expect(screen.getByText('Up to 200 characters')).toBeOnTheScreen();
});

test.each([
  ['112:1-3', '3 verses'],
  ['mercy', 'The 50 best matches'],
])('the results of "%s" are headed "%s"', async (query, expectedHeading) => {
  await renderApp(`/assistant/search?query=${query}`);
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('a search that failed can be tried again', async () => {
  const queryRows = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  const phone = createTestPhone({ contentDatabase: { queryRows } });
  jest.spyOn(phone.system, 'logError').mockImplementation(() => {});
  await renderApp('/assistant/search?query=2:255', phone);
  queryRows.mockImplementation(openTestContentDatabase().queryRows);
  await pressButton('Try again');
  expect(screen.getByText('Al-Baqarah 2:255')).toBeOnTheScreen();
});
