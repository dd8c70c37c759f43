import { range } from 'es-toolkit';

import { countTap } from '@/services/tasbih/tasbih-counter';
import { tasbihDays } from '@/services/tasbih/tasbih-records';
import { listRecentTotals, updateTasbih } from '@/services/tasbih/tasbih-service';
import { createTestPhone } from '@/test/support/test-phone';

const FIRST_DATE = '2027-01-14';
const SECOND_DATE = '2027-01-15';

function saveTaps({ repository }, date, tapCount) {
  return Promise.all(range(tapCount).map(() => updateTasbih(repository, date, (tasbih) => countTap(tasbih, date))));
}

async function listCounts({ repository }) {
  return (await listRecentTotals(repository, SECOND_DATE)).map(({ count }) => count);
}

test('1,000 concurrent taps on a new date leave both totals exact', async () => {
  const phone = createTestPhone();
  await saveTaps(phone, FIRST_DATE, 5);
  await saveTaps(phone, SECOND_DATE, 1000);
  expect(await listCounts(phone)).toEqual([1000, 5, 0, 0, 0, 0, 0]);
});

test('an archived date keeps its own target', async () => {
  const phone = createTestPhone();
  await saveTaps(phone, FIRST_DATE, 5);
  await updateTasbih(phone.repository, SECOND_DATE, (tasbih) => ({ ...tasbih, target: 99 }));
  expect(await phone.repository.read(tasbihDays.getRecord(FIRST_DATE))).toEqual({ count: 5, target: 33 });
});

test('returning to an archived date continues its total', async () => {
  const phone = createTestPhone();
  await saveTaps(phone, FIRST_DATE, 5);
  await saveTaps(phone, SECOND_DATE, 2);
  await saveTaps(phone, FIRST_DATE, 3);
  await saveTaps(phone, SECOND_DATE, 1);
  expect(await listCounts(phone)).toEqual([3, 8, 0, 0, 0, 0, 0]);
});

test('a failed archive write keeps the previous total', async () => {
  const phone = createTestPhone();
  await saveTaps(phone, FIRST_DATE, 5);
  jest.spyOn(phone.keyValueStore, 'setEntries').mockRejectedValueOnce(new Error('storage is full'));
  await expect(saveTaps(phone, SECOND_DATE, 1)).rejects.toThrow('storage is full');
  expect(await listCounts(phone)).toEqual([0, 5, 0, 0, 0, 0, 0]);
});

test('a tap after the first of its date costs one read and one write', async () => {
  const phone = createTestPhone();
  await saveTaps(phone, FIRST_DATE, 1);
  await saveTaps(phone, SECOND_DATE, 1);
  const getValues = jest.spyOn(phone.keyValueStore, 'getValues');
  const setEntries = jest.spyOn(phone.keyValueStore, 'setEntries');
  await saveTaps(phone, SECOND_DATE, 1);
  expect(getValues).toHaveBeenCalledTimes(1);
  expect(setEntries).toHaveBeenCalledTimes(1);
});
