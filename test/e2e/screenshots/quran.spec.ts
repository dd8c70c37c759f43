import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

const SAVED_RECORDS = {
  lastRead: { surah: 2, ayah: 255, updatedAt: 1 },
  bookmarks: [
    { surah: 94, ayah: 5, createdAt: 3 },
    { surah: 2, ayah: 255, createdAt: 2 },
    { surah: 18, ayah: 10, createdAt: 1 },
  ],
};

defineScreenshots('Qur’an lists', async ({ page, t, capture }) => {
  await openPreview(page, '/quran', { records: SAVED_RECORDS });
  await page.getByText('Al-Fatihah').waitFor();
  await capture('quran-surahs');
  await page.getByLabel(t('quran.surahs.search')).fill('mu');
  await capture('quran-surahs-matches');
  await page.getByLabel(t('quran.surahs.search')).fill('forgiveness of sins');
  await capture('quran-surahs-no-match');
  await page.getByRole('tab', { name: t('common.tabs.juz') }).click();
  await capture('quran-juz');
  await page.getByRole('tab', { name: t('common.tabs.saved') }).click();
  await capture('quran-saved');
});

defineScreenshots('reader', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openPreview(page, '/quran/saved');
  await page.getByText(t('quran.bookmarks.emptyTitle')).waitFor();
  await capture('quran-saved-empty');

  await page.goto('/reader?surah=112');
  await page.getByTestId('basmala').waitFor();
  await capture('reader');
  await page.evaluate(() => (window.phone.audio.getDurationMs = undefined));
  await pressButton(t('audio.playFromVerse', { verse: '112:2' }));
  await capture('reader-playing');
  await pressButton(t('quran.menu.open', { verse: '112:2' }));
  await capture('reader-verse-menu');
  await page.getByRole('dialog').getByText(t('audio.repeat.title')).click();
  await capture('reader-repeat');
  await pressButton(t('common.cancel'));
  await pressButton(t('quran.options.title'));
  await capture('reader-options');
  await page.getByRole('switch', { name: t('quran.options.isWordByWord') }).click();
  await pressButton(t('common.done'));
  await page.goto('/reader?surah=32&ayah=15');
  await page.getByTestId('verse-32:15').getByRole('button').nth(4).click();
  await capture('reader-word-by-word');
  await page.evaluate(() => window.phone.network.setOnline(false));
  await capture('reader-offline');
});

defineScreenshots('reader: navigation and problems', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openPreview(page, '/reader?surah=115');
  await page.getByText(t('quran.reader.notFound')).waitFor();
  await capture('reader-not-found');

  await page.goto('/reader?surah=108');
  await pressButton(t('quran.goTo.title'));
  await page.getByLabel(t('quran.goTo.label')).fill('9');
  await pressButton(t('quran.goTo.action'));
  await capture('reader-go-to-verse');
  await pressButton(t('common.cancel'));
  await page.evaluate(() => (window.phone.audio.getDurationMs = undefined));
  await pressButton(t('audio.playFromVerse', { verse: '108:1' }));
  await page.waitForFunction(() => window.phone.audio.getPlayingPlayer());
  await page.evaluate(() => window.phone.audio.getPlayingPlayer().reportStatus('failed'));
  await page.getByText(t('quran.reader.next')).scrollIntoViewIfNeeded();
  await capture('reader-playback-failed');
  await pressButton(t('audio.stop'));

  await page.evaluate(() => window.phone.files.transferFault.setValue('connectionError'));
  await pressButton(t('quran.options.title'));
  await page.getByRole('button', { name: t('audio.download.start', { surah: 'Al-Ka' }) }).click();
  await page.getByText(t('audio.download.failed')).waitFor();
  await pressButton(t('common.done'));
  await capture('reader-download-failed');
});

defineScreenshots('reader at the largest size', async ({ page, capture }) => {
  const readerSettings = { ...readerSettingsRecord.defaultValue, arabicSize: 44 };
  await openPreview(page, '/quran', { records: { ...SAVED_RECORDS, readerSettings } });
  for (const [surah, ayah] of [
    [2, 255],
    [2, 282],
    [11, 41],
  ]) {
    await page.goto(`/reader?surah=${surah}&ayah=${ayah}`);
    await page.getByTestId(`verse-${surah}:${ayah}`).waitFor();
    await capture(`reader-largest-${surah}-${ayah}`);
  }
});

defineScreenshots('reading options and downloads', async ({ page, t, capture }) => {
  const startDownload = (surah: string) =>
    page.getByRole('button', { name: t('audio.download.start', { surah }) }).click();
  await openPreview(page, '/settings/reader');
  await page.getByText('al-ḥamdu lillāhi').waitFor();
  await capture('reader-settings');

  await page.getByRole('button', { name: t('audio.downloads.title') }).click();
  await page
    .getByRole('button', { name: t('audio.reciter') })
    .last()
    .click();
  await capture('audio-reciters');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('radio', { name: t('audio.downloads.stored') }).click();
  await capture('audio-downloads-empty');
  await page.getByRole('button', { name: t('audio.downloads.choose') }).click();
  await startDownload('Al-Fatihah');
  await page.getByRole('button', { name: t('audio.download.delete', { surah: 'Al-Fatihah' }) }).waitFor();
  await startDownload('Al-Baqarah');
  await page.waitForTimeout(2000);
  await capture('audio-downloads');
  await page.evaluate(() => window.phone.files.transferFault.setValue('connectionError'));
  await page.getByText(t('audio.download.failed')).waitFor();
  await page.getByRole('radio', { name: t('audio.downloads.stored') }).click();
  await capture('audio-downloads-failed');
  await page.getByRole('button', { name: t('audio.download.delete', { surah: 'Al-Fatihah' }) }).click();
  await capture('audio-downloads-delete');
});
