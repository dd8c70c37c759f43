import { expect } from '@playwright/test';

import { openWithModel, SESSION_PATH, setTranscript } from '@/test/e2e/support/memorization';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

defineScreenshots('memorization: choosing and listening', async ({ page, t, capture }) => {
  await openPreview(page, '/quran/memorize');
  await page.getByText(t('memorization.steps.title')).waitFor();
  await capture('memorize-tab-first');
  await pressButton(page, t('memorization.chooseSurah'));
  await capture('memorize-choose');
  await page.getByLabel(t('quran.surahs.search')).last().fill('xyz');
  await capture('memorize-choose-no-match');
  await page.getByLabel(t('quran.surahs.search')).last().fill('');
  await page.getByRole('button', { name: /^1\. / }).click();
  await capture('memorize-ready');
  await page.getByRole('radio', { name: t('memorization.textModes.firstWords') }).click();
  await capture('memorize-first-words');
  await pressButton(page, t('memorization.range.edit'));
  await page.getByLabel(t('quran.range.toAyah')).fill('9');
  await pressButton(page, t('memorization.range.apply'));
  await capture('memorize-range');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('radio', { name: t('memorization.textModes.shown') }).click();
  await pressButton(page, t('audio.repeat.title'));
  await pressButton(page, t('audio.play'));
  await capture('memorize-listening');
  await pressButton(page, t('memorization.listen.stop'));
  await page.evaluate(() => window.phone.network.setOnline(false));
  await capture('memorize-offline');
});

defineScreenshots('memorization: reciting and progress', async ({ page, t, capture }) => {
  await openWithModel(page, `${SESSION_PATH}&text=hidden`);
  await setTranscript(page, 'قل هو الله أحد\nالله الصمد\nلم يلد ولم تولد ولم يكن');
  await pressButton(page, t('memorization.session.recite'));
  await page.getByLabel(/^yakun/).waitFor();
  await capture('memorize-recording');
  await page.evaluate(() => window.phone.audioState.callState.setValue(true));
  await capture('memorize-interrupted');
  await page.evaluate(() => window.phone.audioState.callState.setValue(false));
  await setTranscript(page, 'كفوا أحد');
  await page.evaluate(() => (window.phone.keyValueStore.isWriteFailing = true));
  await pressButton(page, t('memorization.session.continue'));
  await page.getByText('87%').waitFor();
  await expect(page.getByText(t('memorization.result.notSaved'))).toBeInViewport();
  await capture('memorize-not-saved');
  await page.evaluate(() => (window.phone.keyValueStore.isWriteFailing = false));
  await page.getByText(t('memorization.result.notSaved')).click();
  await capture('memorize-result');

  await page.goto('/memorize?surah=108');
  await page.getByRole('heading').first().waitFor();
  await setTranscript(page, 'إنا أعطيناك الكوثر فصل لربك وانحر إن شانئك هو الأبتر');
  await pressButton(page, t('memorization.session.recite'));
  await page.getByText('100%').waitFor();
  await capture('memorize-perfect');
  await page.goto('/quran/memorize');
  await page.getByText(t('memorization.hero.byHeart.label')).waitFor();
  await capture('memorize-tab-by-heart');
  await page.evaluate(() => window.phone.clock.advance(2 * 24 * 60 * 60 * 1000));
  await page.goto('/quran/memorize');
  await page.getByText(t('memorization.hero.review.label')).waitFor();
  await capture('memorize-tab');
  await page.getByText(t('memorization.progress.scores', { best: '87%', latest: '87%' })).click();
  await capture('memorize-progress');
  await pressButton(page, t('memorization.reviews.remove', { range: 'Al-Ikhlas 1–4' }));
  await capture('memorize-stop-reviewing');
  await page.goto('/memorize/progress?surah=1');
  await page.getByText(t('memorization.progress.empty')).waitFor();
  await capture('memorize-progress-empty');
});

defineScreenshots('memorization: problems', async ({ page, t, capture }) => {
  const startRecording = () => pressButton(page, t('memorization.session.recite'));
  await openWithModel(page);
  await startRecording();
  await pressButton(page, t('memorization.session.finish'));
  await capture('memorize-not-heard');
  await page.evaluate(() => window.phone.audioState.callState.setValue(true));
  await startRecording();
  await capture('memorize-microphone-busy');
  await page.evaluate(() => (window.phone.speech.isModelUnreadable = true));
  await startRecording();
  await capture('memorize-model-unreadable');
  await page.evaluate(() => {
    window.phone.permissions.setRefusingRequests(true);
    window.phone.permissions.setGranted('microphone', false);
  });
  await startRecording();
  await capture('memorize-microphone-denied');
  await page.goto('/memorize?surah=115');
  await page.getByText(t('memorization.invalidRange')).waitFor();
  await capture('memorize-invalid-range');
});

defineScreenshots('memorization: the speech model', async ({ page, t, capture }) => {
  const setTransferFault = (fault) => page.evaluate((name) => window.phone.files.transferFault.setValue(name), fault);
  await openPreview(page, SESSION_PATH);
  await pressButton(page, t('memorization.session.recite'));
  await capture('memorize-model-consent');
  await setTransferFault('diskFull');
  await pressButton(page, t('memorization.model.download'));
  await capture('memorize-model-no-space');
  await setTransferFault('none');
  await pressButton(page, t('common.retry'));
  await page.getByText(/^52 MB/).waitFor();
  await setTransferFault('stall');
  await capture('memorize-model-downloading');
  await pressButton(page, t('memorization.model.cancelDownload'));
  await setTransferFault('connectionError');
  await pressButton(page, t('memorization.model.download'));
  await page.getByText(t('memorization.model.failed')).waitFor();
  await capture('memorize-model-failed');
  await setTransferFault('none');
  await page.evaluate(() => {
    const { installModel } = window.phone.speech;
    const pendingRelease = new Promise((resolve) => window.addEventListener('unpacked', resolve));
    window.phone.speech.installModel = (request) => pendingRelease.then(() => installModel(request));
  });
  await pressButton(page, t('common.retry'));
  await page.getByText(t('memorization.model.unpacking')).waitFor({ timeout: 60_000 });
  await capture('memorize-model-unpacking');
  await page.evaluate(() => window.dispatchEvent(new Event('unpacked')));
  await page.getByText(t('memorization.model.installed')).waitFor({ timeout: 60_000 });
  await capture('memorize-model-ready');
  await page.goto('/settings');
  await page.getByText(t('memorization.model.stored', { size: '301 MB' })).click();
  await capture('memorize-model-delete');
});
