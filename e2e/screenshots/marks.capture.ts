import { openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate(node => node.scrollIntoView());
}

test.beforeEach(({ page }) => openApp(page));

test('buoys', async ({ page }) => {
  await pressButton(page, 'IALA A and B');
  await captureScreen(page, 'buoys-list');
  await page.getByRole('radio', { name: 'IALA B' }).click();
  await pressButton(page, 'Preferred channel to port');
  await captureScreen(page, 'buoys-day');
  await scrollToHeading(page, 'Which side to pass');
  await captureScreen(page, 'buoys-plan');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Night' }).click();
  await pressButton(page, 'South cardinal');
  await captureScreen(page, 'buoys-night');
});

test('buoy lights under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await pressButton(page, 'IALA A and B');
  await page.getByRole('radio', { name: 'Night' }).click();
  await captureScreen(page, 'buoys-reduced-motion');
});

test('flags', async ({ page }) => {
  await pressButton(page, 'Meanings and phonetics');
  await captureScreen(page, 'flags-list');
  await pressButton(page, 'Flag G');
  await captureScreen(page, 'flags-detail');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Two flags' }).click();
  await captureScreen(page, 'flags-signals');
  await pressButton(page, 'Signal NC');
  await captureScreen(page, 'flags-signal-detail');
});

test('typed hoist', async ({ page }) => {
  await pressButton(page, 'Meanings and phonetics');
  await page.getByRole('radio', { name: 'Spell a word' }).click();
  await captureScreen(page, 'flags-hoist-empty');
  await page.getByRole('textbox').fill('Anna 1.1?');
  await captureScreen(page, 'flags-hoist');
});

test('distress signals', async ({ page }) => {
  await pressButton(page, 'Annex IV, illustrated');
  await captureScreen(page, 'distress-list');
  await scrollToHeading(page, 'Further aids');
  await captureScreen(page, 'distress-aids');
  await pressButton(page, 'DSC distress alert');
  await captureScreen(page, 'distress-detail');
});
