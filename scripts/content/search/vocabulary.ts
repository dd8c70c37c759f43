import { maxBy } from 'es-toolkit';

import { isStopWord } from '@/services/search/stop-words';
import {
  ANALYZERS,
  formatRootTerm,
  formatStemTerm,
  type SearchLanguage,
  type WordTerms,
} from '@/services/search/text-analysis';

import { readVariants } from './lexicon';

export type Vocabulary = Map<string, WordTerms & { frequency: number }>;

function countOccurrences(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/**
 * Finds the stem and root of every word in `occurrences` and of every listed variant. The words themselves are the
 * dictionary: an affix is removed only when what remains also occurs without it.
 */
export function buildVocabulary(occurrences: string[], language: SearchLanguage): Vocabulary {
  const { listStems, listRoots } = ANALYZERS[language];
  const variants = readVariants(language);
  const standardize = (word: string): string => variants.get(word) ?? word;
  const frequencies = countOccurrences(occurrences);
  const words = [...new Set([...frequencies.keys(), ...variants.keys(), ...variants.values()])].sort();
  const stemLists = words.filter((word) => !isStopWord(word, language)).map(listStems);
  const dictionary = new Set(stemLists.flatMap((stems) => stems.slice(-1)));
  // الوكيل shows that the wa of وكيل is a radical, although كيل is a word too.
  const unambiguousStems = new Set(stemLists.filter((stems) => stems.length === 1).flat());

  const stripInflection = (word: string): string => {
    const stems = listStems(word);
    const longestStem = stems.at(-1) ?? word;
    return unambiguousStems.has(longestStem)
      ? longestStem
      : (stems.find((stem) => dictionary.has(stem)) ?? longestStem);
  };
  const findStem = (word: string): string => {
    const stem = stripInflection(standardize(word));
    // A variant can be inflected too: "rezkinya".
    return variants.has(stem) ? stripInflection(standardize(stem)) : stem;
  };

  const stemCountsByRoot = countOccurrences([...new Set(words.map(findStem))].flatMap(listRoots));
  const findRoot = (stem: string): string => {
    const roots = listRoots(stem).slice(0, -1);
    const getStemCount = (root: string): number => stemCountsByRoot.get(root) ?? 0;
    if (language === 'ar') return maxBy(roots, getStemCount) ?? stem;

    // "pimpin" never occurs alone, but "pemimpin" and "memimpin" share it.
    const sharedRoot = maxBy(
      roots.filter((root) => root.length >= 5 && getStemCount(root) >= 2),
      getStemCount,
    );
    const root = standardize(roots.find((candidate) => dictionary.has(candidate)) ?? sharedRoot ?? stem);
    // A word can have several layers of affixes: keberuntungan, beruntung, untung.
    return root.length < stem.length ? findRoot(root) : root;
  };

  return new Map(
    words.map((word) => {
      const stem = findStem(word);
      const terms = { stem: formatStemTerm(stem, language), root: formatRootTerm(findRoot(stem), language) };
      return [word, { ...terms, frequency: frequencies.get(word) ?? 0 }];
    }),
  );
}
