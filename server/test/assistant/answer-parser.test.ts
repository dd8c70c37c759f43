import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseAnswer } from '../../src/assistant/answer-parser.js';
import { SAMPLE_QUESTION } from '../support/sample-question.js';

const { passages } = SAMPLE_QUESTION;
const INVALID_OUTPUT = expect.objectContaining({ code: 'model_output_invalid' });

test('numbers the citations in order of first use', () => {
  const output = 'Endure [hadith:arbain:19]. Pray [quran:2:153, hadith:arbain:19].';
  expect(parseAnswer(output, passages)).toEqual({
    answer: 'Endure [1]. Pray [2][1].',
    citations: ['hadith:arbain:19', 'quran:2:153'],
  });
});

test.each([
  'Be patient.',
  "I'm sorry, I can't help with that.",
  '[quran:2:153]',
  'Be patient [quran:2:154].',
  'Be patient [quran:2:153] and grateful [hadith:riyad:27].',
  'Be patient [quran:2:153] and grateful (hadith:riyad:19).',
  'Be patient [quran:2:153-157].',
  'Be patient [quran:2:153] and grateful [2].',
  'Be patient [quran:2:153], see https://example.com.',
  'Be patient [quran:2:153], see example.com/39/10.',
  `${'Be patient. '.repeat(400)}[quran:2:153]`,
])('rejects invalid output %#', (output) => {
  expect(() => parseAnswer(output, passages)).toThrow(INVALID_OUTPUT);
});

test.each([
  'See also 39:10',
  'See also ٣٩:١٠',
  'See also **39**:**10**',
  'See 2:153-157',
  'See 2:153, 155',
  'Lihat QS. Az-Zumar: 10',
  'Lihat surat Az-Zumar',
  'Lihat surat az-zumar',
  'Lihat ayat ke-45',
  'Surah Yusuf teaches this',
  'Surah 12 teaches this',
  'See verses 153 and 155',
  'See Al-Baqarah 200',
  'See Surah Al-Baqarah, verse 200',
  'See Bukhari 1469',
  'This is in Sahih Muslim',
  'Sabar itu cahaya (HR. Muslim)',
  'See Tirmidhi no. 2516',
  'Lihat hadits nomor 23',
  'See Surah Al-Baqarah, verse 2',
  'See surah 2, verse 200',
  'See surah 19',
  'See verse 19',
  'See hadith 153',
  'See Surah Al Kahf',
  'Jangan berputus asa (Yusuf: 87)',
  'Lihat Ali Imran ayat 153',
  'Sabar itu cahaya (HR. Ahmad)',
  'This is in Sunan ad-Darimi',
])('rejects the unsent reference in "%s"', (prose) => {
  expect(() => parseAnswer(`${prose} [quran:2:153].`, passages)).toThrow(INVALID_OUTPUT);
});

test.each([
  'Al-Baqarah 2:153 tells us to pray',
  'Both 2:153, 3:200 and hadith 19 agree',
  'Surah Al-Baqarah, verse 153 tells us to pray',
  'Dalam QS. Al-Baqarah: 153 kita diminta bersabar',
  'Surah Ali ‘Imran tells us to endure',
  'Tirmidhi reports that victory comes with patience',
  'A Muslim keeps the 5 daily prayers',
  'This surah tells us to pray',
  'Surah 2, verse 153 and hadith 19 agree',
  'Surah Al Baqara tells us to pray',
  'Dalam Ali Imran ayat 200 kita diminta bersabar',
  'Kemenangan datang bersama kesabaran (HR. At-Tirmidhi)',
])('accepts "%s"', (prose) => {
  expect(parseAnswer(`${prose} [quran:2:153].`, passages).citations).toEqual(['quran:2:153']);
});

test('rejects a surah whose name is a substring of the name of a sent surah', () => {
  const passage = { reference: 'quran:110:3', title: 'An-Nasr 110:3', text: 'Ask His forgiveness.' };
  expect(() => parseAnswer('Surah An-Nas teaches this [quran:110:3].', [passage])).toThrow(INVALID_OUTPUT);
});

test.each([
  ['NO_ANSWER', 'no_answer'],
  ['ASK_SCHOLAR.', 'scholar_required'],
])('maps %s to %s', (output, code) => {
  expect(() => parseAnswer(output, passages)).toThrow(expect.objectContaining({ code }));
});

test('rejects every verse that was not sent, as a marker or in prose', () => {
  const unsentVerse = fc
    .tuple(fc.integer({ min: 1, max: 114 }), fc.integer({ min: 1, max: 286 }))
    .map((numbers) => numbers.join(':'))
    .filter((verse) => verse !== '2:153' && verse !== '3:200');
  const template = fc.constantFrom('[quran:%s]', '(%s)', 'QS %s', "Qur'an %s", '[%s]');
  const property = fc.property(unsentVerse, template, (verse, text) => {
    const output = `Be patient [quran:2:153] and grateful ${text.replace('%s', verse)}.`;
    expect(() => parseAnswer(output, passages)).toThrow(INVALID_OUTPUT);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
