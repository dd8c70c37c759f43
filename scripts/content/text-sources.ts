import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as yup from 'yup';

// Vocalized imla'i letters and the punctuation that the transliterator reads as a pause.
const ARABIC_TEXT_PATTERN = /^[\u0621-\u063a\u0641-\u0652\u0670 ،؛؟:.!«»﴿﴾]+$/;
const FULL_VOCALIZATION_RATIO = 0.6;

function isVocalized(text: string): boolean {
  const letterCount = text.match(/[\u0621-\u064a]/g)?.length ?? 0;
  const vowelCount = text.match(/[\u064b-\u0650\u0652]/g)?.length ?? 0;
  return vowelCount >= letterCount * FULL_VOCALIZATION_RATIO;
}

export const arabicTextSchema = yup
  .string()
  .required()
  .trim()
  .matches(ARABIC_TEXT_PATTERN, '${path} must contain only Arabic letters, vowel marks and punctuation')
  .test('vocalized', '${path} must be fully vocalized', (text = '') => isVocalized(text));

export const localizedTextSchema = yup
  .object({ en: yup.string().required().trim(), id: yup.string().required().trim() })
  .required()
  .noUnknown();

/** Validates every JSON file in `directory` against `schema` and returns the values in file name order. */
export function readSourceFiles<Value>(directory: string, schema: yup.Schema<Value>): Value[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().map((fileName) => {
    const filePath = path.join(directory, fileName);
    try {
      return schema.validateSync(JSON.parse(readFileSync(filePath, 'utf8')), { strict: true });
    } catch (error) {
      throw new Error(`Invalid content file ${filePath}: ${String(error)}`, { cause: error });
    }
  });
}

/** Throws an error that names the first repeated value of `keys`. */
export function assertUniqueKeys(keys: string[], directory: string): void {
  const duplicateKey = keys.find((key, index) => keys.indexOf(key) !== index);
  if (duplicateKey !== undefined) throw new Error(`Duplicate entry "${duplicateKey}" in ${directory}`);
}
