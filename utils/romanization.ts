/** Maps the English, Indonesian and South Asian romanizations of an Arabic sound to one spelling. */
const SOUND_REPLACEMENTS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/ee/g, 'i'],
  [/oo|ou/g, 'u'],
  [/o/g, 'a'],
  [/s[hy]/g, 's'],
  [/t[hs]/g, 't'],
  [/d[hz]|zh?/g, 'd'],
  [/gh/g, 'g'],
  [/q|kh/g, 'k'],
  [/w/g, 'u'],
  [/y/g, 'i'],
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

/** Returns a key that is equal for different romanizations of the same Arabic: "Yaa Siin", "yaseen" and "yā-sīn". */
export function toRomanizationKey(text: string): string {
  const letters = text.toLowerCase().normalize('NFD');
  return SOUND_REPLACEMENTS.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), letters);
}
