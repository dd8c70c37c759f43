import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';

defineScreenshots('unknown link', async ({ page, capture }) => {
  await openPreview(page, '/unknown');
  await capture('not-found');
});
