import { getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { getScope, openRadarAboard } from '../radar';
import { setGatewayMode } from '../shipData';
import { captureScreen } from './captureScreen';

async function openTool(page, name) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, name);
}

async function captureAtText(page, text, name, block = 'end') {
  await getShownText(page, text).evaluate((node, options) => node.scrollIntoView(options), {
    block,
  });
  await captureScreen(page, name);
}

function setReceiverMode(page, mode) {
  return page.evaluate(value => window.preview.services.satellites.setMode(value), mode);
}

async function openRadarUnderWay(page) {
  await openTool(page, 'GPS radar');
  await page.evaluate(() => window.preview.services.location.emitFix({ sogKn: 12.4, cogDeg: 192 }));
  await getScope(page, /\d+ targets?/).waitFor();
}

async function selectRange(page, rangeNm) {
  await pressButton(page, 'Range scale');
  await page.getByRole('radio', { name: String(rangeNm), exact: true }).click();
}

async function openTarget(page, name) {
  await pressButton(page, 'Search targets');
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, name);
}

test('radar scope', async ({ page }) => {
  await openRadarUnderWay(page);
  await captureScreen(page, 'radar');
  await selectRange(page, 12);
  await page.getByRole('switch', { name: 'Course up' }).click();
  await captureScreen(page, 'radar-course-up');
  await page.getByRole('button', { expanded: false }).click();
  await captureAtText(page, 'Targets are AIS reports', 'radar-list');
  await pressButton(page, 'Radar settings');
  await captureScreen(page, 'radar-settings');
});

test('radar target', async ({ page }) => {
  await openRadarUnderWay(page);
  await pressButton(page, 'Close approach');
  await captureScreen(page, 'radar-target');
  await pressButton(page, 'Close target');
  await openTarget(page, 'SAQR 7');
  await page.getByRole('button', { expanded: false }).click();
  await captureScreen(page, 'radar-particulars');
});

test('radar distress', async ({ page }) => {
  await openRadarAboard(page);
  await setGatewayMode(page, 'SART active');
  await page.getByRole('button', { name: 'Acknowledge and silence' }).waitFor();
  await captureScreen(page, 'radar-distress');
  await pressButton(page, 'Acknowledge and silence');
  await pressButton(page, 'AIS-SART');
  await captureScreen(page, 'radar-beacon');
});

test('radar failures', async ({ page }) => {
  await openRadarUnderWay(page);
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await captureAtText(page, 'No live target data', 'radar-offline');
  await page.evaluate(() => {
    window.preview.services.network.setConnected(true);
    window.preview.services.location.emitFix({ lat: 22, lon: 62 });
  });
  await captureAtText(page, 'No AIS coverage here', 'radar-unreliable');
  await page.evaluate(() => window.preview.services.location.setPermission('blocked'));
  await captureAtText(page, 'Enter a position', 'radar-blocked');
});

test('satellites', async ({ page }) => {
  await openTool(page, 'GNSS scan');
  await captureAtText(page, 'Heard, not used', 'satellites');
  await captureAtText(page, 'Above 35 is strong', 'satellites-signals');
  await setReceiverMode(page, 'starting');
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await page.getByRole('radio', { name: 'Predicted' }).click();
  await captureAtText(page, 'Needs connection', 'satellites-offline');
  await page.getByRole('radio', { name: 'Received' }).click();
  await captureAtText(page, 'Listening for satellites', 'satellites-listening');
  await page.evaluate(() => window.preview.services.network.setConnected(true));
  await pressButton(page, 'Back');
  await setReceiverMode(page, 'unsupported');
  await pressButton(page, 'GNSS scan');
  await captureAtText(page, 'Predicted, not received', 'satellites-predicted');
  await pressButton(page, 'Galileo');
  await captureAtText(page, 'Constellations', 'satellites-list', 'start');
});
