import fc from 'fast-check';

import { readSearchQuestions } from '@/scripts/content/search/search-questions';
import { formatVerseReference } from '@/services/quran/verse-reference';
import { searchVerses } from '@/services/search/verse-search';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

async function searchKeys(query, { language = 'en', limit = 5 } = {}) {
  return (await searchVerses(database, query, { language, limit })).map(formatVerseReference);
}

describe('references', () => {
  test.each([
    '2:255',
    ' 2 : 255 ',
    '2 255',
    '2.255',
    'QS 2:255',
    'QS. Al-Baqarah [2]: 255',
    '٢:٢٥٥',
    'al baqarah 255',
    'Al-Baqoroh:255',
    'al baqrah 255',
    'surah al baqarah ayat 255',
    'البقرة 255',
    'سورة البقرة آية ٢٥٥',
    'what does 2:255 mean?',
    'jelaskan al baqarah ayat 255',
  ])('"%s" finds only 2:255', async (query) => {
    expect(await searchKeys(query)).toEqual(['2:255']);
  });

  test('a range finds its verses in order', async () => {
    expect(await searchKeys('2:285-286')).toEqual(['2:285', '2:286']);
  });

  test('a range stops at the limit', async () => {
    expect(await searchKeys('2:1-100', { limit: 2 })).toEqual(['2:1', '2:2']);
  });

  test('a range past the end of its surah stops there', async () => {
    expect(await searchKeys('112:3-999999999999')).toEqual(['112:3', '112:4']);
  });

  test.each(['surat al ikhlas', 'al-ikhlas', 'surah 112', '112', 'surah ikhlas', 'what is surah al ikhlas about'])(
    '"%s" finds the surah from its start',
    async (query) => {
      expect(await searchKeys(query)).toEqual(['112:1', '112:2', '112:3', '112:4']);
    },
  );

  test.each(['115:1', '1:8', '0:0', '1:0-3', 'al fatihah 8'])(
    '"%s" does not exist and finds nothing',
    async (query) => {
      expect(await searchKeys(query)).toEqual([]);
    },
  );

  test('a name and a number inside a sentence are not a reference', async () => {
    expect(await searchKeys('yusuf 11 bintang', { language: 'id' })).toContain('12:4');
  });

  test.each(['bolehkah salat subuh jam 5:30', 'can I pray Fajr at 5:30 am?', 'salat subuh 5.30 WIB'])(
    'the time of day in "%s" is not a reference',
    async (query) => {
      expect(await searchKeys(query)).toContain('17:78');
    },
  );

  test('"surat" in the sense of a letter is not a reference', async () => {
    expect(await searchKeys('surat sulaiman kepada ratu balqis', { language: 'id' })).toContain('27:30');
  });
});

describe('words', () => {
  test.each([
    ['ayat kursi', 'id', '2:255'],
    ['Ayatul Kursi', 'en', '2:255'],
    ['wudhu', 'id', '5:6'],
    ['ghibah', 'id', '49:12'],
    ['gheebah', 'en', '49:12'],
    ['inna ma’al usri yusra', 'id', '94:6'],
    ['قُلْ هُوَ ٱللَّهُ أَحَدٌ', 'en', '112:1'],
    ['قل هو الله احد', 'en', '112:1'],
    ['رب زدني علما', 'en', '20:114'],
  ])('"%s" in %s finds %s first', async (query, language, expectedKey) => {
    expect((await searchKeys(query, { language }))[0]).toBe(expectedKey);
  });

  test.each([
    ['salat', 'sholat'],
    ['salat', 'SHALAT'],
    ['salat', 'solat'],
    ['zikir', 'dzikir'],
    ['ramadan', 'romadhon'],
    ['rezeki', 'rizki'],
    ['doa', "do'a"],
    ['takwa', 'taqwa'],
  ])('"%s" and "%s" find the same verses', async (standard, variant) => {
    const expectedKeys = await searchKeys(standard, { language: 'id', limit: 15 });
    expect(expectedKeys).toHaveLength(15);
    expect(await searchKeys(variant, { language: 'id', limit: 15 })).toEqual(expectedKeys);
  });

  test('an Arabic word finds its forms with the article and other clitics', async () => {
    expect(await searchKeys('قبور', { limit: 20 })).toEqual(expect.arrayContaining(['22:7', '35:22', '82:4', '100:9']));
  });

  test('an Indonesian query works with the English translation', async () => {
    const [verse] = await searchVerses(database, 'puasa ramadan', { language: 'en', limit: 1 });
    expect(verse.translation).toMatch(/fast/);
  });

  test.each(['forgivness', 'forgivene'])('the misspelled or incomplete "%s" finds forgiveness', async (query) => {
    expect(await searchKeys(query)).toContain('39:53');
  });

  test('repeating a misspelled word does not change the results', async () => {
    expect(await searchKeys('forgivness forgivness', { limit: 20 })).toEqual(
      await searchKeys('forgivness', { limit: 20 }),
    );
  });

  test('an honorific does not change the results', async () => {
    expect(await searchKeys('Muhammad ﷺ')).toEqual(await searchKeys('Muhammad'));
  });

  test('a phrase of stop words is found as a phrase', async () => {
    expect(await searchKeys('be and it is', { limit: 10 })).toContain('36:82');
  });

  test('a larger limit extends the results without reordering them', async () => {
    expect((await searchKeys('mercy', { limit: 300 })).slice(0, 50)).toEqual(await searchKeys('mercy', { limit: 50 }));
  });
});

