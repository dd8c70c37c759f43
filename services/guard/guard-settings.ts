import { attemptAsync } from 'es-toolkit';
import * as v from 'valibot';

import { appChoicesRecord, limitsRecord } from '@/services/limits/limits-records';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { logGuardEvent } from '@/services/protection/guard-log';
import { protectionSettingsRecord } from '@/services/protection/protection-records';
import type { AppServices } from '@/types/app-services';
import type { StoredRecord } from '@/types/storage';

/** The secure store is a separate file, so the copy also survives the loss of the whole AsyncStorage database. */
const COPY_KEY = 'guard.settings';

/** The records whose default value enforces nothing. */
const SETTING_RECORDS = {
  limits: limitsRecord,
  appChoices: appChoicesRecord,
  protection: protectionSettingsRecord,
  prayer: prayerSettingsRecord,
};

type SettingName = keyof typeof SETTING_RECORDS;

export type GuardSettings = { [Name in SettingName]: (typeof SETTING_RECORDS)[Name]['defaultValue'] };

/** An unreadable copy counts as absent, because it must not keep the policy from reaching the guard. */
async function readCopy({ secureStore, system }: AppServices): Promise<Record<string, unknown>> {
  const [error, copy] = await attemptAsync(async () => JSON.parse((await secureStore.getValue(COPY_KEY)) ?? '{}'));
  if (error) system.logError(error);
  return copy ?? {};
}

async function restoreRecord(services: AppServices, record: StoredRecord, copiedValue: unknown): Promise<unknown> {
  const isValid = v.is(record.schema, copiedValue);
  await logGuardEvent(services, { type: isValid ? 'settingRestored' : 'settingLost' });
  return isValid ? services.repository.update(record, () => copiedValue) : record.defaultValue;
}

/**
 * Reads the settings and updates their copy. A record that was damaged or lost reads as its `defaultValue`; it is
 * restored from the copy and logged. The caller must hold the policy mutex.
 */
export async function reconcileGuardSettings(services: AppServices): Promise<GuardSettings> {
  const copy = await readCopy(services);
  const settings: Record<string, unknown> = {};
  const newCopy: Record<string, unknown> = {};
  for (const [name, record] of Object.entries<StoredRecord>(SETTING_RECORDS)) {
    let value = await services.repository.read(record);
    if (value === record.defaultValue && name in copy) value = await restoreRecord(services, record, copy[name]);
    if (value !== record.defaultValue) newCopy[name] = value;
    settings[name] = value;
  }
  const text = JSON.stringify(newCopy);
  if (text !== JSON.stringify(copy))
    await services.secureStore.setValue(COPY_KEY, text).catch(services.system.logError);
  return settings as GuardSettings;
}

export function removeSettingsCopy({ secureStore }: AppServices): Promise<void> {
  return secureStore.removeKey(COPY_KEY);
}
