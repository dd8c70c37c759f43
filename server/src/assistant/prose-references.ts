import type { Passage } from './assistant-schemas.js';

const SURAH_KEYWORD = String.raw`(?:[Ss]ura[ht]?|[Cc]hapter|Q\.?S)`;
const VERSE_KEYWORD = '(?:verses?|aya[ht]?s?)';
/** "Al-", "ash-" and "Al ". The last form must be capitalized, because "an", "as" and "at" are English words. */
const ARTICLE = '(?:[Aa][ltdrzsn][hyz]?-|A[ltdrzsn][hyz]? (?=[A-Z]))';
const SURAH_NAME_WITHOUT_ARTICLE = [
  "Imran|Yunus|Hud|Yusuf|Ibrahim|Maryam|Th?a-?[Hh]a|Luqman|Saba'?|Fath?ir",
  'Ya-?[Ss]in|Sh?ad|Gh?afir|Fus[hs]+ilat|Muhammad|Qaf|Nuh|Abasa|Qura[iy]s[hy]',
].join('|');
const COLLECTION_NAME = [
  // "Muslim" is also an ordinary noun, so it needs a preceding word that marks an attribution.
  String.raw`(?<=(?:Sh?ahih|Imam|oleh|riwayat|(?:narrated|reported) by|Bukhari (?:and|dan)) )Muslim`,
  "Bukhari|Tirmi[dz]+h?i|Abu Daw?ud|Nasa'?i|Ibnu? Majah|Muwatth?a|Musnad|Ba[iy]haqi|Arba'?in|Qudsi|Riyad",
].join('|');
const NUMBER_SEPARATOR = '[ .,:#(]+';

/** Matches `keyword` with the numbers after it, as in "verse 153", "ayat ke-153" and "Bukhari (6412)". */
function createNumberPattern(keyword: string): RegExp {
  const numberList = String.raw`\d+(?:(?: ?[-–] ?|, ?| and | dan )\d+)*`;
  return new RegExp(String.raw`\b(?:${keyword})${NUMBER_SEPARATOR}(?:ke-)?(${numberList})`, 'gi');
}

/** "2:153", "2: 153", "2:153-157" and "2:153, 155". */
const VERSE_PATTERN = /(\d+) ?: ?(\d+(?:(?: ?[-–] ?|, ?)\d+(?![\d:]))*)/g;
const SURAH_NUMBER_PATTERN = createNumberPattern(SURAH_KEYWORD);
const AYAH_NUMBER_PATTERN = createNumberPattern(VERSE_KEYWORD);
const HADITH_NUMBER_PATTERN = createNumberPattern(
  String.raw`hadi(?:th|ts|s)(?: no\.| nomor| number)?|${COLLECTION_NAME}|Muslim|Ahmad|Nawawi|Sh?alihin`,
);
/** A number whose keyword does not tell whether it is that of a surah, a verse or a hadith. */
const AMBIGUOUS_NUMBER_PATTERN = createNumberPattern(
  String.raw`a[ltdrzsn][hyz]?-[a-z']+|${SURAH_NAME_WITHOUT_ARTICLE}|Qur'?an|no(?=\.)|nomor|number`,
);

const VERSE_NUMBER_SUFFIX = String.raw`${NUMBER_SEPARATOR}(?:${VERSE_KEYWORD} )?(?:ke-)?\d`;
/** Captures the name in "Surah Yusuf", "surat al-baqarah", "Al-Baqarah, verse 153" and "Yusuf: 87". */
const SURAH_NAME_PATTERNS = [
  new RegExp(String.raw`\b${SURAH_KEYWORD}\.? (?!${ARTICLE})'?([A-Z][A-Za-z'-]+)`, 'g'),
  new RegExp(String.raw`\b${SURAH_KEYWORD}\.? ${ARTICLE}([A-Za-z']+)`, 'g'),
  new RegExp(String.raw`\b${ARTICLE}(?!Qur'?an)([A-Za-z']+)${VERSE_NUMBER_SUFFIX}`, 'g'),
  new RegExp(String.raw`\b(${SURAH_NAME_WITHOUT_ARTICLE})${VERSE_NUMBER_SUFFIX}`, 'g'),
];
/** Captures the name in "Bukhari", "HR. Ahmad" and "Sunan ad-Darimi". */
const COLLECTION_NAME_PATTERNS = [
  new RegExp(String.raw`\b(${COLLECTION_NAME})`, 'g'),
  new RegExp(String.raw`\b(?:H\.?R\.?|Sunan) ${ARTICLE}?([A-Z][A-Za-z']+)`, 'g'),
];
const SENTENCE_BOUNDARY_PATTERN = /\n|(?<!Q\.?S|H\.?R)[.!?] (?=[A-Z])/;

