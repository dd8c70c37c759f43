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
  await page.getByRole('button', { name: t('common.openSettings'), exact: true }).click();
  await page.getByRole('radiogroup').waitFor();
  await capture('activity-first-day');
  await page.getByRole('tab', { name: t('common.tabs.limits') }).click();
  await capture('limits-none');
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
  await page.getByText(t('limits.therapy.heading')).waitFor();
  await capture('limits-therapy');
  await page.getByRole('switch', { name: t('common.categories.games') }).click();
  await page
    .getByRole('slider', { name: t('limits.wheel.hours') })
    .getByText('1', { exact: true })
    .click();
  await page.getByText(t('limits.therapy.errors.targetNotBelowLimit').split('{{')[0]).waitFor();
  await capture('limits-therapy-invalid-goal');
  await page.goto('/limits/apps');
  await page.getByText('Roblox').waitFor();
  await capture('limits-apps');
  await page.getByLabel(t('limits.apps.search')).fill('xyz');
  await capture('limits-apps-no-match');
  await page.getByRole('button', { name: t('limits.apps.showAll') }).click();
  await page.getByRole('button', { name: 'Roblox' }).click();
  await capture('limits-app-category');
  await page.goto('/guard/activity');
  await page.getByRole('radiogroup').waitFor();
  await capture('activity');
});

defineScreenshots('reminder', async ({ page, t, capture }) => {
  await openSampleWeek(page, '/');
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => window.phone.screenGuard.openApp('com.roblox.client'));
  const tapButton = page.getByRole('dialog').getByRole('button').first();
  await tapButton.click({ clickCount: 2 });
  await capture('reminder');
  await tapButton.click({ clickCount: 7 });
  await capture('reminder-complete');
  await page.getByRole('button', { name: t('reminder.continue') }).click();
  await page.getByText('Using Roblox').waitFor();
  await page.evaluate(() => window.phone.clock.advance(10 * 60_000));
  await page.getByText(t('reminder.hint')).waitFor();
  await tapButton.click({ clickCount: 9 });
  await capture('reminder-grace-used');
});
