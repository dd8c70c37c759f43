import { sumBy } from 'es-toolkit';

import { activityDays } from '@/services/activity/activity-records';
import { reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { replaceGuardSettings, syncGuardPolicy } from '@/services/guard/guard-policy';
import { limitsRecord } from '@/services/limits/limits-records';
import { memorizeAttemptRecords } from '@/services/memorization/memorization-records';
import { requireAuthorization } from '@/services/pin/authorization';
import { protectionSettingsRecord } from '@/services/protection/protection-records';
import { bookmarksRecord } from '@/services/quran/reading-marks';
import { practicesRecord, worshipDays } from '@/services/worship/worship-records';
import type { AppServices } from '@/types/app-services';
import type { RecordEntries, RecordFamily, StoredRecord } from '@/types/storage';

import { ImportError, MAXIMUM_FILE_BYTES, parseExport, type ExportContent } from './export-format';
import { PHONE_RECORDS } from './record-catalog';

export interface ImportSummary {
  counts: Record<'limits' | 'worshipDays' | 'activityDays' | 'practices' | 'bookmarks' | 'recitations', number>;
  isProtectionEnabled: boolean;
}

/** Lets the user pick a file, and validates it without changing anything. Resolves to null when they cancel. */
export async function pickExportFile({ files }: AppServices): Promise<ExportContent | null> {
  // No type filter: chat and cloud apps often hand a .json file over as application/octet-stream.
  const file = await files.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAXIMUM_FILE_BYTES) throw new ImportError('tooLarge');
  return parseExport(await file.readText());
}

/** `records` must be valid. */
export function summarizeRecords(records: RecordEntries): ImportSummary {
  const getValue = <Value>(record: StoredRecord<Value>): Value => (records[record.key] ?? record.defaultValue) as Value;
  const listValues = <Value>(family: RecordFamily<Value>): Value[] =>
    Object.entries(records).flatMap(([key, value]) => (key.startsWith(`${family.name}/`) ? [value as Value] : []));
  return {
    counts: {
      limits: Object.values(getValue(limitsRecord)).filter((limit) => limit.dailyMinutes > 0).length,
      worshipDays: listValues(worshipDays).length,
      activityDays: listValues(activityDays).length,
      practices: getValue(practicesRecord).length,
      bookmarks: getValue(bookmarksRecord).length,
      recitations: sumBy(listValues(memorizeAttemptRecords), (attempts) => attempts.length),
    },
    isProtectionEnabled: getValue(protectionSettingsRecord).isEnabled,
  };
}

/** Replaces the user's data with `records` in one transaction, then updates the guard and the alarms. */
export async function applyImport(services: AppServices, { records }: ExportContent): Promise<void> {
  const { repository, system } = services;
  await requireAuthorization(services, 'importData');
  await replaceGuardSettings(services, () => repository.replaceAll(records, PHONE_RECORDS));
  // The import has succeeded by now, and both run again on each return to the foreground.
  await syncGuardPolicy(services).catch(system.logError);
  await reconcileAlarms(services).catch(system.logError);
}
