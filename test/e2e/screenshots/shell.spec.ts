import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

defineScreenshots('shell', async ({ page, t, capture }) => {
  await openPreview(page, '/guard');
  await capture('guard');
  await page.getByRole('button', { name: t('common.destinations.settings') }).click();
  await capture('settings');
  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('settings-language');
  await page.goto('/unknown');
  await capture('not-found');
});
