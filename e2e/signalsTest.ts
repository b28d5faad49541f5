import { seedSignalsTest } from '../__tests__/support/signalsTest';
import { MINUTE_MS } from '../src/domain/time';
import { dispatchAction, openTab, pressButton } from './app';

/** Three units at three words a minute: a dash, or the gap between characters. */
const DASH_MS = 1200;

export async function openSignalsHome(page, items) {
  await dispatchAction(page, seedSignalsTest(items));
  await openTab(page, 'Quiz');
  await pressButton(page, 'Signals test');
}

/** Needs `page.clock`, which it pauses so that no press or gap depends on the machine's speed. */
export async function sendCode(page, code) {
  await page.getByRole('button', { name: 'Morse key' }).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10 * MINUTE_MS);
  for (const element of code) {
    if (element !== ' ') await page.mouse.down();
    if (element !== '.') await page.clock.runFor(DASH_MS);
    if (element !== ' ') await page.mouse.up();
  }
  await page.clock.resume();
}
