import { normalizeDigits } from '@/utils/arabic';

import { isValidVerse } from './verse-reference';

/** Returns the verse number of `surah` that `text` holds, in Latin or Arabic digits, or null when it holds none. */
export function parseAyahInput(text: string, surah: number): number | null {
  const digits = normalizeDigits(text).trim();
  const ayah = Number(digits);
  return /^\d+$/.test(digits) && isValidVerse({ surah, ayah }) ? ayah : null;
}
