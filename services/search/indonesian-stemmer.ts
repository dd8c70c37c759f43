/** Maps older and Arabic-influenced spellings to the standard one: sholat and shalat become salat. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/sho(?=l)/g, 'sa'],
  [/sh|ts/g, 's'],
  [/dz|zh/g, 'z'],
  [/dh|dl/g, 'd'],
  [/th/g, 't'],
  [/gh/g, 'g'],
  [/q/g, 'k'],
  // mu'min becomes mukmin, and do'a becomes doa.
  [/([aiu])'(?=[bjlmnrw])/g, '$1k'],
  [/'/g, ''],
];

/** A prefix and the first letter of the root that it replaced. */
const PREFIX_RULES: [RegExp, string][] = [
  [/^(?:di|ke|se|ter|ber|per|ku|maha)/, ''],
  [/^[mp]e(?=[lmnrwy])/, ''],
  [/^[mp]eng(?=[aeioughk])/, ''],
  [/^[mp]eng(?=[aeiou])/, 'k'],
  [/^[mp]eny(?=[aeiou])/, 's'],
  [/^[mp]en(?=[cdjsz])/, ''],
  [/^[mp]en(?=[aeiou])/, 't'],
  [/^[mp]em(?=[bfp])/, ''],
  [/^[mp]em(?=[aeiou])/, 'p'],
  [/^[bp]e(?=r|ker|dagang|perang)/, ''],
  [/^[bp]el(?=ajar)/, ''],
];
const SUFFIXES = [/kan$/, /an$/, /i$/];
const MINIMUM_ROOT_LENGTH = 3;

/** Words that look affixed, but whose apparent root means something else. */
const UNSTEMMED_WORDS = new Set(
  `masalah kemaluan meninggal perhatian pendapat keadaan berat berani beri perang perut perak peras pelan semut sedang
   selamat setan setia kepala kemah keras kelak teman terang makan bulan jalan badan hujan tuhan pelita menang ketika
   sekali sejarah sekolah kerajinan perempuan binatang berita beruang keluarga pengertian menteri memang petani sekutu`.split(
    /\s+/,
  ),
);

export function normalizeIndonesianSpelling(word: string): string {
  return SPELLING_REPLACEMENTS.reduce((text, [pattern, letters]) => text.replace(pattern, letters), word);
}

/** Returns `word` without its particles and possessive pronouns, most reduced first, and lastly `word`. */
export function listIndonesianStems(word: string): string[] {
  if (UNSTEMMED_WORDS.has(word)) return [word];
  const withoutParticle = word.replace(/(?:lah|kah|pun)$/, '');
  const stems = [withoutParticle.replace(/(?:nya|mu|ku)$/, ''), withoutParticle];
  return [...stems.filter((stem) => stem !== word && stem.length >= MINIMUM_ROOT_LENGTH), word];
}

function stripPrefixes(word: string): string[] {
  return PREFIX_RULES.filter(([pattern]) => pattern.test(word)).map(([pattern, letter]) =>
    word.replace(pattern, letter),
  );
}

/** Returns the possible roots of `stem`, least reduced first, and lastly `stem`. A dictionary picks among them. */
export function listIndonesianRoots(stem: string): string[] {
  if (UNSTEMMED_WORDS.has(stem)) return [stem];
  const withoutOnePrefix = stripPrefixes(stem);
  const forms = [...withoutOnePrefix, ...withoutOnePrefix.flatMap(stripPrefixes), stem];
  const roots = forms.flatMap((form) => [form, ...SUFFIXES.map((suffix) => form.replace(suffix, ''))]);
  return [...new Set(roots.filter((root) => root !== stem && root.length >= MINIMUM_ROOT_LENGTH)), stem];
}
