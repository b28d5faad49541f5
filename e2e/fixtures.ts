import { test as base, expect } from '@playwright/test';
import { listPrivacyViolations, recordTraffic } from './traffic';

/** Fails the test on an uncaught error in `context`, or on traffic that breaks the privacy rules. */
async function monitorContext(context, baseURL, runTest) {
  const errors = [];
  context.on('weberror', webError => errors.push(webError.error().stack));
  const traffic = recordTraffic(context, baseURL);
  await runTest(traffic);
  expect(errors).toEqual([]);
  expect(listPrivacyViolations(traffic)).toEqual([]);
}

export const test = base.extend({
  traffic: [
    ({ context, baseURL }, runTest) => monitorContext(context, baseURL, runTest),
    { auto: true },
  ],

  /** A second phone, with its own storage and sockets. */
  async otherPage({ browser, baseURL }, runTest) {
    const context = await browser.newContext();
    await monitorContext(context, baseURL, async () => runTest(await context.newPage()));
    await context.close();
  },
});

export { expect };
