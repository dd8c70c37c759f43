import { expect, test } from '@playwright/test';

import { createPrayerRecords } from '@/test/support/prayer-locations';

import { openPreview } from './support/preview';

test('a city found without any permission survives a restart', async ({ page }) => {
  await openPreview(page, '/prayer', { grantedPermissions: [], time: '2026-06-21T12:00:00+07:00' });
  await page.getByRole('button', { name: 'Choose location' }).click();
  await page.getByLabel('Search for a city').fill('makasar');
  await page.getByRole('button', { name: 'Sulawesi Selatan' }).first().click();
  await expect(page.getByText('Makassar · Manual')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('group', { name: 'Maghrib, 18:02' })).toBeVisible();
});

test('a downloaded recording plays as a test Adhan and can be stopped', async ({ page }) => {
  await openPreview(page, '/prayer-settings/sound', { records: createPrayerRecords() });
  await page.getByRole('button', { name: 'Adhan recording' }).first().click();
  await expect(page.getByRole('radio', { name: 'Adhan recording' }).first()).toBeChecked();
  await page.getByRole('button', { name: 'Send a test Adhan' }).click();
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('The Adhan is playing')).toBeHidden();
});
