import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

defineScreenshots('verse search', async ({ page, t, capture }) => {
  const searchFor = async (query, expectedText) => {
    await page.getByRole('textbox', { name: t('search.fieldLabel') }).fill(query);
    await page.getByText(expectedText).first().waitFor();
  };

  await openPreview(page, '/assistant/search');
  await capture('search-suggestions');
  await searchFor(t('search.topics.patience'), '2:153');
  await capture('search-results');
  await searchFor('قبور', '22:7');
  await capture('search-arabic');
  await searchFor('maryam', t('search.openSurah'));
  await capture('search-surah');
  await searchFor(t('search.examples.sound.query'), '94:6');
  await capture('search-sound');
  await searchFor('1:8', t('search.noResults.title'));
  await capture('search-no-results');
});
