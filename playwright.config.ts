import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
// These differ from the ports of `npm run dev`, so that both can run at once.
const previewPort = process.env.PREVIEW_PORT ?? '8090';
const serverPort = process.env.PORT ?? '3090';

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return chromiumPath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // The default is one worker on a two-core machine, which leaves a core idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Dubai',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      // The report lists a test that passes only on a retry as flaky.
      retries: 2,
      // The preview animates through React, so a sliding sheet or screen can stall for several frames.
      // Playwright then takes a button for stable, and it moves between the press and the release.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
    },
  ],
  webServer: {
    command: 'npm run dev',
    env: { PREVIEW_PORT: previewPort, PORT: serverPort },
    url: `http://127.0.0.1:${previewPort}/dev/preview/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
