// Every function takes words from `normalizeArabic`, in which ta marbuta is ha and alef has no hamza.

const DIVINE_NAME = /^[وف]?(?:[بت]?الله|لله|اللهم)$/;
/** The wa and al of والد (parent) are part of the word. */
const ARTICLE = /^(?!والد(?:ه|ين|ي[كه]?|ات|ان|ت.+)?$)[وف]?(?:[بك]?ال|لل)(?=..)/;
const PRONOUN_SUFFIX = /(?:هما|كما|هم|هن|كم|كن|نا|ها|ه|ك|ي)$/;
const NUMBER_SUFFIX = /(?:ات|ون|ين|وا|ا|ه)$/;
const MINIMUM_STEM_LENGTH = 3;

/** Derivation patterns, longest first; each group is a radical. */
const ROOT_PATTERNS = [
  /^است(.)(.)ا(.)$/,
  /^[اميتن]ست(.)(.)ي?(.)$/,
  /^ا(.)ت(.)ا(.)$/,
  /^ان(.)(.)ا(.)$/,
  /^[ميتن]ت(.)ا?(.)(.)$/,
  /^[اميتن](.)ت(.)(.)$/,
  /^[اميتن](.)ا(.)ي?(.)$/,
  /^[امت](.)(.)[اوي](.)$/,
  /^[ميت]ن(.)(.)(.)$/,
  /^(.)(.)(.)(?:ان|اء)$/,
  /^(.)(?:وا|ا)(.)(.)$/,
  /^(.)(.)(?:اا|ا|و|ي)(.)$/,
  /^[اميتن](.)(.)(.)$/,
  /^(.)(.)(.)[تيا]$/,
  /^(.)(.)(.)(?:تم|ن)$/,
];

function stripAffix(word: string, affix: RegExp): string {
  const stripped = word.replace(affix, '');
  return stripped.length >= MINIMUM_STEM_LENGTH ? stripped : word;
}

function stripSuffixes(word: string): string {
  return stripAffix(stripAffix(word, PRONOUN_SUFFIX), NUMBER_SUFFIX);
}

/**
 * Returns `word` without its clitics and number endings. A leading و ف ب ل ك س may be a clitic or a radical, so
 * the stems without it come first, for a dictionary to confirm, and the stem with it is last.
 */
export function listArabicStems(word: string): string[] {
  if (DIVINE_NAME.test(word)) return ['الله'];
  if (ARTICLE.test(word)) return [stripAffix(stripAffix(word.replace(ARTICLE, ''), NUMBER_SUFFIX), /ي$/)];
  const stem = stripSuffixes(word);
  const stems = [/^[وف](?:[بل]|س(?=[يتن]))/, /^(?:[وفبل]|س(?=[يتن]))/].map((prefix) => stripAffix(stem, prefix));
  return [...stems.filter((candidate) => candidate !== stem), stem];
}

/** Returns the likely triliteral root of `stem`, or `stem` when no pattern fits. */
export function extractArabicRoot(stem: string): string {
  const letters = stem.replace(/[ؤئ](?=.)/g, 'ا');
  const pattern = ROOT_PATTERNS.find((candidate) => candidate.test(letters));
  return pattern ? letters.replace(pattern, '$1$2$3') : letters;
}
