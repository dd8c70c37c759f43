import { expect, test } from '@playwright/test';

import { getTranslator } from '@/services/localization/translator';

import { generateEmail, readMailedCode, submitEmail } from './support/account';
import { openPreview } from './support/preview';

const t = getTranslator('en');

async function signIn(page, email: string) {
  await openPreview(page, '/settings/account');
  const codeField = await submitEmail(page, t, email);
  await codeField.fill(await readMailedCode(page, email));
  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
}

test('signs in with a code from the mailbox and gets a cited answer through the server', async ({ page }) => {
  await signIn(page, generateEmail());
  await page.goto('/assistant');
  await page.getByLabel('Your question').fill('What does the Qur’an say about patience?');
  await page.getByRole('button', { name: 'Send' }).click();
  const responsePromise = page.waitForResponse((response) => response.request().method() === 'POST');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();

  const response = await responsePromise;
  expect(await response.request().headerValue('authorization')).toMatch(/^Bearer /);
  await expect(page.getByText('AI answer, not a fatwa')).toBeVisible();
  const [, surah, ayah] = (await response.json()).citations[0].split(':');
  await page.getByRole('button', { name: /^Source 1/ }).click();
  await expect(page).toHaveURL(`/reader?surah=${surah}&ayah=${ayah}`);
});

test('deletes the account on the server', async ({ page }) => {
  await signIn(page, generateEmail());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('keeps the latest question of a long chat in view', async ({ page }) => {
  await openPreview(page, '/assistant', { records: { assistantNotice: true } });
  for (const topic of ['patience', 'charity', 'forgiveness', 'gratitude']) {
    await page.getByLabel('Your question').fill(`What about ${topic}?`);
    const responsePromise = page.waitForResponse((response) => response.request().method() === 'POST');
    await page.getByRole('button', { name: 'Send' }).click();
    await responsePromise;
  }
  await expect(page.getByText('AI answer, not a fatwa').last()).toBeInViewport();
  await expect(page.getByText('What about gratitude?')).toBeInViewport();
  await page.reload();
  await expect(page.getByText('What about gratitude?')).toBeInViewport();
});
