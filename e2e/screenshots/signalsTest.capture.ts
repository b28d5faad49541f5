import { SIGNALS_ITEMS } from '../../__tests__/support/signalsTest';
import { getFlag } from '../../src/catalog/flags';
import { getShownText, openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { openSignalsHome, sendCode } from '../signalsTest';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
});

test('signals test', async ({ page }) => {
  test.slow();
  const checkButton = page.getByRole('button', { name: 'Check', exact: true });
  await openSignalsHome(page, Object.values(SIGNALS_ITEMS));
  await captureScreen(page, 'signals-home');
  await pressButton(page, 'Resume at');
  await captureScreen(page, 'signals-lamp-open');
  await page.getByRole('textbox').fill('K7R?A');
  await checkButton.click();
  await captureScreen(page, 'signals-lamp');
  await pressButton(page, 'Next question');
  await sendCode(page, '.- -. . ');
  await captureScreen(page, 'signals-key');
  await checkButton.click();
  await pressButton(page, 'Next question');
  await page.getByRole('textbox').fill('1100');
  await captureScreen(page, 'signals-decode');
  await checkButton.click();
  await pressButton(page, 'Next question');
  for (const flagId of ['letter-a', 'letter-b', 'substitute-2'])
    await pressButton(page, getFlag(flagId).appearanceEn);
  await captureScreen(page, 'signals-encode');
  await pressButton(page, getFlag('substitute-1').appearanceEn);
  await checkButton.click();
  await captureScreen(page, 'signals-encode-verdict');
  await pressButton(page, 'Next question');
  await getShownText(page, 'My vessel is adrift.').click();
  await pressButton(page, 'Next question');
  await captureScreen(page, 'signals-life-saving');
  await getShownText(page, 'This is the best place to land.').click();
  await pressButton(page, 'See your score');
  await captureScreen(page, 'signals-result');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await getShownText(page, 'Lamp, key and flags').evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'signals-tile');
});

test('life-saving signals', async ({ page }) => {
  await pressButton(page, 'Life-saving signals');
  await captureScreen(page, 'life-saving-list');
  await pressButton(page, 'A white light moved up and down');
  await captureScreen(page, 'life-saving-sheet');
});
