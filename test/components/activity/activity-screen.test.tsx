import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadSampleWeek } from '@/dev/sample-week';
import { getActivityWeek } from '@/services/activity/activity-service';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { createTestPhone } from '@/test/support/test-phone';
import { ACTIVITY_CATEGORIES } from '@/types/limits';
import { MINUTE_MS } from '@/utils/local-date';

async function renderSampleWeek() {
  const phone = createTestPhone();
  await loadSampleWeek(phone);
  return renderApp('/guard/activity', phone);
}

async function getWorshipMinutes(phone) {
  return (await getActivityWeek(phone, '2027-01-15')).at(-1).minutes.worship;
}

test('acceptance check 11: the bars per category sum to the recorded minutes', async () => {
  await renderSampleWeek();
  // The 4-hour axis is 184 points high.
  const barMinutes = ACTIVITY_CATEGORIES.map((category) =>
    Math.round((screen.getByTestId(`bar-2027-01-15-${category}`).props.height * 240) / 184),
  );
  expect(barMinutes).toEqual([38, 42, 18, 45]);
  expect(screen.getByText('2 h 23 min')).toBeOnTheScreen();
});

test.each([
  [60, '45m'],
  [61, '90m'],
  [241, '8h'],
])('a day of %i minutes gets an axis with the label %s', async (minutes, expectedLabel) => {
  const phone = createTestPhone();
  phone.screenGuard.seedUsage('2027-01-14', { games: minutes * MINUTE_MS });
  await renderApp('/guard/activity', phone);
  expect(screen.getByText(expectedLabel, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the current week has no next week', async () => {
  await renderSampleWeek();
  expect(screen.getByRole('button', { name: 'Next 7 days' })).toBeDisabled();
});

test('selecting a day shows its total', async () => {
  await renderSampleWeek();
  fireEvent.press(screen.getByRole('radio', { name: /^Saturday/ }));
  expect(screen.getByText('3 h 25 min')).toBeOnTheScreen();
});

test('the previous week ends seven days earlier', async () => {
  await renderSampleWeek();
  fireEvent.press(screen.getByRole('button', { name: 'Previous 7 days' }));
  expect(await screen.findByText(/8 January · 2 Jan – 8 Jan/)).toBeOnTheScreen();
});

test('the outcomes of the reminders are summarized', async () => {
  await renderSampleWeek();
  expect(screen.getByText('Closed the app 2 times · Left early once')).toBeOnTheScreen();
});

test('without usage access the log asks for it', async () => {
  await renderApp('/guard/activity', createTestPhone({ grantedPermissions: [] }));
  expect(screen.getByRole('heading', { name: 'Grant usage access to see your day' })).toBeOnTheScreen();
});

test.each([
  ['/worship/tasbih', 3],
  ['/prayer', 3],
  ['/prayer-settings/location', 0],
  ['/guard', 0],
])('3 minutes on %s count as %i worship minutes', async (path, expectedMinutes) => {
  const phone = await renderApp(path);
  act(() => phone.clock.advance(3 * MINUTE_MS));
  await flushUpdates(MINUTE_MS);
  expect(await getWorshipMinutes(phone)).toBe(expectedMinutes);
});

test('time in the background is not worship time', async () => {
  const phone = await renderApp('/worship/tasbih');
  act(() => phone.lifecycle.setForeground(false));
  act(() => phone.clock.advance(30 * MINUTE_MS));
  act(() => phone.lifecycle.setForeground(true));
  await flushUpdates(MINUTE_MS);
  expect(await getWorshipMinutes(phone)).toBe(0);
});
