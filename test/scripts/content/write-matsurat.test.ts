import { readFileSync } from 'node:fs';

import Database from 'better-sqlite3';

import { writeMatsurat } from '@/scripts/content/write-matsurat';

import { writeFromSource } from './source-directory';

const readVerses = (surah) =>
  JSON.parse(readFileSync(require.resolve(`quran-json-v2/surahs/${surah}.json`), 'utf8')).verses;
const extractLetters = (text) => text.replace(/[^\u0621-\u064a]/g, '');

describe("the bundled Al-Ma'tsurat", () => {
  const database = new Database(':memory:');
  const queryItems = (period) =>
    database.prepare('SELECT * FROM matsurat_item WHERE period = ? ORDER BY position').all(period);
  const formatItem = (item) => {
    const label = item.surah ? `${item.surah}:${item.first_ayah}-${item.last_ayah}` : item.id;
    return item.repeat_count === 1 ? label : `${label} x${item.repeat_count}`;
  };

  beforeAll(() => writeMatsurat(database));
  afterAll(() => database.close());

  test.each(['morning', 'evening'])('the %s sughra has its items and repeat counts in order', (period) => {
    const sughraItems = queryItems(period).filter((item) => !item.is_kubra_only);
    expect(sughraItems.map(formatItem)).toEqual([
      ...['taawwudh', '1:1-7', '2:1-5', '2:255-257', '2:284-286', '112:1-4 x3', '113:1-5 x3', '114:1-6 x3'],
      ...['dominion x3', 'fitrah x3', 'complete-blessing x3', 'gratitude x3', 'praise x3', 'contentment x3'],
      ...['adada-khalqih x3', 'protecting-name x3', 'refuge-from-shirk x3', 'perfect-words x3', 'refuge-from-worry x3'],
      ...['well-being x3', 'refuge-from-disbelief x3', 'sayyid-al-istighfar x3', 'istighfar x3'],
      ...['salawat-ibrahimiyyah x10', 'tasbih x100', 'tahlil x10', 'subhanakallahumma x3', 'closing-salawat'],
      ...['37:180-182', '3:26-27', 'turn-of-day', 'rabithah'],
    ]);
  });

  test('the kubra adds eleven passages in order', () => {
    const kubraItems = queryItems('morning').filter((item) => item.is_kubra_only);
    expect(kubraItems.map(formatItem)).toEqual([
      ...['3:1-2', '20:111-112', '9:129-129 x7', '17:110-111', '23:115-118', '30:17-26', '40:1-3', '59:22-24'],
      ...['99:1-8', '109:1-6', '110:1-3'],
    ]);
  });

  test('the kubra passages follow the close of Al-Baqarah', () => {
    const items = queryItems('morning');
    expect(items[items.findIndex((item) => item.is_kubra_only) - 1].id).toBe('al-baqarah-closing');
  });

  test.each(['text_ar', 'translit', 'trans_en', 'trans_id'])('five items have an evening %s', (column) => {
    const morningItems = queryItems('morning');
    const changedItems = queryItems('evening').filter((item, index) => item[column] !== morningItems[index][column]);
    expect(changedItems.map((item) => item.id)).toEqual([
      'dominion',
      'fitrah',
      'complete-blessing',
      'gratitude',
      'turn-of-day',
    ]);
  });

  test.each([
    ['morning', 'أمس'],
    ['evening', 'أصبح'],
  ])('no %s wording has the verb of the other period', (period, verbStem) => {
    expect(queryItems(period).filter((item) => extractLetters(item.text_ar ?? '').includes(verbStem))).toEqual([]);
  });

  test('every verse range ends inside its surah', () => {
    const verseItems = queryItems('morning').filter((item) => item.surah);
    expect(verseItems.filter((item) => item.last_ayah > readVerses(item.surah).length)).toEqual([]);
  });

  test('hasbiyallah is the end of 9:129, without the start of the verse', () => {
    const item = queryItems('morning').find(({ id }) => id === 'hasbiyallah');
    expect(extractLetters(readVerses(9)[128].text)).toBe(extractLetters(`فإن تولوا فقل ${item.text_ar}`));
  });

  test("the dua view has 23 du'a and 5 evening wordings", () => {
    expect(database.prepare('SELECT COUNT(*) FROM dua').pluck().get()).toBe(28);
  });
});

describe('an invalid source file', () => {
  const text = { en: 'Text', id: 'Teks' };
  const verses = { surah: 2, firstAyah: 1, lastAyah: 5 };
  const item = { id: 'opening', title: text, repeatCount: 1, verses };
  const eveningWording = { arabic: 'سُبْحَانَ اللَّهِ', translation: text };

  test.each([
    ['an item without text', [{ ...item, verses: undefined }], 'must have verses or wording'],
    ['an evening wording alone', [{ ...item, eveningWording }], 'has eveningWording but no wording'],
    ['a reversed verse range', [{ ...item, verses: { ...verses, firstAyah: 6 } }], 'lastAyah'],
    ['surah 115', [{ ...item, verses: { ...verses, surah: 115 } }], 'surah must be less than or equal to 114'],
    ['a repeat count of zero', [{ ...item, repeatCount: 0 }], 'repeatCount'],
    ['a repeated id', [item, item], 'Duplicate entry "opening"'],
  ])('is refused for %s', (_description, fileContent, expectedMessage) => {
    expect(() => writeFromSource(writeMatsurat, fileContent)).toThrow(expectedMessage);
  });
});
