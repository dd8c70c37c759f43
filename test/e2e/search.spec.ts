import { expect, test } from '@playwright/test';

import { openPreview } from '@/test/e2e/support/preview';

test('a search result opens the reader at its verse', async ({ page }) => {
  await openPreview(page, '/assistant/search');
  await page.getByRole('textbox', { name: 'Search the Qur’an' }).fill('ayat kursi');
  await page.getByRole('button', { name: /^Al-Baqarah 2:255/ }).click();
  await expect(page).toHaveURL(/\/reader\?surah=2&ayah=255/);
});

test('scrolling to the end of the results loads more', async ({ page }) => {
  await openPreview(page, '/assistant/search?query=mercy');
  await page.getByText('The 50 best matches').hover();
  await page.mouse.wheel(0, 50_000);
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('The 50 best matches')).toHaveCount(0, { timeout: 500 });
  }).toPass();
});
