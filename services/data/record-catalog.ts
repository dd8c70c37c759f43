import { activityDays, usageArchiveDateRecord } from '@/services/activity/activity-records';
import { adhanSoundsRecord } from '@/services/adhan/adhan-sound';
import { assistantNoticeRecord, chatRecord } from '@/services/assistant/chat-records';
import {
  appChoicesRecord,
  appsReviewedAtRecord,
  autostartVisitedRecord,
  limitsRecord,
} from '@/services/limits/limits-records';
import { matsuratSettingsRecord } from '@/services/matsurat/matsurat-records';
import { memorizeAttemptRecords, surahProgressRecords } from '@/services/memorization/memorization-records';
import { endedPauseRecord, prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { preferencesRecord } from '@/services/preferences/preferences-service';
import { blockEventsFamily, guardLogRecord, protectionSettingsRecord } from '@/services/protection/protection-records';
import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { bookmarksRecord, lastReadRecord } from '@/services/quran/reading-marks';
import { SURAH_COUNT } from '@/services/quran/verse-reference';
import { gracesRecord } from '@/services/reminder/reminder-records';
import { setupAnswersRecord, setupProgressRecord } from '@/services/setup/setup-records';
import { unreportedDamageRecord } from '@/services/storage/damage-records';
import { isLocalDate } from '@/services/storage/schemas';
import { tasbihDays, tasbihRecord } from '@/services/tasbih/tasbih-records';
import { practicesRecord, worshipDays } from '@/services/worship/worship-records';
import type { RecordFamily, RecordType, StoredRecord } from '@/types/storage';

function isSurahId(id: string): boolean {
  return /^[1-9]\d*$/.test(id) && Number(id) <= SURAH_COUNT;
}

const EXPORTED_RECORDS: StoredRecord[] = [
  appChoicesRecord,
  bookmarksRecord,
  chatRecord,
  guardLogRecord,
  lastReadRecord,
  limitsRecord,
  matsuratSettingsRecord,
  practicesRecord,
  prayerSettingsRecord,
  preferencesRecord,
  protectionSettingsRecord,
  readerSettingsRecord,
  setupAnswersRecord,
  tasbihRecord,
];

const EXPORTED_FAMILIES: { family: RecordFamily; isValidId: (id: string) => boolean }[] = [
  { family: activityDays, isValidId: isLocalDate },
  { family: blockEventsFamily, isValidId: isLocalDate },
  { family: memorizeAttemptRecords, isValidId: isLocalDate },
  { family: surahProgressRecords, isValidId: isSurahId },
  { family: tasbihDays, isValidId: isLocalDate },
  { family: worshipDays, isValidId: isLocalDate },
];

/** True only of this phone: never exported, and kept as they are by an import. */
export const PHONE_RECORDS: StoredRecord[] = [
  adhanSoundsRecord,
  appsReviewedAtRecord,
  assistantNoticeRecord,
  autostartVisitedRecord,
  endedPauseRecord,
  gracesRecord,
  unreportedDamageRecord,
];

/** Positions in work on the stored data: never exported, and reset by an import, which replaces that data. */
const TRANSIENT_RECORDS: StoredRecord[] = [setupProgressRecord, usageArchiveDateRecord];

/** Every record type of the app. A test fails when a defined type is missing. */
export const RECORD_TYPES: RecordType[] = [
  ...EXPORTED_RECORDS,
  ...EXPORTED_FAMILIES.map(({ family }) => family),
  ...PHONE_RECORDS,
  ...TRANSIENT_RECORDS,
];

export const LOCAL_KEYS = [...PHONE_RECORDS, ...TRANSIENT_RECORDS].map((record) => record.key);

/** Returns the record that an export may hold under `key`, or undefined when there is none. */
export function findExportedRecord(key: string): StoredRecord | undefined {
  const [, name, id] = /^([^/]+)\/(.+)$/.exec(key) ?? [];
  if (!id) return EXPORTED_RECORDS.find((record) => record.key === key);
  return EXPORTED_FAMILIES.find(({ family, isValidId }) => family.name === name && isValidId(id))?.family.getRecord(id);
}
