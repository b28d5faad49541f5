import { SIGNALS_ITEMS } from '../__tests__/support/signalsTest';
import { getShownText, openApp, pressButton } from './app';
import { expect, test } from './fixtures';
import { openSignalsHome, sendCode } from './signalsTest';

test('a group sent with held presses is marked, and reaches Stats', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await openSignalsHome(page, [SIGNALS_ITEMS.key]);
  await pressButton(page, 'Resume at');

  await sendCode(page, '.- -. .');
  for (const name of ['Check', 'See your score', 'Close', 'Back', 'Stats'])
    await pressButton(page, name);

  await expect(getShownText(page, '1 of 1 signals right')).toBeVisible();
});
