import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setPrayerDone } from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { advanceClock, getCheckbox, pressControl } from '@/test/support/screen-actions';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { addDays, HOUR_MS, listDates } from '@/utils/local-date';

const TODAY = '2027-01-15';

test('a ticked prayer survives a restart', async () => {
  const phone = await renderApp('/worship');
  await pressControl('checkbox', 'Fajr');
  screen.unmount();
  await renderApp('/worship', restartPhone(phone));
  expect(getCheckbox('Fajr')).toBeChecked();
  expect(screen.getByText('Prayers · 1 of 5')).toBeOnTheScreen();
});

test('a second tap removes the tick', async () => {
  await renderApp('/worship');
  await pressControl('checkbox', 'Fajr');
  await pressControl('checkbox', 'Fajr');
  expect(getCheckbox('Fajr')).not.toBeChecked();
});

test('a prayer marked from a notification appears on the open screen', async () => {
  const phone = await renderApp('/worship');
  await act(() => setPrayerDone(phone, TODAY, 'dhuhr', true));
  await flushUpdates();
  expect(getCheckbox('Dhuhr')).toBeChecked();
});

test('correcting an earlier day leaves today unchanged', async () => {
  await renderApp('/worship');
  await pressControl('radio', /14 January/);
  await pressControl('checkbox', 'Isha');
  expect(screen.getByRole('radio', { name: /14 January, 1 of 7/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /15 January, 0 of 7/ })).toBeOnTheScreen();
});

test('the week strip pages back', async () => {
  await renderApp('/worship');
  await pressControl('button', 'Previous week');
  expect(screen.getByRole('radio', { name: / 8 January/ })).toBeChecked();
});

test('the week strip never pages past today', async () => {
  await renderApp('/worship');
  await pressControl('button', 'Previous week');
  await pressControl('button', 'Next week');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('the heading returns from an earlier day to today', async () => {
  await renderApp('/worship');
  await pressControl('button', 'Previous week');
  await pressControl('button', /Back to today/);
  expect(screen.getByRole('radio', { name: /15 January/ })).toBeChecked();
});

test('on an earlier day, the Al-Ma’tsurat card marks it done and opens no reader', async () => {
  await renderApp('/worship');
  await pressControl('radio', /14 January/);
  await pressControl('button', /^Morning/);
  expect(getCheckbox('Morning Al-Ma’tsurat')).toBeChecked();
});

test('an excused day shows no count of missed prayers', async () => {
  await renderApp('/worship');
  await pressControl('switch', 'Excused');
  expect(screen.getByRole('radio', { name: /15 January, Excused/ })).toBeOnTheScreen();
  expect(screen.queryByText(/0 of 5/)).toBeNull();
});

test('Al-Ma’tsurat can be marked done without the reader', async () => {
  await renderApp('/worship');
  await pressControl('checkbox', 'Morning Al-Ma’tsurat');
  expect(screen.getByRole('button', { name: 'Morning' })).toHaveTextContent(/Done/);
});

test('the checklist starts afresh at midnight while it is open', async () => {
  const phone = await renderApp('/worship');
  await pressControl('checkbox', 'Fajr');
  await advanceClock(phone, 10 * HOUR_MS);
  expect(screen.getByRole('radio', { name: /16 January, 0 of 7/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /15 January, 1 of 7/ })).toBeOnTheScreen();
  expect(getCheckbox('Fajr')).not.toBeChecked();
});

test('a failed write rolls the tick back and tells the user', async () => {
  const phone = await renderApp('/worship');
  let failWrite;
  phone.keyValueStore.setEntries = () => new Promise((_resolve, reject) => (failWrite = reject));
  await pressControl('checkbox', 'Fajr');
  expect(getCheckbox('Fajr')).toBeChecked();

  failWrite(new Error('database or disk is full'));
  await flushUpdates();
  expect(getCheckbox('Fajr')).not.toBeChecked();
  expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
});

test('the card on Today shows the progress', async () => {
  const phone = createTestPhone();
  await setPrayerDone(phone, TODAY, 'fajr', true);
  await renderApp('/', phone);
  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
});

test('the card on Today opens Worship', async () => {
  await renderApp('/');
  await pressControl('button', /0 of 7/);
  expect(screen).toHavePathname('/worship');
});

describe('with five years of records', () => {
  async function createPhoneWithHistory(dayCount) {
    const phone = createTestPhone();
    await phone.repository.read(worshipDays.getRecord(TODAY));
    for (const date of listDates(addDays(TODAY, -dayCount), dayCount)) await setPrayerDone(phone, date, 'fajr', true);
    return restartPhone(phone);
  }

  async function recordStorageAccess(dayCount, action = () => {}) {
    const phone = await createPhoneWithHistory(dayCount);
    await renderApp('/worship/tasbih', phone);
    const store = Object.assign(phone.keyValueStore, { readKeys: [], writtenKeys: [] });
    const listKeys = jest.spyOn(store, 'listKeys');
    act(() => router.navigate('/worship'));
    await flushUpdates();
    action();
    await flushUpdates();
    screen.unmount();
    return { readKeys: store.readKeys, writtenKeys: store.writtenKeys, scanCount: listKeys.mock.calls.length };
  }

  test('opening Worship accesses the same keys as on the first day', async () => {
    const firstDayAccess = await recordStorageAccess(0);
    expect(firstDayAccess.readKeys).toContain(`worship-day/${TODAY}`);
    expect(await recordStorageAccess(1826)).toEqual({ ...firstDayAccess, scanCount: 0 });
  });

  test('a tick accesses the same keys as on the first day', async () => {
    const tickPrayer = () => fireEvent.press(getCheckbox('Asr'));
    const firstDayAccess = await recordStorageAccess(0, tickPrayer);
    expect(firstDayAccess.writtenKeys).toEqual([`worship-day/${TODAY}`]);
    expect(await recordStorageAccess(1826, tickPrayer)).toEqual(firstDayAccess);
  });
});
