import type { Page } from '@playwright/test';

/** Presses the digits of `pin` on the topmost keypad. */
export async function typePin(page: Page, pin: string) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).last().click();
}
