import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, SERVER_URL } from './test/e2e/support/addresses';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim()
  );
}

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-ID',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npm --prefix server run dev',
      env: { PORT: String(SERVER_PORT) },
      url: `${SERVER_URL}/health`,
      timeout: 120_000,
    },
    {
      name: 'preview',
      command: `npm run export:preview && serve dev/dist --config ../serve.json --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
