import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

defineScreenshots('unknown link', async ({ page, capture }) => {
  await openPreview(page, '/unknown');
  await capture('not-found');
});

defineScreenshots('damaged data', async ({ page, t, capture }) => {
  await openPreview(page, '/');
  await page.getByText('Al-Fatihah').waitFor();
  // The notice lasts 6 s, so it is caused only after the launch.
  await page.evaluate(async () => {
    await window.phone.keyValueStore.setEntries([['lastRead', '{']]);
    await window.phone.repository.readAll();
  });
  await page.getByText(t('common.damagedData')).waitFor();
  await capture('damaged-data');
});

defineScreenshots('failures', async ({ page, t, capture }) => {
  await openPreview(page, '/');
  await page.evaluate(() => {
    window.phone.keyValueStore.getValues = () => Promise.reject(new Error('disk I/O error'));
  });
  await page.getByRole('button', { name: t('common.tabs.tasbih') }).click();
  await page.getByText(t('common.loadFailed.title')).last().waitFor();
  await capture('load-failed');
  await page.evaluate(() => {
    window.phone.system.getAppVersion = () => {
      throw new Error('render failed');
    };
  });
  await page
    .getByRole('button', { name: t('common.destinations.settings') })
    .last()
    .click();
  await page.getByText(t('common.crashed.title')).waitFor();
  await capture('crashed');
});
