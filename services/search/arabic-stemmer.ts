// Every function takes words from `normalizeArabic`, in which ta marbuta is ha and alef has no hamza.

const DIVINE_NAME = /^[وف]?(?:[بت]?الله|لله|اللهم)$/;
/** The wa and al of والد (parent) are part of the word. */
const ARTICLE = /^(?!والد(?:ه|ين|ي[كه]?|ات|ان|ت.+)?$)[وف]?(?:[بك]?ال|لل)(?=..)/;
const PRONOUN_SUFFIX = /(?:هما|كما|هم|هن|كم|كن|نا|ها|ه|ك|ي)$/;
const INFLECTION_SUFFIXES = [/(?:ات|ون|ين|وا|تم)$/, /[اته]$/];
const MINIMUM_STEM_LENGTH = 3;

/** Derivation patterns; each group is a radical. */
const ROOT_PATTERNS = [
  /^[اميتن]ست(.)(.)[اي]?(.)$/,
  /^[اميتن](.)ت(.)ا?(.)$/,
  /^[اميت]ن(.)(.)ا?(.)$/,
  /^[اميتن]?ت(.)ا?(.)(.)$/,
  /^[اميتن](.)ا(.)ي?(.)$/,
  /^[اميتن](.)(.)[اوي]?(.)$/,
  /^ا?(.)(.)(.)(?:ان|اء)$/,
  /^(.)(?:وا|ا)(.)(.)$/,
  /^(.)(.)(?:اا|ا|و|ي)(.)$/,
  /^(.)(.)(.)[ين]?$/,
];

function stripAffix(word: string, affix: RegExp): string {
  const stripped = word.replace(affix, '');
  return stripped.length >= MINIMUM_STEM_LENGTH ? stripped : word;
}

function stripInflection(word: string): string {
  return INFLECTION_SUFFIXES.map((suffix) => stripAffix(word, suffix)).find((stem) => stem !== word) ?? word;
}

/**
 * Returns `word` without its clitics and inflectional endings. A leading و ف ب ل س may be a clitic or a radical, so
 * the stems without it come first, for a dictionary to confirm, and the stem with it is last.
 */
export function listArabicStems(word: string): string[] {
  if (DIVINE_NAME.test(word)) return ['الله'];
  if (ARTICLE.test(word)) return [stripAffix(stripInflection(word.replace(ARTICLE, '')), /ي$/)];
  const stem = stripInflection(stripAffix(word, PRONOUN_SUFFIX)).replace(/^[وف](?=است.|[يت]...)/, '');
  const stems = [/^[وف](?:[بل]|س(?=[يتن]))/, /^(?:[وفبل]|س(?=[يتن]))/].map((prefix) => stripAffix(stem, prefix));
  return [...stems.filter((candidate) => candidate !== stem), stem];
}

/** A weak radical changes between a root's forms (صام, يصوم, صيام), so each position has one spelling of it. */
function normalizeWeakRadicals(root: string): string {
  return root
    .replace(/^ي/, 'و')
    .replace(/^(.)[اي]/, '$1و')
    .replace(/[او]$/, 'ي');
}

/** Returns the triliteral roots of the patterns that `stem` fits, and lastly `stem`. */
export function listArabicRoots(stem: string): string[] {
  // The second letter of يؤمن and of إيمان is the first radical, a hamza.
  const letters = stem.replace(/^(?:[ميتن]ؤ|اي(?=...))/, 'ا').replace(/[ؤئ]/g, 'ا');
  const roots = ROOT_PATTERNS.filter((pattern) => pattern.test(letters)).map((pattern) =>
    letters.replace(pattern, '$1$2$3'),
  );
  return [...new Set(roots.map(normalizeWeakRadicals)), stem];
}
