import { pick } from 'es-toolkit';

import { archiveUsage, readCurrentUsageEntries } from '@/services/activity/activity-service';
import { collectGuardEvents } from '@/services/guard/guard-events';
import { getTranslator } from '@/services/localization/translator';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import { getToday } from '@/utils/local-date';

import { MAXIMUM_FILE_BYTES, serializeExport } from './export-format';
import { LOCAL_KEYS } from './record-catalog';
import { validateEntries } from './record-validation';

export const EXPORT_DIRECTORY = 'export';

/** A stored value that is not valid goes into the file's backups, beside those that the repository has set aside. */
export async function createExportText(services: AppServices): Promise<string> {
  const { clock, repository, system } = services;
  await collectGuardEvents(services);
  await archiveUsage(services);
  const allEntries = { ...(await repository.readAll()), ...(await readCurrentUsageEntries(services)) };
  // Sorted, so that equal records give an equal file.
  const exportedKeys = Object.keys(allEntries).filter((key) => !LOCAL_KEYS.includes(key));
  const entries = pick(allEntries, exportedKeys.sort());
  const { validEntries, invalidKeys } = await validateEntries(entries);
  const backups = {
    ...(await repository.readBackups()),
    ...Object.fromEntries(invalidKeys.map((key) => [key, JSON.stringify(entries[key])])),
  };
  return serializeExport(
    { exportedAtMs: clock.getNowMs(), records: validEntries },
    { appVersion: system.getAppVersion(), backups },
  );
}

/** Opens the share sheet. The file stays until the next export, because the receiving app may read it later. */
export async function shareExport(services: AppServices): Promise<{ isImportable: boolean }> {
  const { clock, files } = services;
  const text = await createExportText(services);
  const path = `${EXPORT_DIRECTORY}/jeda-${getToday(clock)}.json`;
  await files.deletePath(EXPORT_DIRECTORY);
  await files.writeText(path, text);
  const t = getTranslator((await getPreferences(services)).language);
  await files.shareFile(path, { mimeType: 'application/json', title: t('settings.export.title') });
  return { isImportable: text.length <= MAXIMUM_FILE_BYTES };
}
