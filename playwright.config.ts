import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8090;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Without a GPU, Chromium draws the timeplane in software, which takes several cores per page.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `expo export --platform web && expo serve --port ${PORT}`,
    cwd: 'dev',
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    port: PORT,
    timeout: 600_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
    { name: 'bench', testDir: 'bench/browser', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
