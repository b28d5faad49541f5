import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

function selectSegment(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test.beforeEach(({ page }) => openApp(page));

test('sound signals', async ({ page }) => {
  await pressButton(page, 'Sound signals');
  await captureScreen(page, 'sound-list');
  await pressButton(page, /^Doubt signal/);
  await pressButton(page, /^Play$/);
  await captureScreen(page, 'sound-doubt');
  await pressButton(page, 'Back');
  await selectSegment(page, 'Fog');
  await pressButton(page, /^Not under command/);
  await captureScreen(page, 'sound-shared-pattern');
  await pressButton(page, 'Back');
  await pressButton(page, 'Play: Aground, under 100');
  await captureScreen(page, 'sound-list-fog');
  await pressButton(page, /^Aground, 100/);
  await pressButton(page, /^Play$/);
  await captureScreen(page, 'sound-aground');
});

test('playback failure', async ({ page }) => {
  await page.route('**/*.wav', route => route.abort());
  await pressButton(page, 'Sound signals');
  await selectSegment(page, 'Distress');
  await pressButton(page, 'Play: SOS');
  await captureScreen(page, 'sound-failure');
});

test('Morse trainer', async ({ page }) => {
  await openTab(page, 'Tools');
  await pressButton(page, 'Morse trainer');
  await pressButton(page, 'The code');
  await captureScreen(page, 'morse-empty');
  await page.getByRole('textbox').fill('Pilot at 0600!');
  await captureScreen(page, 'morse-encode');
  await selectSegment(page, 'Signal lamp');
  await selectSegment(page, 'Code to text');
  await page.getByRole('textbox').fill('-.. ..- -... .- ..');
  await captureScreen(page, 'morse-decode');
  await selectSegment(page, 'Receive');
  await captureScreen(page, 'morse-drill-setup');
  await pressButton(page, 'Start the drill');
  await captureScreen(page, 'morse-drill-round');
  await page.getByRole('textbox').fill('AB?');
  await pressButton(page, 'Check');
  await captureScreen(page, 'morse-drill-answer');
  await pressButton(page, 'End the drill');
  await captureScreen(page, 'morse-drill-result');
});
