import { generateEmail, readMailedCode, submitEmail } from '@/test/e2e/support/account';
import { SERVER_URL } from '@/test/e2e/support/addresses';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

defineScreenshots('account', async ({ page, t, capture }) => {
  const email = generateEmail();
  await openPreview(page, '/settings/account');
  await capture('account-email');
  await page.evaluate(() => window.phone.network.setOnline(false));
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  await capture('account-offline');
  await page.evaluate(() => window.phone.network.setOnline(true));

  const codeField = await submitEmail(page, t, email);
  const code = await readMailedCode(page, email);
  await codeField.fill(code.slice(0, 4));
  await capture('account-code');
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await page.getByText(t('account.errors.invalidCode')).waitFor();
  await capture('account-code-invalid');

  await codeField.fill(code);
  await page.getByText(t('account.signedIn'), { exact: true }).waitFor();
  await page.evaluate(() => window.phone.push.emitTestMessage());
  await capture('account-signed-in');
  await page.getByRole('button', { name: t('account.delete.action') }).click();
  await capture('account-delete');
});

defineScreenshots('assistant', async ({ page, t, capture }) => {
  async function sendQuestion(question: string) {
    await page.getByLabel(t('assistant.question')).fill(question);
    await page.getByRole('button', { name: t('assistant.send') }).click();
  }

  await openPreview(page, '/assistant');
  await capture('assistant-welcome');
  await page.getByRole('button', { name: t('assistant.suggestions.patience') }).click();
  await capture('assistant-notice');

  const pendingRoute = new Promise((resolve) => page.route(`${SERVER_URL}/assistant`, resolve, { times: 1 }));
  await page.getByRole('button', { name: t('assistant.notice.accept'), exact: true }).click();
  await capture('assistant-pending');
  await (await pendingRoute).continue();
  await page.getByText(t('assistant.notFatwa')).waitFor();
  await capture('assistant-answer');

  await page.route(`${SERVER_URL}/assistant`, async (route) => {
    const response = await route.fetch();
    const citations = route
      .request()
      .postDataJSON()
      .passages.slice(-2)
      .map(({ reference }) => reference);
    await route.fulfill({ response, json: { ...(await response.json()), citations } });
  });
  await sendQuestion(t('assistant.suggestions.parents'));
  await page.getByText(t('assistant.notFatwa')).nth(1).waitFor();
  await capture('assistant-hadith');

  await sendQuestion('bluetooth firmware');
  await page.getByText(t('assistant.noPassages.title')).waitFor();
  await page.evaluate(() => window.phone.network.setOnline(false));
  await sendQuestion(t('assistant.suggestions.anger'));
  await capture('assistant-offline');
});
