import type { Page } from '@playwright/test';

import { openPreview } from './preview';

export const SESSION_PATH = '/memorize?surah=112&fromAyah=1&toAyah=4';

/** Opens `path` on a phone that has the speech model. */
export async function openWithModel(page: Page, path = SESSION_PATH) {
  await openPreview(page, path);
  await page.evaluate(() => window.phone.speech.addModel());
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

export function setTranscript(page: Page, transcript: string) {
  return page.evaluate((text) => {
    window.phone.speech.readTranscript = async () => text;
  }, transcript);
}
