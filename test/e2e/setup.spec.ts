import { expect, test, type Page } from '@playwright/test';

import { getTranslator } from '@/services/localization/translator';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';

import { typePin } from './support/keypad';
import { openPreview } from './support/preview';
import { continueTo } from './support/wizard';

const t = getTranslator('en');

async function requestEveryPermission(page: Page) {
  const titles = ['Location', 'Usage access', 'Display over other apps', 'Notifications', 'Alarms', 'Run in the'];
  for (const title of titles) await page.getByRole('button', { name: `Allow: ${title}` }).click();
}

async function openToday(page: Page) {
  await page.getByRole('button', { name: 'Open Today' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

test("online, the wizard applies the model's limits and reaches a working Today", async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await continueTo(page, ['goals', 'audience', 'permissions']);
  await requestEveryPermission(page);
  await continueTo(page, ['limits']);
  await expect(page.getByText(/Fake model for development/)).toBeVisible();
  await continueTo(page, ['summary']);
  await openToday(page);

  await expect(page.getByText('Asr in')).toBeVisible();
  await expect(page.getByText(/^0 min of/)).toHaveText(['0 min of 45 min', '0 min of 1 h', '0 min of 30 min']);
});

test('offline, the wizard applies 60, 60 and 45 minutes', async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await page.evaluate(() => window.phone.network.setOnline(false));
  await continueTo(page, ['goals', 'audience', 'permissions']);
  await requestEveryPermission(page);
  await continueTo(page, ['limits', 'summary']);
  await openToday(page);

  await expect(page.getByText(/^0 min of/)).toHaveText(['0 min of 1 h', '0 min of 1 h', '0 min of 45 min']);
});

test('refusing every permission still reaches Today, which says what to do', async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await page.evaluate(() => window.phone.permissions.setRefusingRequests(true));
  await continueTo(page, ['goals', 'audience', 'permissions']);
  await requestEveryPermission(page);
  await continueTo(page, ['limits', 'summary']);
  await openToday(page);

  await expect(page.getByText('Set your location')).toBeVisible();
  await expect(page.getByText('Limits need usage access')).toBeVisible();
});

test('an edited limit survives a restart of the wizard', async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await continueTo(page, ['goals', 'audience', 'permissions', 'limits']);
  await page.getByRole('button', { name: /^Games/ }).click();
  await page.getByRole('slider', { name: 'Hours' }).getByText('2', { exact: true }).click();
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Games 2 h/ })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Games 2 h/ })).toBeVisible();
});

test('a guardian sets the PIN and turns protection on', async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true, grantedPermissions: ['usageAccess', 'overlay'] });
  await continueTo(page, ['goals', 'audience']);
  await page.getByRole('radio', { name: /My child/ }).click();
  await continueTo(page, ['permissions', 'limits', 'protection']);

  await page.getByRole('button', { name: 'Set: PIN' }).click();
  await page.getByText('Choose a new PIN').waitFor();
  await typePin(page, TEST_PIN);
  await page.getByText('Enter it once more').waitFor();
  await typePin(page, TEST_PIN);
  await page.getByRole('button', { name: t('pin.recovery.skip') }).click();
  await page.getByRole('button', { name: 'Turn on: Content protection' }).click();
  await page.getByRole('button', { name: t('protection.setup.disclosure.agree') }).click();
  await page.getByRole('button', { name: /Allow.*Accessibility/ }).click();
  await page.getByRole('button', { name: t('protection.setup.permissions.turnOn') }).click();
  await expect(page.getByRole('img', { name: /^Done/ })).toHaveCount(2);
  await continueTo(page, ['summary']);
  await openToday(page);

  expect(await page.evaluate(() => window.phone.screenGuard.getPolicy()?.protection?.threshold)).toBe(0.75);
});

test('acceptance check 1: after a fresh install and without signing in, Surah 1 reads in full', async ({ page }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await continueTo(page, ['goals', 'audience', 'permissions', 'limits', 'summary']);
  await openToday(page);

  await page.getByRole('tab', { name: 'Qur’an' }).click();
  await page.getByRole('button', { name: /Al-Fatihah.*7 verses/i }).click();

  await expect(page.getByText('ٱلْحَمْدُ').first()).toBeVisible();
  await expect(page.getByText(/bismillāhir-raḥmānir-raḥīm/i)).toBeVisible();
  await expect(page.getByText(/In the name of Allah/)).toBeVisible();
});

test('an export brings the data back after everything is deleted', async ({ page }) => {
  await openPreview(page, '/settings', { records: exportFixture.records });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export data/ }).click();
  const exportPath = await (await download).path();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore my data' }).click();
  await (await fileChooser).setFiles(exportPath);
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await expect(page.getByText('Resume 2:255')).toBeVisible();
});
