import { buildRecitationGrammar } from '@/services/memorization/recitation-grammar';

const grammar = buildRecitationGrammar([['الم'], ['كَلَّا', 'سَوْفَ', 'تَعْلَمُونَ'], ['وَأَنْتُمْ', 'يَا أَيُّهَا']]);

test.each([
  ['each verse without vowel signs', 'كلا سوف تعلمون'],
  ['hamzas as written', 'وأنتم يا أيها'],
  ['the simplified spelling of a word', 'وانتم'],
  ['opening letters by name', 'ألف لام ميم'],
  ['the basmala', 'بسم الله الرحمن الرحيم'],
  ['the ta’awwudh', 'أعوذ بالله من الشيطان الرجيم'],
  ['common words from outside the range', 'غفور'],
  ['the token for unknown speech', '[unk]'],
])('contains %s', (_, expectedPhrase) => {
  expect(grammar).toContain(expectedPhrase);
});

test.each([
  ['يكذب', ['تكذب']],
  ['تكذب', ['يكذب']],
  ['ليكذب', ['لتكذب']],
  ['لتكذب', ['ليكذب']],
  ['ونحن', ['فنحن', 'نحن']],
  ['فنحن', ['ونحن', 'نحن']],
  ['عندهم', ['عندكم']],
  ['عندكم', ['عندهم']],
  ['مسلمون', ['مسلمين']],
  ['مسلمين', ['مسلمون']],
  ['يد', []],
  ['سيوفهما', []],
  ['استوفيتكما', []],
])('the slips of %s are %j', (word, expectedSlips) => {
  const addedPhrases = buildRecitationGrammar([[word]]).filter(
    (phrase) => !buildRecitationGrammar([]).includes(phrase),
  );
  expect(addedPhrases).toEqual([word, ...expectedSlips]);
});
