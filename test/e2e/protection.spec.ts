import { expect, test, type Page } from '@playwright/test';

import { getTranslator } from '@/services/localization/translator';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';

import { generateEmail, readMailedCode, submitEmail } from './support/account';
import { typePin } from './support/keypad';
import { openPreview } from './support/preview';

const t = getTranslator('en');

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function choosePin(page: Page, pin: string) {
  await page.getByText('Choose a new PIN').waitFor();
  await typePin(page, pin);
  await page.getByText('Enter it once more').waitFor();
  await typePin(page, pin);
}

test.beforeEach(({ page }) =>
  openPreview(page, '/guard/protection', {
    records: { protectionSettings: { isEnabled: true, sensitivity: 'medium' } },
  }),
);

test('content is blocked in another app, Back leaves it, and the block is counted', async ({ page }) => {
  await page.getByText('Protection is on').waitFor();
  await page.evaluate(() => {
    window.phone.screenGuard.openApp('com.android.chrome');
    window.phone.screenGuard.showContent(0.8);
  });
  await page.getByText('Content hidden').waitFor();
  await pressButton(page, 'Back');
  await page.getByText('Using Chrome').waitFor();
  await pressButton(page, 'Open Jeda');

  await expect(page.getByText('blocked today').locator('..')).toHaveText('1blocked today');
});

test('a forgotten PIN is reset with a code from the real server', async ({ page }) => {
  const email = generateEmail();
  await pressButton(page, 'Set a PIN');
  await choosePin(page, TEST_PIN);
  await pressButton(page, 'Sign in and link');
  await (await submitEmail(page, t, email)).fill(await readMailedCode(page, email));
  await pressButton(page, `Link ${email}`);
  await pressButton(page, 'Done');
  await page.reload();

  await page.getByRole('switch', { name: 'Block explicit images' }).click();
  await pressButton(page, 'Forgot PIN');
  await pressButton(page, 'Send code');
  await choosePin(page, '730194');
  await page.getByLabel('6-digit code').fill(await readMailedCode(page, email));

  await expect(page.getByText('Protection is off')).toBeVisible();
});
