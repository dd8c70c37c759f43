import { listAlternativeKeys, listLetterNamePhrases, toMatchKey } from '@/services/memorization/spoken-forms';

test.each([
  ['ta marbuta may be a ta', 'رَحْمَةً', ['رحمت']],
  ['tanwin may be a nun', 'أَحَدٌ', ['احدن']],
  ['the alef of tanwin may be a nun or absent', 'وِفَاقًا', ['وفاقن', 'وفاق']],
  ['two letters keep the alef of tanwin', 'حَبًّا', ['حبن']],
  ['the alef after a plural waw may be absent', 'قَالُوا', ['قالو']],
  ['madda may be a hamza and an alef', 'آمَنَ', ['اامن', 'ءامن']],
  ['hamzat al-wasl may follow wa-', 'وَيَمْنَعُ', ['وايمنع']],
  ['a short word gains no alef', 'وَقَبَ', []],
  ['a word with hamzat al-wasl gains no second alef', 'وَالْعَصْرِ', []],
  ['a waw inside a word is no conjunction', 'يُوَسْوِسُ', []],
  ['a plain word has one spelling', 'يَعْلَمُونَ', []],
])('%s', (_rule, word, expectedKeys) => {
  expect(listAlternativeKeys(word, toMatchKey(word))).toEqual(expectedKeys);
});

test.each([
  ['المص', ['ألف لام ميم صاد']],
  ['الر', ['ألف لام را', 'ألف لام راء']],
  ['طس', ['طا سين', 'طاء سين']],
  ['عسق', ['عين سين قاف']],
  ['ن', ['نون']],
  ['من', []],
  ['نم', []],
])('the letter names of %s are %j', (word, expectedPhrases) => {
  expect(listLetterNamePhrases(word, toMatchKey(word))).toEqual(expectedPhrases);
});
