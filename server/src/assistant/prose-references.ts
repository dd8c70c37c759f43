import type { Passage } from './assistant-schemas.js';

const SURAH_KEYWORD = String.raw`(?:[Ss]ura[ht]?|[Cc]hapter|Q\.?S)`;
const ARTICLE = '[Aa][ltdrzsn][hy]?-';
const COLLECTION_NAME = [
  // "Muslim" is also an ordinary noun, so it needs a preceding word that marks an attribution.
  String.raw`(?<=(?:Sh?ahih|H\.?R\.?|Imam|oleh|riwayat|(?:narrated|reported) by|Bukhari (?:and|dan)) )Muslim`,
  "Bukhari|Tirmi[dz]+h?i|Abu Daw?ud|Nasa'?i|Ibnu? Majah|Muwatth?a|Musnad|Ba[iy]haqi|Arba'?in|Qudsi|Riyad",
].join('|');
const NUMBER_KEYWORD = [
  SURAH_KEYWORD,
  COLLECTION_NAME,
  `${ARTICLE}[a-z']+`,
  "Muslim|Ahmad|Nawawi|Sh?alihin|Qur'?an",
  String.raw`verses?|aya[ht]?s?|hadi(?:th|ts|s)|no(?=\.)|nomor|number`,
].join('|');
const NUMBER_SEPARATOR = '[ .,:#(]+';

/** "2:153", "2: 153", "2:153-157" and "2:153, 155". */
const VERSE_PATTERN = /(\d+) ?: ?(\d+(?:(?: ?[-–] ?|, ?)\d+(?![\d:]))*)/g;
/** "verse 153", "ayat ke-153", "Bukhari (6412)" and "Al-Baqarah 153-157". */
const NUMBER_PATTERN = new RegExp(
  String.raw`\b(?:${NUMBER_KEYWORD})${NUMBER_SEPARATOR}(?:ke-)?(\d+(?:(?: ?[-–] ?|, ?| and | dan )\d+)*)`,
  'gi',
);
/** Captures the name in "Surah Yusuf", "surat al-baqarah" and "Al-Baqarah, verse 153". */
const SURAH_NAME_PATTERNS = [
  new RegExp(String.raw`\b${SURAH_KEYWORD}\.? (?!${ARTICLE})([A-Z][A-Za-z'-]+)`, 'g'),
  new RegExp(String.raw`\b${SURAH_KEYWORD}\.? ${ARTICLE}([A-Za-z']+)`, 'g'),
  new RegExp(String.raw`\b${ARTICLE}(?!Qur'?an)([A-Za-z']+)${NUMBER_SEPARATOR}(?:verses? |aya[ht] )?\d`, 'g'),
];
const COLLECTION_NAME_PATTERN = new RegExp(String.raw`\b(${COLLECTION_NAME})`, 'g');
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

function findNames(sentence: string, pattern: RegExp): string[] {
  return [...sentence.matchAll(pattern)].map(([, name = '']) => normalizeName(name));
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
  const passagesPerName = [
    ...SURAH_NAME_PATTERNS.flatMap((pattern) => findNames(sentence, pattern)).map((name) =>
      passages.filter(({ title }) => normalizeName(title).includes(name)),
    ),
    ...findNames(sentence, COLLECTION_NAME_PATTERN).map((name) =>
      passages.filter(({ title, text }) => normalizeName(title + text).includes(name)),
    ),
  ];
  if (passagesPerName.some((matches) => matches.length === 0)) return false;

  const candidates = passagesPerName.length > 0 ? passagesPerName.flat() : passages;
  const sentNumbers = new Set(candidates.flatMap(({ reference }) => reference.match(/\d+/g) ?? []).map(Number));
  return [...sentence.replace(VERSE_PATTERN, '').matchAll(NUMBER_PATTERN)].every(([, numberList = '']) =>
    expandNumbers(numberList, passages.length).every((number) => sentNumbers.has(number)),
  );
}

/** Returns whether `prose` names, in English or Indonesian, a verse, surah or hadith that is not in `passages`. */
export function hasUnsentReference(prose: string, passages: Passage[]): boolean {
  const text = normalizeText(prose);
  const sentences = text.split(SENTENCE_BOUNDARY_PATTERN);
  return !areVersesSent(text, passages) || !sentences.every((sentence) => areNamesAndNumbersSent(sentence, passages));
}
