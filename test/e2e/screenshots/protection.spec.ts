import { TEST_PIN, WRONG_PIN } from '@/test/services/pin/pin-fixtures';
import { generateEmail, readMailedCode, submitEmail } from '@/test/e2e/support/account';
import { typePin } from '@/test/e2e/support/keypad';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

const PROTECTION_ON = { protectionSettings: { isEnabled: true, sensitivity: 'medium' } };

defineScreenshots('protection', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await openPreview(page, '/guard/protection', { grantedPermissions: ['usageAccess'] });
  await capture('protection-off');
  await pressButton(t('protection.log.title'));
  await capture('protection-log-empty');
  await pressButton(t('common.back'));
  await page.getByRole('switch', { name: t('protection.toggle.title') }).click();
  await capture('protection-disclosure');
  await pressButton(t('protection.setup.disclosure.agree'));
  await capture('protection-permissions');
  await pressButton(t('common.permissions.overlay.title'));
  await pressButton(t('common.permissions.accessibility.title'));
  await pressButton(t('protection.setup.permissions.turnOn'));
  await page.getByText(t('protection.states.on.title')).waitFor();

  await page.evaluate(() => {
    window.phone.screenGuard.openApp('com.android.chrome');
    window.phone.screenGuard.showContent(0.95);
  });
  await capture('protection-block');
  await page.evaluate(() => window.phone.screenGuard.openJeda());
  await capture('protection-no-notifications');
  await pressButton(t('protection.noPauseNotice'));
  await page.getByText(t('protection.noPauseNotice')).waitFor({ state: 'hidden' });
  await capture('protection-on');

  await page.evaluate(() => window.phone.permissions.setGranted('accessibility', false));
  await page.getByText(t('protection.permissionNeeded')).waitFor();
  await capture('protection-paused');
  await page.evaluate(() => {
    const { clock, permissions } = window.phone;
    clock.advance(42 * 60_000);
    permissions.setGranted('accessibility', true);
    permissions.setGranted('deviceAdmin', true);
    permissions.setGranted('deviceAdmin', false);
    clock.setWallClock(clock.getNowMs() + 3 * 3_600_000);
  });
  await pressButton(t('protection.log.title'));
  await pressButton(t('protection.log.markRead'));
  await page.getByText(t('protection.log.markRead')).waitFor({ state: 'hidden' });
  await page.evaluate(() => localStorage.setItem('app/protectionSettings', '{'));
  await page.reload();
  await page.getByText(t('protection.log.settingRestored.title')).waitFor();
  // Dismisses the snackbar.
  await page.reload();
  await page.getByText(t('protection.log.settingRestored.title')).waitFor();
  await capture('protection-log');

  await page.goto('/guard/protection');
  await page.getByText(t('protection.states.on.title')).waitFor();
  await page.evaluate(() => {
    window.phone.screenGuard.setServiceRunning(false);
    window.phone.clock.advance(60_000);
  });
  await page.getByText(t('protection.stalled.title')).waitFor();
  await capture('protection-waiting');

  await page.evaluate(() => window.phone.screenGuard.setDeviceProfile({ isProtectionSupported: false }));
  await page.goto('/guard/protection');
  await page.getByText(t('protection.states.unsupported.title')).waitFor();
  await capture('protection-unsupported');
});

defineScreenshots('pin', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await openPreview(page, '/guard/protection', { records: PROTECTION_ON });
  await pressButton(t('pin.set.title'));
  await typePin(page, '123456');
  await capture('pin-choose');
  await typePin(page, TEST_PIN);
  await page.getByText(t('pin.confirm.title')).waitFor();
  await typePin(page, TEST_PIN);
  await page.getByText(t('pin.recovery.offerTitle')).waitFor();
  await capture('pin-recovery-offer');
  await pressButton(t('pin.recovery.skip'));
  await page.getByText(t('protection.limitations')).scrollIntoViewIfNeeded();
  await capture('pin-settings');

  await pressButton(t('pin.remove.title'));
  await capture('pin-remove');
  await pressButton(t('common.cancel'));

  await pressButton(t('pin.change'));
  await typePin(page, '482');
  await capture('pin-entry');
  await pressButton(t('pin.forgot.action'));
  await capture('pin-forgot-unlinked');
  await pressButton(t('common.back'));
  await pressButton(t('common.back'));

  await pressButton(t('pin.recovery.title'));
  await typePin(page, TEST_PIN);
  await pressButton(t('pin.recovery.signIn'));
  const email = generateEmail();
  await (await submitEmail(page, t, email)).fill(await readMailedCode(page, email));
  await page.getByText(email).waitFor();
  await capture('pin-recovery-link');
  await pressButton(email);
  await capture('pin-recovery-linked');
  await pressButton(t('common.done'));

  await pressButton(t('pin.change'));
  for (let remainingCount = 4; remainingCount > 0; remainingCount--) {
    await typePin(page, WRONG_PIN);
    await page.getByText(t('pin.errors.wrong', { count: remainingCount })).waitFor();
  }
  await typePin(page, WRONG_PIN);
  await capture('pin-lockout');
  await pressButton(t('pin.forgot.action'));
  await capture('pin-forgot');
  await page.reload();
  await page.getByText(t('protection.log.notice', { count: 1 })).waitFor();
  await capture('protection-log-notice');
});
