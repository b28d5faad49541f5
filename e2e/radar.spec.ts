import { encodePositionReport } from '../dev/nmea/encodeSentences';
import { createRange } from '../src/domain/arrays';
import { computeDestination } from '../src/domain/geodesy/greatCircle';
import {
  createCenteredView,
  createViewProjection,
} from '../src/screens/tools/Radar/scope/scopeView';
import { HEADER_HEIGHT, RADIUS } from '../src/styles/metrics';
import { updatePreferences } from './app';
import { installRenderCounter } from './countRenders';
import { expect, test } from './fixtures';
import { openRadar } from './frame';
import { getScope, openRadarAboard } from './radar';

/** The fake feed's CORAL BAY is anchored on a bearing of 200° at 4.2 NM. */
const ANCHORED_OFFSET_NM = { east: -1.44, north: -3.95 };
const OWN_POSITION = { lat: 25.35, lon: 55.1 };
const MAX_RENDERS_PER_UPDATE = 400;

/** The other vessels move with the time of day, and one of them or its callout could take the tap. */
function serveOnlyAnchoredVessel(page) {
  return page.route('**/vessels', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.payload.vessels = json.payload.vessels.filter(vessel => vessel.name === 'CORAL BAY');
    await route.fulfill({ response, json });
  });
}

test('a tap on the scope opens that target, also in the right-to-left layout', async ({ page }) => {
  await serveOnlyAnchoredVessel(page);
  await openRadar(page);
  await expect(getScope(page, /6 NM · 1 target/)).toBeVisible();
  await updatePreferences(page, { language: 'ar' });

  const scope = getScope(page, /صورة الرادار/);
  const insets = { top: HEADER_HEIGHT, bottom: RADIUS.lg, left: 0, right: 0 };
  const view = createCenteredView({ ...(await scope.boundingBox()), insets }, 6, 0);
  await scope.click({ position: createViewProjection(view).getPoint(ANCHORED_OFFSET_NM) });
  await expect(page.getByRole('heading', { name: /CORAL BAY/ })).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('two fingers that move apart shorten the range', async ({ page }) => {
  await openRadar(page);
  await expect(getScope(page, /6 NM · \d+ targets/)).toBeVisible();
  const session = await page.context().newCDPSession(page);

  for (const offset of createRange(9).map(index => 40 + index * 10)) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - offset, 195 + offset].map(x => ({ x, y: 350 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getScope(page, /· (3|1\.5) NM/)).toBeVisible();
});

async function sendDenseTraffic(page) {
  const lines = createRange(500).map(index =>
    encodePositionReport({
      ...computeDestination(OWN_POSITION, index * 137.5, 900 + index * 20),
      mmsi: String(470_000_000 + index),
      sogKn: index % 21,
      cogDeg: (index * 53) % 360,
    }),
  );
  await page.evaluate(text => window.preview.services.gateway.sendText(text), lines.join(''));
  await expect(getScope(page, /5\d\d targets/)).toBeVisible();
}

test('focusing the last target of a resting sheet mounts the next ones', async ({ page }) => {
  await openRadarAboard(page);
  await sendDenseTraffic(page);
  const rows = page.getByTestId('radar-list').getByRole('button');
  const restingRowCount = await rows.count();

  // An update can reorder the rows and unmount the focused one.
  await expect(async () => {
    await rows.last().focus();
    expect(await rows.count()).toBeGreaterThan(restingRowCount);
  }).toPass();
});

test('a changed search returns the list to its top', async ({ page }) => {
  await openRadarAboard(page);
  await sendDenseTraffic(page);
  await page.getByRole('button', { name: 'Search targets' }).click();
  await page.getByRole('searchbox').fill('4700');
  const list = page.getByTestId('radar-list');
  await expect(async () => {
    await list.evaluate(node => (node.scrollTop = 400));
    expect(await list.evaluate(node => node.scrollTop)).toBeGreaterThan(0);
  }).toPass();

  await page.getByRole('searchbox').fill('4700001');

  await expect.poll(() => list.evaluate(node => node.scrollTop)).toBe(0);
});

test('an update of 500 targets renders few components', async ({ page }) => {
  await installRenderCounter(page);
  await page.clock.install();
  await openRadarAboard(page);
  await sendDenseTraffic(page);
  // The margin exceeds any delay between the two calls, and is below the gateway's idle timeout.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  await page.clock.runFor(2000);

  const updateCount = 10;
  await page.evaluate(() => (window.renderCount = 0));
  for (let index = 0; index < updateCount; index++) await page.clock.runFor(1000);

  const renderCount = await page.evaluate(() => window.renderCount);
  expect(renderCount / updateCount).toBeLessThan(MAX_RENDERS_PER_UPDATE);
});