/** Removes diacritics and emphasis marks, and converts typographic apostrophes and Arabic-Indic digits to ASCII. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}*_]/gu, '')
    .replace(/[‘’ʿʾ`]/g, "'")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function normalizeName(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function findNames(sentence: string, patterns: RegExp[]): string[] {
  return patterns.flatMap((pattern) => [...sentence.matchAll(pattern)]).map(([, name = '']) => normalizeName(name));
}

/** Returns whether `name` is the whole `title` or one of its words. A final "h" is optional, as in "Baqara". */
function isNameOfTitle(name: string, title: string): boolean {
  return [title, ...title.split(/[ -]/)].some((part) => [name, `${name}h`].includes(normalizeName(part)));
}

/** Returns the surah and ayah numbers of a verse, or the one number of a hadith. */
function getReferenceNumbers({ reference }: Passage): number[] {
  return (reference.match(/\d+/g) ?? []).map(Number);
}

/** Expands "1-3, 7" to 1, 2, 3, 7. A range is cut after `maxCount` + 1 numbers, which already exceeds the passages. */
function expandNumbers(list: string, maxCount: number): number[] {
  return [...list.matchAll(/(\d+)(?: ?[-–] ?(\d+))?/g)].flatMap(([, first, last = first]) => {
    const length = Math.min(Math.abs(Number(last) - Number(first)), maxCount) + 1;
    return Array.from({ length }, (_, index) => Number(first) + index);
  });
}

function areVersesSent(prose: string, passages: Passage[]): boolean {
  const references = new Set(passages.map((passage) => passage.reference));
  return [...prose.matchAll(VERSE_PATTERN)].every(([, surah, ayahList = '']) =>
    expandNumbers(ayahList, passages.length).every((ayah) => references.has(`quran:${Number(surah)}:${ayah}`)),
  );
}

/** Requires each name in `sentence` to belong to a passage, and each number to a passage that the sentence names. */
function areNamesAndNumbersSent(sentence: string, passages: Passage[]): boolean {
  const textWithoutVerses = sentence.replace(VERSE_PATTERN, '');

  function findNumbers(pattern: RegExp): number[] {
    const matches = [...textWithoutVerses.matchAll(pattern)];
    return matches.flatMap(([, numberList = '']) => expandNumbers(numberList, passages.length));
  }

  const verses = passages.filter(({ reference }) => reference.startsWith('quran:'));
  const hadiths = passages.filter(({ reference }) => reference.startsWith('hadith:'));
  const versesPerSurah = [
    ...findNames(sentence, SURAH_NAME_PATTERNS).map((name) => verses.filter(({ title }) => isNameOfTitle(name, title))),
    ...findNumbers(SURAH_NUMBER_PATTERN).map((surah) =>
      verses.filter((verse) => getReferenceNumbers(verse)[0] === surah),
    ),
  ];
  const hadithsPerCollection = findNames(sentence, COLLECTION_NAME_PATTERNS).map((name) =>
    hadiths.filter(({ title, text }) => normalizeName(title + text).includes(name)),
  );
  if ([...versesPerSurah, ...hadithsPerCollection].some((matches) => matches.length === 0)) return false;

  const namedVerses = versesPerSurah.length > 0 ? versesPerSurah.flat() : verses;
  const namedHadiths = hadithsPerCollection.length > 0 ? hadithsPerCollection.flat() : hadiths;
  const ayahNumbers = namedVerses.map((verse) => getReferenceNumbers(verse)[1]);
  const hadithNumbers = namedHadiths.flatMap(getReferenceNumbers);
  const allNumbers = [...namedVerses, ...namedHadiths].flatMap(getReferenceNumbers);
  return (
    findNumbers(AYAH_NUMBER_PATTERN).every((number) => ayahNumbers.includes(number)) &&
    findNumbers(HADITH_NUMBER_PATTERN).every((number) => hadithNumbers.includes(number)) &&
    findNumbers(AMBIGUOUS_NUMBER_PATTERN).every((number) => allNumbers.includes(number))
  );
}

/** Most sentences name no source, and this test costs a fraction of `areNamesAndNumbersSent`. */
function hasNameOrNumber(sentence: string): boolean {
  return [/\d/, ...SURAH_NAME_PATTERNS, ...COLLECTION_NAME_PATTERNS].some((pattern) => sentence.search(pattern) !== -1);
}

/** Returns whether `prose` names, in English or Indonesian, a verse, surah or hadith that is not in `passages`. */
export function hasUnsentReference(prose: string, passages: Passage[]): boolean {
  const text = normalizeText(prose);
  const sentences = text.split(SENTENCE_BOUNDARY_PATTERN).filter(hasNameOrNumber);
  return !areVersesSent(text, passages) || !sentences.every((sentence) => areNamesAndNumbersSent(sentence, passages));
}
