import { act } from '@testing-library/react-native';
import * as v from 'valibot';

import { useToday } from '@/hooks/clock-store';
import { useForegroundTask } from '@/hooks/lifecycle-store';
import { useIsOnline } from '@/hooks/network-store';
import { useRecordUpdate } from '@/hooks/record-update';
import { useRecord, useServiceQuery } from '@/hooks/service-query';
import { defineRecord } from '@/services/storage/records';
import { flushUpdates, renderWithProviders } from '@/test/support/render-app';
import { advanceClock } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';
import { HOUR_MS, SECOND_MS } from '@/utils/local-date';

const counterRecord = defineRecord('counter', v.number(), 0);

/** Returns the phone, and the result of each render of `useValue`. */
async function renderValues(useValue, phone = createTestPhone()) {
  const values = [];
  function Probe() {
    values.push(useValue());
    return null;
  }
  await renderWithProviders(<Probe />, phone);
  return { phone, values };
}

async function returnToForeground(phone) {
  act(() => phone.lifecycle.setForeground(false));
  act(() => phone.lifecycle.setForeground(true));
  await flushUpdates();
}

function useCounter() {
  const updateCounter = useRecordUpdate(counterRecord);
  return { count: useRecord(counterRecord).data, increment: () => updateCounter((count) => count + 1) };
}

test.each([
  ['a record', () => useRecord(counterRecord).data],
  [
    'a query that depends on a record',
    () =>
      useServiceQuery(['count'], ({ repository }) => repository.read(counterRecord), { dependsOn: [counterRecord] })
        .data,
  ],
])('%s follows a write from outside React', async (_name, useCount) => {
  const { phone, values } = await renderValues(useCount);
  await phone.repository.update(counterRecord, () => 7);
  await flushUpdates();
  expect(values.at(-1)).toBe(7);
});

test('a record follows a replacement of all data', async () => {
  const { phone, values } = await renderValues(useCounter);
  await phone.repository.replaceAll({ counter: 7 });
  await flushUpdates();
  expect(values.at(-1).count).toBe(7);
});

test('an update shows before it is written', async () => {
  const { phone, values } = await renderValues(useCounter);
  jest.spyOn(phone.keyValueStore, 'setEntries').mockReturnValue(new Promise(() => {}));
  values.at(-1).increment();
  await flushUpdates();
  expect(values.at(-1).count).toBe(1);
});

test('an update that cannot be written is rolled back', async () => {
  const { phone, values } = await renderValues(useCounter);
  phone.keyValueStore.isWriteFailing = true;
  values.at(-1).increment();
  await flushUpdates();
  expect(values.at(-1).count).toBe(0);
});

test('a record is not read again while a later update is pending', async () => {
  const { phone, values } = await renderValues(useCounter);
  const { update } = phone.repository;
  jest
    .spyOn(phone.repository, 'update')
    .mockImplementationOnce(update)
    .mockReturnValue(new Promise(() => {}));
  values.at(-1).increment();
  values.at(-1).increment();
  await flushUpdates();
  expect(values.at(-1).count).toBe(2);
});

test.each([
  [true, 2],
  [false, 1],
])('after a return to the foreground, a query with isLive %s has loaded %d times', async (isLive, loadCount) => {
  const load = jest.fn(async () => null);
  const { phone } = await renderValues(() => useServiceQuery(['state'], load, { isLive }));
  await returnToForeground(phone);
  expect(load).toHaveBeenCalledTimes(loadCount);
});

test('a foreground task runs at launch and on each return', async () => {
  const runTask = jest.fn(async () => {});
  const { phone } = await renderValues(() => useForegroundTask(runTask));
  await returnToForeground(phone);
  expect(runTask).toHaveBeenCalledTimes(2);
});

test('the date follows a change of the clock', async () => {
  const { phone, values } = await renderValues(useToday);
  await advanceClock(phone, 10 * HOUR_MS);
  expect(values.at(-1)).toBe('2027-01-16');
});

test('the date turns at midnight', async () => {
  jest.useFakeTimers();
  const startMs = Date.parse('2027-01-15T23:59:50+07:00');
  const { values } = await renderValues(useToday, createTestPhone({ startMs, readSourceMs: () => Date.now() }));
  await flushUpdates(10 * SECOND_MS);
  expect(values.at(-1)).toBe('2027-01-16');
});

test('a lost connection is noticed', async () => {
  const { phone, values } = await renderValues(useIsOnline);
  phone.network.setOnline(false);
  await flushUpdates();
  expect(values.at(-1)).toBe(false);
});
