import fc from 'fast-check';

import { createSurahSearchKeys, findSurahByName, listSurahs, searchSurahs } from '@/services/quran/surah-search';
import { openTestContentDatabase } from '@/test/support/content-database';

let surahs;
const searchNumbers = (query) => searchSurahs(surahs, query).map((surah) => surah.number);

beforeAll(async () => {
  surahs = await listSurahs(openTestContentDatabase());
});

test.each([
  ['yasin', 36],
  ['Yaa Siin', 36],
  ['yaseen', 36],
  ['al fatihah', 1],
  ['Fateha', 1],
  ['kahfi', 18],
  ['36', 36],
  ['٣٦', 36],
  ['1', 1],
  ['  SURAH   al-baqoroh ', 2],
  ['annisa', 4],
  ['an nas', 114],
  ['ali imron', 3],
  ['al waqiah', 56],
  ['Al-Kausar', 108],
  ['insyirah', 94],
  ['ar rohman', 55],
  ['al-Mā’idah', 5],
  ['bani israil', 17],
  ['سورة الكهف', 18],
  ['الإخلاص', 112],
  ['the cow', 2],
  ['lebah', 16],
  ['baq', 2],
  ['qs 18', 18],
  ['soora 18', 18],
  ['ummul kitab', 1],
  ['tabarak', 67],
  ['amma', 78],
  ['iqra', 96],
  ['alam nasyrah', 94],
  ['al rahman', 55],
  ['  the   cow! ', 2],
  ['yasin 9', 36],
  ['QS. 18', 18],
  ['surat18', 18],
  ['018.', 18],
  ['suratul mulk', 67],
  ['cow', 2],
  ['betina', 2],
  ['kafirum', 109],
  ['kabut', 44],
  ['nkabut', 29],
  ['كهف', 18],
])('"%s" lists surah %d first', (query, number) => {
  expect(searchNumbers(query)[0]).toBe(number);
});

test.each(['name_en', 'name_id', 'name_ar'])('every surah is first for its %s', (column) => {
  expect(surahs.map((surah) => searchNumbers(surah[column])[0])).toEqual(surahs.map((surah) => surah.number));
});

test.each(['meaning_en', 'meaning_id'])('every surah is listed for its %s', (column) => {
  expect(surahs.filter((surah) => !searchNumbers(surah[column]).includes(surah.number))).toEqual([]);
});

test('the stored keys are those of the current rules', () => {
  expect(surahs).toMatchObject(surahs.map(createSurahSearchKeys));
});

test.each([
  ['kafirun', 109],
  ['kafirum', 109],
  ['nuk', undefined],
  ['baq', undefined],
  ['the cow', undefined],
])('the surah that "%s" names is %s', (name, expected) => {
  expect(findSurahByName(surahs, name)?.number).toBe(expected);
});

test('a whole meaning ranks above the start of another', () => {
  expect(searchNumbers('man').slice(0, 2)).toEqual([76, 114]);
});

test('a part of a name ranks last', () => {
  expect(searchNumbers('man').slice(-2)).toEqual([31, 55]);
});

test('two letters from inside a name list no surah', () => {
  expect(searchNumbers('ud')).toEqual([]);
});

test('the first letters of names list them in order', () => {
  expect(searchNumbers('mu').slice(0, 3)).toEqual([23, 40, 47]);
});

test('a number also lists the longer numbers that start with it', () => {
  expect(searchNumbers('11')).toEqual([11, 110, 111, 112, 113, 114]);
});

test('a blank query lists every surah', () => {
  expect(searchNumbers('  ')).toHaveLength(114);
});

test.each(['115', '0', 'xylophone', '???'])('"%s" lists no surah', (query) => {
  expect(searchNumbers(query)).toEqual([]);
});

test('no query lists a surah twice', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const numbers = searchNumbers(query);
      expect(new Set(numbers).size).toBe(numbers.length);
    }),
    { seed: 1 },
  );
});
