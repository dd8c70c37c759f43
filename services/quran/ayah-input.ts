import { number, object, type ObjectSchema } from 'yup';

import type { VerseRange } from '@/types/quran';
import { normalizeDigits } from '@/utils/arabic';

import { isValidVerse } from './verse-reference';

/** Returns the verse number of `surah` that `text` holds, in Latin or Arabic digits, or null when it holds none. */
export function parseAyahInput(text: string, surah: number): number | null {
  const digits = normalizeDigits(text).trim();
  const ayah = Number(digits);
  return /^\d+$/.test(digits) && isValidVerse({ surah, ayah }) ? ayah : null;
}

/** Returns the schema of a typed range in `surah`. A reversed range fails the test named `order`. */
export function createRangeSchema(surah: number): ObjectSchema<VerseRange> {
  const ayahSchema = number()
    .transform((_value, input) => parseAyahInput(String(input), surah) ?? NaN)
    .required();
  return object({
    surah: number().required(),
    fromAyah: ayahSchema,
    toAyah: ayahSchema.test('order', (toAyah, { parent }) => !(toAyah < parent.fromAyah)),
  });
}
