import type { Page } from '@playwright/test';

import { DEFAULT_ANSWERS, setupAnswersRecord } from '@/services/setup/setup-records';
import { PERMISSION_NAMES, type PermissionName } from '@/types/permissions';

import { SERVER_URL } from './addresses';

interface PreviewOptions {
  /** An ISO time at which the clock starts running. */
  time?: string;
  grantedPermissions?: readonly PermissionName[];
  /** Stored records by key, written before the first launch. */
  records?: Record<string, unknown>;
  /** True starts before the wizard, with no permission granted. */
  isFreshInstall?: boolean;
}

/** Opens `path` on a phone that was just set up. A reload or a later `page.goto` restarts the app and keeps its data. */
export async function openPreview(page: Page, path = '/', options: PreviewOptions = {}) {
  const { time = '2027-01-15T14:16:00+07:00', isFreshInstall = false } = options;
  const { grantedPermissions = isFreshInstall ? [] : PERMISSION_NAMES } = options;
  const records = { ...(!isFreshInstall && { [setupAnswersRecord.key]: DEFAULT_ANSWERS }), ...options.records };
  const initialValues = {
    apiUrl: SERVER_URL,
    permissions: { grantedNames: grantedPermissions, isRefusing: false },
    ...Object.fromEntries(Object.entries(records).map(([key, value]) => [`app/${key}`, value])),
  };
  await page.clock.setSystemTime(time);
  await page.addInitScript((values) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(values)) localStorage.setItem(key, JSON.stringify(value));
  }, initialValues);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}
