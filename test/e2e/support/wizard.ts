import type { Page } from '@playwright/test';

import { getTranslator } from '@/services/localization/translator';
import type { SetupStep } from '@/types/setup';

/** Presses Continue once for each of `steps`, and waits for that step to open. */
export async function continueTo(page: Page, steps: SetupStep[], t = getTranslator('en')) {
  for (const step of steps) {
    await page.getByRole('button', { name: t('setup.next'), exact: true }).click();
    await page.getByRole('heading', { name: t(`setup.${step}.title`) }).waitFor();
  }
}
