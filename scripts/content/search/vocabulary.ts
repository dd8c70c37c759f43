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

/** Returns the first of `candidates` that is in `dictionary`, or else the last one. */
function chooseCandidate(candidates: string[], dictionary: Set<string>): string {
  return candidates.find((candidate) => dictionary.has(candidate)) ?? candidates.at(-1) ?? '';
}

/**
 * Finds the stem and root of every word in `occurrences` and of every listed variant. The words themselves are the
 * dictionary: an affix is removed only when what remains also occurs without it.
 */
export function buildVocabulary(occurrences: string[], language: SearchLanguage): Vocabulary {
  const { listStems, listRoots } = ANALYZERS[language];
  const variants = readVariants(language);
  const standardize = (word: string): string => variants.get(word) ?? word;
  const frequencies = new Map<string, number>();
  for (const word of occurrences) frequencies.set(word, (frequencies.get(word) ?? 0) + 1);
  const words = [...new Set([...frequencies.keys(), ...variants.keys(), ...variants.values()])].sort();
  const stemLists = words.filter((word) => !isStopWord(word, language)).map(listStems);
  const dictionary = new Set(stemLists.flatMap((stems) => stems.slice(-1)));
  // الوكيل shows that the wa of وكيل is a radical, although كيل is a word too.
  const unambiguousStems = new Set(stemLists.filter((stems) => stems.length === 1).flat());

  const findStem = (word: string): string => {
    const stems = listStems(standardize(word));
    const longestStem = stems.at(-1) ?? word;
    return standardize(unambiguousStems.has(longestStem) ? longestStem : chooseCandidate(stems, dictionary));
  };

  const findRoot = (stem: string): string => {
    const root = standardize(chooseCandidate(listRoots(stem), dictionary));
    // An Indonesian word can have several layers of affixes: keberuntungan, beruntung, untung.
    return language === 'id' && root.length < stem.length ? findRoot(root) : root;
  };

  return new Map(
    words.map((word) => {
      const stem = findStem(word);
      const terms = { stem: formatStemTerm(stem, language), root: formatRootTerm(findRoot(stem), language) };
      return [word, { ...terms, frequency: frequencies.get(word) ?? 0 }];
    }),
  );
}
