import { attempt, isPlainObject } from 'es-toolkit';
import * as v from 'valibot';

import { getSchemaVersion, migrateEntries } from '@/services/storage/migrations';
import { createIntegerSchema } from '@/services/storage/schemas';
import type { RecordEntries } from '@/types/storage';

import { validateEntries } from './record-validation';

const FORMAT_NAME = 'jeda-export';

export const MAXIMUM_FILE_BYTES = 20_000_000;

export type ImportProblem =
  'empty' | 'foreign' | 'encoding' | 'damaged' | 'invalidRecord' | 'newerVersion' | 'tooLarge';

export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    /** The first record that failed validation, for `invalidRecord`. */
    readonly recordKey?: string,
  ) {
    super(`The file cannot be imported: problem ${problem}${recordKey ? `, recordKey ${recordKey}` : ''}`);
  }
}

export interface ExportContent {
  exportedAtMs: number;
  /** Valid, and at the current format version. */
  records: RecordEntries;
}

const envelopeSchema = v.object({
  version: createIntegerSchema(1),
  exportedAt: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d/)),
  records: v.custom<RecordEntries>(isPlainObject),
});

/** The text is ASCII, so an editor that saves it in a legacy code page cannot damage it, and its length is its size. */
export function serializeExport(
  { exportedAtMs, records }: ExportContent,
  { appVersion, backups }: { appVersion: string; backups: Record<string, string> },
): string {
  const exportedAt = new Date(exportedAtMs).toISOString();
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: getSchemaVersion(),
    appVersion,
    exportedAt,
    records,
    backups,
  });
  return text.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function diagnoseUnparsableText(text: string): ImportProblem {
  if (text.trim() === '') return 'empty';
  if (text.includes(FORMAT_NAME)) return 'damaged';
  // UTF-16 that was decoded as UTF-8 has a NUL after each letter.
  return text.includes([...FORMAT_NAME].join('\0')) ? 'encoding' : 'foreign';
}

/** Validates the whole of `text`, or throws `ImportError`. The file's `backups` are ignored. */
export async function parseExport(text: string): Promise<ExportContent> {
  // trim() also removes a byte-order mark.
  const [syntaxError, document] = attempt((): unknown => JSON.parse(text.trim()));
  if (syntaxError) throw new ImportError(diagnoseUnparsableText(text));
  if (!isPlainObject(document) || document.format !== FORMAT_NAME) throw new ImportError('foreign');
  if (Number(document.version) > getSchemaVersion()) throw new ImportError('newerVersion');

  const [, content] = attempt(() => {
    const { version, exportedAt, records } = v.parse(envelopeSchema, document);
    return { exportedAtMs: Date.parse(exportedAt), records: migrateEntries(records, version) };
  });
  if (!content || Number.isNaN(content.exportedAtMs)) throw new ImportError('damaged');

  const { validEntries, invalidKeys } = await validateEntries(content.records);
  if (invalidKeys.length > 0) throw new ImportError('invalidRecord', invalidKeys[0]);
  return { ...content, records: validEntries };
}
