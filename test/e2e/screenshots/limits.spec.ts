import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

async function openSampleWeek(page, path: string) {
  await openPreview(page);
  await page.evaluate(() => window.loadSampleWeek());
  await page.goto(path);
}

defineScreenshots('limits without permissions', async ({ page, t, capture }) => {
  await openPreview(page, '/guard', { grantedPermissions: [] });
  await capture('limits-permission');
  await page.getByRole('tab', { name: t('common.tabs.activity') }).click();
  await capture('activity-empty');
});

defineScreenshots('limits', async ({ page, t, capture }) => {
  await openSampleWeek(page, '/guard');
  await page.evaluate(() => {
    const { screenGuard } = window.phone;
    screenGuard.installApp(screenGuard.listApps().find((app) => app.label === 'Roblox'));
  });
  await page.reload();
  await page.getByText(t('limits.active')).waitFor();
  await capture('limits');
  await page.getByRole('button', { name: t('limits.limitTitle.social') }).click();
  await capture('limits-wheel');
  await page.goto('/limits/therapy');
  await capture('limits-therapy');
  await page.goto('/limits/apps');
  await capture('limits-apps');
  await page.getByRole('button', { name: 'Roblox' }).click();
  await capture('limits-app-category');
  await page.goto('/guard/activity');
  await capture('activity');
});

defineScreenshots('reminder', async ({ page, capture }) => {
  await openSampleWeek(page, '/');
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => window.phone.screenGuard.openApp('com.roblox.client'));
  const tapButton = page.getByRole('dialog').getByRole('button').first();
  await tapButton.click({ clickCount: 2 });
  await capture('reminder');
  await tapButton.click({ clickCount: 7 });
  await capture('reminder-complete');
});
