import { expect, test } from '@playwright/test';

import { openWithModel, setTranscript } from './support/memorization';
import { openPreview } from './support/preview';

test('a first recitation goes from the download to a score that survives a restart', async ({ page }) => {
  await openPreview(page, '/quran/memorize', { grantedPermissions: [] });
  await setTranscript(page, 'قل هو الله أحد\nالله الصمد\nلم يلد ولم تولد\nولم يكن كفوا أحد');
  await page.getByRole('button', { name: /Al-Ikhlas/ }).click();
  await page.getByRole('button', { name: 'Recite' }).click();
  await page.getByRole('button', { name: 'Download' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Recite' }).click({ timeout: 60_000 });
  await expect(page.getByText('13 of 15 words correct.')).toBeVisible({ timeout: 30_000 });

  await page.goto('/quran/memorize');

  await expect(page.getByText('Best 87% · Latest 87%')).toBeVisible();
});

async function reciteFromDistantVerse(page) {
  await openWithModel(page, '/memorize?surah=2&fromAyah=1&toAyah=286&text=hidden');
  await page.getByRole('button', { name: 'Recite' }).click();
  await page.getByText('Listening…').waitFor();

  await page.evaluate(() => {
    window.phone.speech.activeRequest?.onEvent({ type: 'final', text: 'لا تأخذه سنة ولا نوم له ما في السماوات' });
  });
}

test('the list follows the reciter through all of Al-Baqarah', async ({ page }) => {
  await reciteFromDistantVerse(page);

  await expect(page.getByRole('img', { name: /^nawm.*, correct$/ })).toBeInViewport();
});

test('the score comes into view after a jump to a distant verse', async ({ page }) => {
  await reciteFromDistantVerse(page);
  await page.getByRole('img', { name: /^nawm.*, correct$/ }).waitFor();

  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByText(/words correct/)).toBeInViewport();
});

test('the first verse comes into view when the header fills the list', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await openWithModel(page, '/memorize?surah=112&text=hidden');

  await page.getByRole('button', { name: 'Recite' }).click();

  await expect(page.getByLabel('Hidden word').first()).toBeInViewport();
});
