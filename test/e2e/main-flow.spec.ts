import { expect, test } from '@playwright/test';

import { openPreview } from './support/preview';

test.use({ viewport: { width: 1280, height: 960 } });

test('a limit set in the preview brings up the reminder through the panel', async ({ page }) => {
  await openPreview(page);
  await page.goto('/preview.html');
  const phone = page.frameLocator('iframe');
  const panel = page.locator('#panel');

  await phone.getByRole('tab', { name: 'Guard' }).click();
  await phone.getByRole('button', { name: 'Social media limit' }).click();
  await phone.getByRole('slider', { name: 'Minutes' }).getByText('05').click();
  await phone.getByRole('button', { name: 'Set', exact: true }).click();
  await expect(phone.getByText('0h05')).toBeVisible();

  await panel.getByRole('button', { name: 'Instagram' }).click();
  await panel.getByRole('button', { name: '+6 min' }).click();
  await phone.getByRole('button', { name: /^Count a dhikr/ }).click({ clickCount: 9 });
  await phone.getByRole('button', { name: 'Continue 10 min' }).click();
  await expect(phone.getByText('Using Instagram')).toBeVisible();
});

test('scrolling the wheel changes its value', async ({ page }) => {
  await openPreview(page, '/guard');
  await page.getByRole('button', { name: 'Games limit' }).click();
  const hours = page.getByRole('slider', { name: 'Hours' });
  await hours.hover();
  await page.mouse.wheel(0, 96);
  await expect(hours).toHaveAttribute('aria-valuenow', '2');
});
