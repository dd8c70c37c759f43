import Database from 'better-sqlite3';
import { range } from 'es-toolkit';

import { writeHadith } from '@/scripts/content/write-hadith';

import { writeFromSource } from './source-directory';

describe('the bundled hadith', () => {
  const database = new Database(':memory:');
  const queryValues = (sql) => database.prepare(sql).pluck().all();

  beforeAll(() => writeHadith(database));
  afterAll(() => database.close());

  test('Arbain is numbered 1 to 42 in display order', () => {
    expect(queryValues("SELECT number FROM hadith WHERE collection = 'arbain' ORDER BY id")).toEqual(range(1, 43));
  });

  test.each([
    ['riyad', 60],
    ['qudsi', 15],
  ])('%s has at least %i hadith', (collection, minimumCount) => {
    const numbers = queryValues(`SELECT number FROM hadith WHERE collection = '${collection}'`);
    expect(numbers.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('Riyad is grouped into eight themes', () => {
    const themes = queryValues("SELECT theme FROM hadith WHERE collection = 'riyad' ORDER BY id");
    const groupThemes = themes.filter((theme, index) => theme !== themes[index - 1]);
    expect(groupThemes).toEqual(['time', 'speech', 'gaze', 'prayer', 'dhikr', 'quran', 'family', 'character']);
  });

  test('every Riyad hadith is from Bukhari or Muslim', () => {
    const sources = queryValues("SELECT DISTINCT source_en FROM hadith WHERE collection = 'riyad' ORDER BY 1");
    expect(sources).toEqual(['Bukhari', 'Bukhari and Muslim', 'Muslim']);
  });

  test('a row has each language in its own columns', () => {
    expect(database.prepare("SELECT * FROM hadith WHERE collection = 'riyad' AND number = 993").get()).toMatchObject({
      title_en: "Learning and teaching the Qur'an",
      title_id: "Belajar dan mengajarkan Al-Qur'an",
      narrator_en: 'Uthman ibn Affan',
      narrator_id: 'Utsman bin Affan',
      translit: expect.stringContaining('khayrukum man ta‘allamal-qur’āna'),
      trans_en: expect.stringContaining('The best of you'),
      trans_id: expect.stringContaining('Yang terbaik di antara kalian'),
    });
  });

  test('every translation closes each quotation that it opens', () => {
    const translations = queryValues('SELECT trans_en FROM hadith UNION ALL SELECT trans_id FROM hadith');
    expect(translations.filter((text) => text.split('“').length !== text.split('”').length)).toEqual([]);
  });
});

describe('an invalid source file', () => {
  const text = { en: 'Text', id: 'Teks' };
  const hadith = { number: 16, title: text, narrator: text, source: text, arabic: 'لَا تَغْضَبْ', translation: text };
  const buildFile = (overrides) => ({ collection: 'arbain', hadiths: [{ ...hadith, ...overrides }] });

  test.each([
    ['unvocalized Arabic', buildFile({ arabic: 'لا تغضب' }), 'hadiths[0].arabic must be fully vocalized'],
    ['a Latin character in the Arabic', buildFile({ arabic: 'لَا, تَغْضَبْ' }), 'only Arabic letters'],
    ['a missing translation', buildFile({ translation: { en: 'Text' } }), 'hadiths[0].translation.id'],
    ['an unknown field', buildFile({ grade: 'sahih' }), 'grade'],
    ['an unknown collection', { collection: 'bulugh', hadiths: [hadith] }, 'collection must be one of'],
    ['Riyad without a theme', { collection: 'riyad', hadiths: [hadith] }, 'theme is a required field'],
    ['a repeated number', { collection: 'arbain', hadiths: [hadith, hadith] }, 'Duplicate entry "arbain 16"'],
  ])('is refused for %s', (_description, fileContent, expectedMessage) => {
    expect(() => writeFromSource(writeHadith, fileContent)).toThrow(expectedMessage);
  });

  test('is named in the error', () => {
    expect(() => writeFromSource(writeHadith, {})).toThrow('source.json');
  });
});
