import { parseAyahInput } from '@/services/quran/ayah-input';
import type { VerseRange } from '@/types/quran';

import { suggestRange } from './range-words';

/** Returns the range that a link's parameters describe, or null when there is none. Both verses are optional. */
export function parseRange(parameters: Partial<Record<keyof VerseRange, string>>): VerseRange | null {
  const surah = Number(parameters.surah);
  const fromAyah = parseAyahInput(parameters.fromAyah ?? '1', surah);
  if (fromAyah === null) return null;
  if (parameters.toAyah === undefined) return suggestRange(surah, fromAyah);
  const toAyah = parseAyahInput(parameters.toAyah, surah);
  return toAyah !== null && toAyah >= fromAyah ? { surah, fromAyah, toAyah } : null;
}