describe('quality', () => {
  test.each([
    ['en', 0.9],
    ['id', 0.9],
    ['ar', 0.7],
  ])('in %s, a share of at least %d of the questions has an answer in the top 5', async (language, minimumShare) => {
    const questions = readSearchQuestions().filter((question) => question.language === language);
    const hits = await Promise.all(
      questions.map(async ({ text, verseKeys }) => {
        const keys = await searchKeys(text, { language: language === 'id' ? 'id' : 'en' });
        return keys.some((key) => verseKeys.includes(key));
      }),
    );
    expect(hits.filter(Boolean).length / questions.length).toBeGreaterThanOrEqual(minimumShare);
  });

  test.each(['trans_en', 'trans_id', 'text_imlai', 'text_ar'])(
    'eight words quoted from %s find their verse',
    async (column) => {
      const verses = await database.queryRows(`SELECT surah, ayah, ${column} AS text FROM ayah WHERE id % 60 = 0`);
      const hits = await Promise.all(
        verses.map(async (verse) => {
          const quote = verse.text.split(' ').slice(0, 8).join(' ');
          return (await searchKeys(quote, { limit: 10 })).includes(formatVerseReference(verse));
        }),
      );
      expect(hits.filter(Boolean).length / verses.length).toBeGreaterThanOrEqual(0.93);
    },
  );
});

describe('input', () => {
  test.each(['', '   ', '"', '*', 'NEAR(', '🕌', '\u0000', '\ud800', '%_'])('%j causes no error', async (query) => {
    expect((await searchKeys(query)).length).toBeLessThanOrEqual(5);
  });

  test('a query of 200 characters is searched', async () => {
    expect(await searchKeys('mercy'.padEnd(200, '.'))).toHaveLength(5);
  });

  test('a query of 201 characters finds nothing', async () => {
    expect(await searchKeys('mercy'.padEnd(201, '.'))).toEqual([]);
  });

  test('any text gives distinct verses within the limit', async () => {
    const syntax = [
      '"',
      "'",
      '(',
      ')',
      ':',
      '*',
      '^',
      '-',
      ' AND ',
      ' OR ',
      'NEAR',
      'constructor',
      '__proto__',
      ' ',
      'surah ',
    ];
    const words = ['mercy ', 'sabar ', 'الله ', 'ال', '2', '255', 'al ', 'ayat '];
    const query = fc.string({
      unit: fc.oneof(fc.constantFrom(...syntax, ...words), fc.string({ unit: 'binary', maxLength: 1 })),
      maxLength: 30,
    });
    await fc.assert(
      fc.asyncProperty(query, fc.constantFrom('en', 'id'), async (text, language) => {
        const keys = await searchKeys(text, { language });
        expect(keys).toEqual([...new Set(keys)].slice(0, 5));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
