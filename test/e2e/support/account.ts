import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Translator } from '@/services/localization/translator';

import { SERVER_URL } from './addresses';

/** Each test has its own address, because the server limits codes per email. */
export function generateEmail() {
  return `aisyah.${randomUUID().slice(0, 6)}@example.com`;
}

export async function readMailedCode(page: Page, email: string): Promise<string> {
  const { messages } = await (await page.request.get(`${SERVER_URL}/dev/mailbox`)).json();
  return messages.find(({ recipient }) => recipient === email).code;
}

/** Submits the email form of the open account screen, and resolves to the code field. */
export async function submitEmail(page: Page, t: Translator, email: string) {
  await page.getByLabel(t('account.signIn.email'), { exact: true }).fill(email);
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  const codeField = page.getByLabel(t('account.code.label'));
  await codeField.waitFor();
  return codeField;
}
