import { test as base, expect } from '@playwright/test';
import { listPrivacyViolations, recordTraffic } from './traffic';

/**
 * Runs in the page. Playwright clicks faster than a person, and the app ignores a click that closely
 * follows another at the same point. This adds a second to the event clock before each click, except
 * the second of a double click.
 */
function separateClickTimestamps() {
  const CLICK_INTERVAL_MS = 1000;
  let offsetMs = 0;
  function shiftTimestamp(event) {
    if (event.type === 'mousedown' && event.detail <= 1) offsetMs += CLICK_INTERVAL_MS;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
  }
  for (const type of ['mousedown', 'mousemove', 'mouseup', 'click']) {
    window.addEventListener(type, shiftTimestamp, { capture: true });
  }
}

/**
 * Runs in the page. A closed modal returns the focus to its opener, which a browser would scroll into
 * view, possibly during the next click.
 */
function preventScrollOnFocus() {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function () {
    focus.call(this, { preventScroll: true });
  };
}

async function addInitScripts(context) {
  await context.addInitScript(separateClickTimestamps);
  await context.addInitScript(preventScrollOnFocus);
}

/** Chromium only logs a malformed SVG attribute, such as NaN in path data. Android throws on it. */
const INVALID_SVG_PATTERN = /^Error: <\w+> attribute (d|points|transform):/;

/** Fails the test on an uncaught error, invalid SVG, or traffic that breaks the privacy rules. */
async function monitorContext(context, baseURL, runTest) {
  const errors = [];
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (INVALID_SVG_PATTERN.test(message.text())) errors.push(message.text());
  });
  const traffic = recordTraffic(context, baseURL);
  await runTest(traffic);
  expect(errors).toEqual([]);
  expect(listPrivacyViolations(traffic)).toEqual([]);
}

export const test = base.extend({
  async context({ context }, runTest) {
    await addInitScripts(context);
    await runTest(context);
  },

  traffic: [
    ({ context, baseURL }, runTest) => monitorContext(context, baseURL, runTest),
    { auto: true },
  ],

  /** A second phone, with its own storage and sockets. */
  async otherPage({ browser, baseURL }, runTest) {
    const context = await browser.newContext();
    await addInitScripts(context);
    await monitorContext(context, baseURL, async () => runTest(await context.newPage()));
    await context.close();
  },
});

export { expect };
