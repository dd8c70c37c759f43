import { generateEmail, readMailedCode, submitEmail } from '@/test/e2e/support/account';
import { SERVER_URL } from '@/test/e2e/support/addresses';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

async function sendQuestion(page, t, question: string) {
  await page.getByLabel(t('assistant.question')).fill(question);
  await page.getByRole('button', { name: t('assistant.send') }).click();
}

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
  await page.getByRole('button', { name: t('account.signOut.action'), exact: true }).click();
  await capture('account-sign-out');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('account.delete.action') }).click();
  await capture('account-delete');
});

defineScreenshots('assistant', async ({ page, t, capture }) => {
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
  await sendQuestion(page, t, t('assistant.suggestions.anger'));
  await page.getByText(t('assistant.notFatwa')).nth(1).waitFor();
  await capture('assistant-hadith');

  await sendQuestion(page, t, 'bluetooth firmware');
  await page.getByText(t('assistant.noPassages.title')).waitFor();
  await page.evaluate(() => window.phone.network.setOnline(false));
  await sendQuestion(page, t, t('assistant.suggestions.parents'));
  await capture('assistant-offline');
});

defineScreenshots('assistant refusals', async ({ page, t, capture }) => {
  await openPreview(page, '/assistant', { records: { assistantNotice: true } });
  for (const [code, expectedText] of [
    ['scholar_required', t('assistant.scholarRequired.title')],
    ['no_answer', t('assistant.noAnswer.title')],
    ['rate_limited', t('assistant.rateLimited')],
  ]) {
    await page.route(`${SERVER_URL}/assistant`, async (route) =>
      route.fulfill({ response: await route.fetch(), status: 422, json: { code } }),
    );
    await sendQuestion(page, t, t('assistant.suggestions.patience'));
    await page.getByText(expectedText).waitFor();
  }
  await capture('assistant-refusals');
  await page.getByLabel(t('assistant.question')).fill(`${t('assistant.suggestions.patience')} `.repeat(7));
  await capture('assistant-too-long');
  await page.getByRole('button', { name: t('assistant.clear.action') }).click();
  await capture('assistant-clear');
});
