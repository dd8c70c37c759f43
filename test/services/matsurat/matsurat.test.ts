import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import * as v from 'valibot';

import { listMatsuratItems } from '@/services/matsurat/matsurat-content';
import {
  countRecitation,
  getCurrentPeriod,
  getItemIndex,
  getTapCount,
  openItem,
} from '@/services/matsurat/matsurat-reading';
import { worshipDays } from '@/services/worship/worship-records';
import { openTestContentDatabase } from '@/test/support/content-database';
import { createTestPhone } from '@/test/support/test-phone';
import { normalizeArabic } from '@/utils/arabic';

const UNREAD = worshipDays.defaultValue.morning;

const listItems = (edition, period = 'morning') => listMatsuratItems(openTestContentDatabase(), period, edition);
const findItem = async (title, period?) => (await listItems('kubra', period)).find((item) => item.title_en === title)!;

test.each([
  ['sughra', 32],
  ['kubra', 43],
])('the %s has %i items, each with text', async (edition, expectedCount) => {
  const items = await listItems(edition);
  expect(items.filter((item) => item.passages[0]?.text_ar)).toHaveLength(expectedCount);
});

test.each([
  ['Al-Ikhlas', [null, 1, 2, 3, 4]],
  ['Al-Fatihah', [1, 2, 3, 4, 5, 6, 7]],
  ['Close of Al-Baqarah', [284, 285, 286]],
])('%s has a basmala only where the mushaf has one', async (title, expectedAyahs) => {
  expect((await findItem(title)).passages.map((passage) => passage.ayah)).toEqual(expectedAyahs);
});

test.each([
  ['Allah is enough for me', '9:129'],
  ['Close of Al-Baqarah', '2:284–286'],
  ['Upon the fitrah of Islam', null],
])('%s has the verse reference %s', async (title, expectedReference) => {
  expect((await findItem(title)).verseReference).toBe(expectedReference);
});

test.each([
  ['11:59', 'morning'],
  ['12:00', 'evening'],
])('the period at %s is the %s', (time, expectedPeriod) => {
  const { clock } = createTestPhone({ startMs: Date.parse(`2027-01-15T${time}+07:00`) });
  expect(getCurrentPeriod(clock)).toBe(expectedPeriod);
});

test('a tap after the last one does not start another reading', async () => {
  const finished = { ...UNREAD, isDone: true };
  expect(countRecitation(finished, await listItems('sughra'))).toEqual(finished);
});

test('a second reading of a period that is done counts its taps', async () => {
  const items = await listItems('sughra');
  expect(countRecitation(openItem({ ...UNREAD, isDone: true }, items[0]), items).position).toBe(2);
});

test('a stored position beyond the last item opens the last item', async () => {
  expect(getItemIndex({ ...UNREAD, position: 100 }, await listItems('sughra'))).toBe(31);
});

test('part of a verse shows only that part', async () => {
  const item = await findItem('Allah is enough for me');
  expect(normalizeArabic(item.passages[0]!.text_ar)).toMatch(/^حسبي الله/);
});

test.each([
  ['morning', 'اصبحنا'],
  ['evening', 'امسينا'],
])('the %s has its own wording', async (period, expectedWord) => {
  const item = await findItem('Upon the fitrah of Islam', period);
  expect(normalizeArabic(item.passages[0]!.text_ar)).toContain(expectedWord);
});

test.each(['sughra', 'kubra'])('the %s is done after exactly the sum of its repetitions', async (edition) => {
  const items = await listItems(edition);
  let progress = UNREAD;
  let tapCount = 0;
  for (; !progress.isDone; tapCount++) progress = countRecitation(progress, items);
  expect(tapCount).toBe(sumBy(items, (item) => item.repeatCount));
});

test('the sughra continues after an open item that only the kubra has', async () => {
  const items = await listItems('sughra');
  const progress = openItem(UNREAD, await findItem('From Taha'));
  expect(items[getItemIndex(progress, items)]!.title_en).toBe('Al-Ikhlas');
});

test('any order of taps and jumps gives a storable record with no count above its repetitions', async () => {
  const items = await listItems('kubra');
  const actions = fc.array(fc.oneof(fc.constant(null), fc.constantFrom(...items)), { size: 'large' });
  const property = fc.property(actions, (itemsToOpen) => {
    const morning = itemsToOpen.reduce(
      (progress, item) => (item ? openItem(progress, item) : countRecitation(progress, items)),
      UNREAD,
    );
    v.parse(worshipDays.schema, { ...worshipDays.defaultValue, morning });
    expect(items.filter((item) => getTapCount(morning, item) > item.repeatCount)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
