import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { difference } from 'es-toolkit';

import { getTranslator, type Translator } from '@/services/localization/translator';

import { listTextDefects } from './text-defects';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const VARIANTS = [
  { name: 'en', language: 'en', viewport: { width: 390, height: 844 }, fontScale: 1, colorSchemes: ['dark', 'light'] },
  { name: 'id-small', language: 'id', viewport: SMALL_VIEWPORT, fontScale: 1, colorSchemes: ['dark', 'light'] },
  { name: 'id-large-font', language: 'id', viewport: SMALL_VIEWPORT, fontScale: 2, colorSchemes: ['light'] },
] as const;

/** Rules about web documents and keyboards, which have no counterpart on the phone. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'document-title', 'html-has-lang', 'aria-hidden-focus'];

const SURFACE_COLORS = { dark: 'rgb(16, 19, 28)', light: 'rgb(255, 251, 254)' };
const HIDE_FOCUS_RING = '* { outline: none !important }';

interface ScreenshotFixtures {
  page: Page;
  t: Translator;
  /** Writes screenshots/<variant>/<name>-<colour scheme>.png, and fails on clipped text or a WCAG A or AA violation. */
  capture(name: string): Promise<void>;
}

/** react-native-web can miss a change of the colour scheme during a render, so the change is repeated until it shows. */
async function switchColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.waitForTimeout(100);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', SURFACE_COLORS[colorScheme], { timeout: 1500 });
  }).toPass({ timeout: 20_000 });
}

/** Waits for loading to end, though not for long, because some captured states show the indicator. */
async function waitUntilSettled(page: Page) {
  const indicators = page.getByRole('progressbar', { name: /^(Loading|Memuat)$/ });
  for (let pollCount = 0; pollCount < 10 && (await indicators.count()) > 0; pollCount++) await page.waitForTimeout(200);
  await page.waitForTimeout(400);
}

async function listViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    runOnly: ['wcag2a', 'wcag2aa'],
    rules: Object.fromEntries(WEB_ONLY_RULES.map((rule) => [rule, { enabled: false }])),
  });
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Declares a test that runs in English at 390×844, and in Indonesian at 360×640 with a 100% and a 200% font. */
export function defineScreenshots(title: string, runSteps: (fixtures: ScreenshotFixtures) => Promise<void>) {
  for (const variant of VARIANTS) {
    test.describe(variant.name, () => {
      test.use({ viewport: variant.viewport, locale: `${variant.language}-ID` });
      test(title, async ({ page }) => {
        test.slow();
        await page.addInitScript((fontScale) => sessionStorage.setItem('fontScale', `${fontScale}`), variant.fontScale);
        const reportedDefects: string[] = [];
        const capture = async (name: string) => {
          for (const colorScheme of variant.colorSchemes) {
            if (variant.colorSchemes.length > 1) await switchColorScheme(page, colorScheme);
            await waitUntilSettled(page);
            await page.screenshot({
              path: `screenshots/${variant.name}/${name}-${colorScheme}.png`,
              style: HIDE_FOCUS_RING,
            });
            if (variant.name === 'en') expect.soft(await listViolations(page), `${name}-${colorScheme}`).toEqual([]);
          }
          // A screen stays in the page under a dialog or another tab, so a defect is reported by its first capture only.
          const newDefects = difference(await page.evaluate(listTextDefects), reportedDefects);
          reportedDefects.push(...newDefects);
          expect.soft(newDefects, name).toEqual([]);
        };
        await runSteps({ page, t: getTranslator(variant.language), capture });
      });
    });
  }
}
