import { expect, type Page, test } from '@playwright/test';

import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { openPreview } from '@/test/e2e/support/preview';

const HEADER_HEIGHT = 60;

/** Waits until `verse` has come to rest directly under the page header. */
async function expectVerseAtTop(page: Page, verse: string) {
  const getDistance = async () => Math.abs((await page.getByTestId(`verse-${verse}`).boundingBox()).y - HEADER_HEIGHT);
  await expect.poll(getDistance).toBeLessThan(3);
  await page.waitForTimeout(500);
  expect(await getDistance()).toBeLessThan(3);
}

test('acceptance check 9: the resume card opens the marked verse after a restart', async ({ page }) => {
  await openPreview(page, '/reader?surah=2&ayah=255');
  await expectVerseAtTop(page, '2:255');
  await page
    .getByTestId('verse-2:255')
    .getByText(/[\u0621-\u064a]/)
    .first()
    .click({ delay: 800 });
  await expect(page.getByText('2:255 is marked as last read')).toBeVisible();

  await page.goto('/');
  await page.getByText('Resume 2:255').click();

  await expectVerseAtTop(page, '2:255');
});

for (const [surah, ayah, arabicSize] of [
  [2, 255, 30],
  [2, 283, 44],
  [11, 41, 44],
  [26, 200, 24],
]) {
  test(`opening ${surah}:${ayah} at size ${arabicSize} lands on it and mounts at most 20 verses`, async ({ page }) => {
    const readerSettings = { ...readerSettingsRecord.defaultValue, arabicSize };
    await openPreview(page, `/reader?surah=${surah}&ayah=${ayah}`, { records: { readerSettings } });
    await expectVerseAtTop(page, `${surah}:${ayah}`);
    expect(await page.getByTestId(/^verse-/).count()).toBeLessThanOrEqual(20);
  });
}

test('the verse after the opened one follows without a gap', async ({ page }) => {
  const readerSettings = { ...readerSettingsRecord.defaultValue, arabicSize: 44 };
  await openPreview(page, '/reader?surah=11&ayah=41', { records: { readerSettings } });
  await expectVerseAtTop(page, '11:41');
  const openedBox = await page.getByTestId('verse-11:41').boundingBox();
  const nextBox = await page.getByTestId('verse-11:42').boundingBox();
  expect(nextBox.y).toBeCloseTo(openedBox.y + openedBox.height, -1);
});

test('the words of a verse run from right to left', async ({ page }) => {
  await openPreview(page, '/reader?surah=112');
  const words = page.getByTestId('verse-112:1').getByText(/[\u0621-\u064a]/);
  await expect(words).toHaveCount(4);
  const offsets = await words.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().x));
  expect(offsets).toEqual([...offsets].sort((first, second) => second - first));
});

test('go to verse lands on the typed verse', async ({ page }) => {
  await openPreview(page, '/reader?surah=2');
  await page.getByTestId('verse-2:1').waitFor();
  await page.getByRole('button', { name: 'Go to verse' }).click();
  await page.getByLabel('Verse number').fill('183');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expectVerseAtTop(page, '2:183');
});

test('changing the text size keeps the verse that was being read', async ({ page }) => {
  await openPreview(page, '/reader?surah=2&ayah=255');
  await expectVerseAtTop(page, '2:255');
  await page.getByRole('button', { name: 'Reading options' }).click();
  await page.getByRole('button', { name: 'Increase Text size' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Done' }).click();
  await expectVerseAtTop(page, '2:255');
});

test('the recited verse is kept in view', async ({ page }) => {
  await openPreview(page, '/reader?surah=2&ayah=255');
  await page.evaluate(() => (window.phone.audio.getDurationMs = undefined));
  await page.getByRole('button', { name: 'Play from 2:255' }).click();
  await page.waitForFunction(() => window.phone.audio.getPlayingPlayer());
  await page.evaluate(() => window.phone.audio.finishPlayback());
  await expectVerseAtTop(page, '2:256');
});
