import { tasbihRecord } from '@/services/tasbih/tasbih-records';
import { worshipDays } from '@/services/worship/worship-records';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';
import { PRAYERS } from '@/types/prayer';

const DONE = { isDone: true, position: null, tapCounts: [] };

function createDay(prayerCount: number, changes = {}) {
  return { ...worshipDays.defaultValue, prayers: PRAYERS.slice(0, prayerCount), ...changes };
}

defineScreenshots('worship on the first day', async ({ page, t, capture }) => {
  await openPreview(page, '/worship');
  await page.getByRole('switch').waitFor();
  await capture('worship-empty');
  await page.getByText(t('worship.practices.emptyBody')).scrollIntoViewIfNeeded();
  await capture('worship-first-practice');
  await page.getByRole('button', { name: t('worship.practices.add') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('worship-practice-dialog');
});

defineScreenshots('worship', async ({ page, t, capture }) => {
  const records = {
    practices: (['dhuha', 'quran'] as const).map((id) => ({
      id,
      title: t(`worship.practices.suggestions.${id}`),
      startDate: '2027-01-12',
    })),
    'worship-day/2027-01-09': createDay(0, { isExcused: true }),
    'worship-day/2027-01-10': createDay(0, { isExcused: true }),
    'worship-day/2027-01-11': createDay(4),
    'worship-day/2027-01-12': createDay(5, { morning: DONE, evening: DONE, practiceIds: ['dhuha', 'quran'] }),
    'worship-day/2027-01-13': createDay(5, { morning: DONE }),
    'worship-day/2027-01-14': createDay(5, { morning: DONE, practiceIds: ['dhuha', 'quran'] }),
    'worship-day/2027-01-15': createDay(2, { morning: DONE, practiceIds: ['dhuha'] }),
  };
  await openPreview(page, '/worship', { records });
  await page.getByRole('switch').waitFor();
  await capture('worship');
  await page.getByRole('radio').first().click();
  await capture('worship-excused');
  await page.getByRole('radio').last().click();
  const options = t('worship.practices.options', { title: t('worship.practices.suggestions.quran') });
  await page.getByRole('button', { name: options }).scrollIntoViewIfNeeded();
  await capture('worship-practices');
  await page.getByRole('button', { name: options }).click();
  await capture('worship-practice-menu');
});

defineScreenshots('tasbih', async ({ page, t, capture }) => {
  const { defaultValue } = tasbihRecord;
  const tasbih = {
    ...defaultValue,
    counts: { ...defaultValue.counts, tasbih: 65 },
    dayTotal: { date: '2027-01-15', count: 164 },
  };
  const records = {
    tasbih,
    'tasbih-day/2027-01-10': { count: 99, target: 33 },
    'tasbih-day/2027-01-11': { count: 300, target: 100 },
    'tasbih-day/2027-01-13': { count: 33, target: 33 },
    'tasbih-day/2027-01-14': { count: 198, target: 99 },
  };
  await openPreview(page, '/worship/tasbih', { records });
  await page.getByRole('radiogroup').waitFor();
  await capture('tasbih');
  await page.getByRole('button', { name: t('tasbih.history.title') }).click();
  await page.getByRole('list').waitFor();
  await capture('tasbih-history');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('tasbih.counter', { total: 65 }) }).click();
  await capture('tasbih-target');
  await page.getByRole('button', { name: /Subḥānallāh/ }).click();
  await capture('tasbih-phrases');
});

defineScreenshots('Al-Ma’tsurat', async ({ page, t, capture }) => {
  await openPreview(page, '/matsurat?period=morning');
  const contentsButton = page.getByRole('button', { name: t('matsurat.contents') });
  const counter = page.getByRole('button', { name: t('matsurat.counter').split(':')[0] });
  await counter.click();
  await capture('matsurat-verses');
  await contentsButton.click();
  await capture('matsurat-contents');
  await page.getByRole('dialog').getByRole('radio').nth(8).click();
  await counter.click();
  await capture('matsurat-dua');
  await contentsButton.click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  await counter.click();
  await capture('matsurat-finished');
});

defineScreenshots('hadith', async ({ page, t, capture }) => {
  await openPreview(page, '/worship/hadith');
  await page.getByText(t('hadith.daily')).waitFor();
  await capture('hadith');
  await page.getByText(t('hadith.collections.qudsi.description')).scrollIntoViewIfNeeded();
  await capture('hadith-collections');
  await page.getByRole('button', { name: t('hadith.collections.riyad.title') }).click();
  await page.getByRole('button', { name: /^97\./ }).waitFor();
  await capture('hadith-collection');
  await page.getByRole('button', { name: /^97\./ }).click();
  await capture('hadith-detail');
  await page.getByText(t('hadith.transliteration')).scrollIntoViewIfNeeded();
  await capture('hadith-detail-source');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('textbox').fill('zzzz');
  await page.getByText(t('hadith.noResults.title')).waitFor();
  await capture('hadith-no-results');
  await page.goto('/hadith/arbain/43');
  await page.getByText(t('hadith.notFound.title')).waitFor();
  await capture('hadith-missing');
});
