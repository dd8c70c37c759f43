import { buildRecitationGrammar } from '@/services/memorization/recitation-grammar';

const grammar = buildRecitationGrammar([['الم'], ['كَلَّا', 'سَوْفَ', 'تَعْلَمُونَ'], ['وَأَنْتُمْ', 'يَا أَيُّهَا']]);

test.each([
  ['each verse without vowel signs', 'كلا سوف تعلمون'],
  ['hamzas as written', 'وأنتم يا أيها'],
  ['the simplified spelling of a word', 'وانتم'],
  ['opening letters by name', 'ألف لام ميم'],
  ['the basmala', 'بسم الله الرحمن الرحيم'],
  ['a word with the other verb prefix', 'يعلمون'],
  ['a word with the other conjunction', 'فأنتم'],
  ['common words from outside the range', 'غفور'],
  ['the token for unknown speech', '[unk]'],
])('contains %s', (_, expectedPhrase) => {
  expect(grammar).toContain(expectedPhrase);
});
