import { getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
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

test('radar', async ({ page }) => {
  await openTool(page, 'GPS radar');
  await page.evaluate(() => window.preview.services.location.emitFix({ sogKn: 12.4, cogDeg: 192 }));
  await captureAtText(page, /\d+ targets/, 'radar');
  await page.getByRole('radio', { name: 'Course up' }).click();
  await page.getByRole('radio', { name: 'Relative' }).click();
  await pressButton(page, 'Longer range');
  await pressButton(page, 'Close approach');
  await captureScreen(page, 'radar-target');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await captureAtText(page, 'Targets by risk', 'radar-list', 'start');
  await captureAtText(page, 'Accuracy', 'radar-course-up');
  await pressButton(page, 'Radar settings');
  await captureScreen(page, 'radar-settings');
});

test('radar failures', async ({ page }) => {
  await openTool(page, 'GPS radar');
  await getShownText(page, /\d+ targets/).waitFor();
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await captureAtText(page, 'Needs connection', 'radar-offline');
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
  await setReceiverMode(page, 'unsupported');
  await captureAtText(page, 'Predicted, not received', 'satellites-predicted');
  await pressButton(page, 'Galileo');
  await captureAtText(page, 'Constellations', 'satellites-list', 'start');
});
