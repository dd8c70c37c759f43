import { pick } from 'es-toolkit';

import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';
import { continueTo } from '@/test/e2e/support/wizard';
import exportFixture from '@/test/fixtures/data/export-v1.json';

const RECORDS = pick(exportFixture.records, ['prayer-settings', 'lastRead', 'practices', 'worship-day/2027-01-15']);
const WORSHIP_RECORDS = { ...RECORDS, setup: { goals: ['worship'], audience: 'self' } };

defineScreenshots('wizard', async ({ page, t, capture }) => {
  await openPreview(page, '/', { isFreshInstall: true });
  await capture('setup-language');
  await continueTo(page, ['goals'], t);
  await capture('setup-goals');
  await continueTo(page, ['audience'], t);
  await page.getByRole('radio', { name: t('setup.audience.child.title') }).click();
  await capture('setup-audience');
  await continueTo(page, ['permissions'], t);
  await page.getByRole('button', { name: `${t('common.allow')}: ${t('common.permissions.overlay.title')}` }).click();
  await capture('setup-permissions');
  for (const step of ['limits', 'protection', 'summary'] as const) {
    await continueTo(page, [step], t);
    await capture(`setup-${step}`);
  }
  await page.getByRole('button', { name: t('setup.finish') }).click();
  await capture('today-first-day');
});

defineScreenshots('wizard again, offline on a Xiaomi', async ({ page, t, capture }) => {
  await openPreview(page, '/settings', { grantedPermissions: [] });
  await page.evaluate(() => {
    window.phone.network.setOnline(false);
    window.phone.screenGuard.setDeviceProfile({ manufacturer: 'Xiaomi', hasVendorAutostart: true });
  });
  await page.getByRole('button', { name: t('settings.rerunSetup') }).click();
  await continueTo(page, ['goals', 'audience', 'permissions'], t);
  await page
    .getByRole('button', { name: t('setup.permissions.backgroundActivityStart.title') })
    .scrollIntoViewIfNeeded();
  await capture('setup-vendor-settings');
  await continueTo(page, ['limits'], t);
  await capture('setup-limits-offline');
  await page.goto('/');
  await page.getByText(t('today.unfinishedSetup')).scrollIntoViewIfNeeded();
  await capture('today-unfinished-setup');
});

defineScreenshots('today', async ({ page, capture }) => {
  await openPreview(page, '/', { records: RECORDS });
  await page.evaluate(() => window.loadSampleWeek());
  await page.getByText('Al-Baqarah').waitFor();
  await capture('today');
});

defineScreenshots('today for worship alone', async ({ page, capture }) => {
  await openPreview(page, '/', { records: WORSHIP_RECORDS });
  await page.getByText('Al-Baqarah').waitFor();
  await capture('today-worship');
});

defineScreenshots('today for screen time alone', async ({ page, t, capture }) => {
  const records = { setup: { goals: ['screenTime'], audience: 'self' } };
  await openPreview(page, '/', { records, grantedPermissions: [] });
  await page.evaluate(() => window.loadSampleWeek());
  await page.reload();
  await page.getByText(t('common.categories.games'), { exact: true }).waitFor();
  await page.getByText('Al-Fatihah').waitFor();
  await capture('today-screen-time');
});

defineScreenshots('today for protection alone', async ({ page, t, capture }) => {
  const { protectionSettings } = exportFixture.records;
  const records = { setup: { goals: ['protection'], audience: 'child' }, protectionSettings };
  await openPreview(page, '/', { records, grantedPermissions: [] });
  await page.getByText(t('protection.reviewPermissions')).waitFor();
  await capture('today-protection-paused');
});

defineScreenshots('today without notifications', async ({ page, t, capture }) => {
  await openPreview(page, '/', { records: WORSHIP_RECORDS, grantedPermissions: ['usageAccess', 'overlay'] });
  await page.getByText(t('common.openSettings')).scrollIntoViewIfNeeded();
  await capture('today-adhan-notice');
});

defineScreenshots('settings', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  async function pickFile(text: string) {
    await page.evaluate((fileText) => {
      window.phone.files.openPicker = async () => ({ name: 'jeda.json', text: fileText });
    }, text);
    await pressButton(t('settings.import.title'));
  }

  await openPreview(page, '/settings');
  await capture('settings');
  await pressButton(t('settings.translation'));
  await capture('settings-translation');
  await pressButton(t('common.cancel'));
  await page.getByText(t('settings.version'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('settings-data');
  await pickFile(JSON.stringify(exportFixture));
  await capture('settings-import');
  await pressButton(t('common.cancel'));
  await pickFile(JSON.stringify(exportFixture).slice(0, 200));
  await capture('settings-import-refused');
  await pressButton(t('common.close'));
  await pressButton(t('settings.deletion.title'));
  await capture('settings-delete');
  await pressButton(t('common.cancel'));
  await pressButton(t('settings.privacy.title'));
  await capture('settings-privacy');
  await pressButton(t('common.back'));
  await pressButton(t('settings.licenses.title'));
  await capture('settings-licenses');
  await page.getByText(t('settings.licenses.packages')).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: /MIT$/ }).first().click();
  await capture('settings-license-text');
});
