import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startLoopbackSources } from '../__tests__/support/startLoopbackSources';
import { setServerUrl } from './app';
import { test as base } from './fixtures';

/** Directs the app in `page` to the production server. */
export async function connectPage(page, serverUrl) {
  await setServerUrl(page, serverUrl);
  // Phones need no CORS, so the production server has none.
  await page.route(`${serverUrl}/feeds/**`, async route => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'access-control-allow-origin': '*' };
    await route.fulfill({ response, headers });
  });
}

/** Runs `server/main.ts` with its real adapters, and with every source on loopback. */
export const test = base.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const { environment, stopSources } = await startLoopbackSources();
      const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
        env: { ...environment, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const [logLine] = await once(serverProcess.stdout, 'data');
      await runTests(/http:\/\/127\.0\.0\.1:\d+/.exec(logLine)[0]);
      serverProcess.kill();
      await once(serverProcess, 'exit');
      stopSources();
    },
    { scope: 'worker' },
  ],

  async page({ page, serverUrl }, runTest) {
    await connectPage(page, serverUrl);
    await runTest(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
