import { expect, test, type Locator, type Page } from '@playwright/test';

import { openPreview } from './support/preview';

test.use({ hasTouch: true });

/** Uses touch events, because a browser follows a mouse drag with a click. */
async function swipeLeft(page: Page, element: Locator) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width } = (await element.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let offset = 0; offset <= 240; offset += 20) {
    const touchPoints = [{ x: x + width - 10 - offset, y: y + 20 }];
    await session.send('Input.dispatchTouchEvent', { type: offset === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('swiping a practice deletes it, and undo restores it', async ({ page }) => {
  await openPreview(page, '/worship', {
    records: { practices: [{ id: '1', title: 'Witr', startDate: '2027-01-15' }] },
  });
  const practice = page.getByRole('checkbox', { name: 'Witr' });
  await swipeLeft(page, practice);
  await expect(practice).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(practice).not.toBeChecked();
});

test('a practice added to a long list scrolls into view', async ({ page }) => {
  const practices = ['A', 'B', 'C', 'D', 'E', 'F'].map((id) => ({ id, title: id, startDate: '2027-01-15' }));
  await openPreview(page, '/worship', { records: { practices } });
  await page.getByRole('button', { name: 'Add a practice' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tahajjud');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Tahajjud' })).toBeInViewport();
});

test('1,000 rapid taps are all shown, and a restart keeps them', async ({ page }) => {
  test.slow();
  await openPreview(page, '/worship/tasbih');
  await page.getByRole('button', { name: 'Count: 0' }).evaluate(async (counter: HTMLElement) => {
    for (let tapIndex = 0; tapIndex < 1000; tapIndex++) {
      counter.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await expect(page.getByRole('button', { name: 'Count: 1000' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Count: 1000' })).toBeVisible();
});
