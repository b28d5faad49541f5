import { seedSignalsTest } from '../__tests__/support/signalsTest';
import { dispatchAction, openTab, pressButton } from './app';

/** Three units at three words a minute: a dash, or the gap between characters. */
const DASH_MS = 1200;

export async function openSignalsHome(page, items) {
  await dispatchAction(page, seedSignalsTest(items));
  await openTab(page, 'Quiz');
  await pressButton(page, 'Signals test');
}

export async function sendCode(page, code) {
  await page.getByRole('button', { name: 'Morse key' }).hover();
  for (const element of code) {
    if (element !== ' ') await page.mouse.down();
    if (element !== '.') await page.waitForTimeout(DASH_MS);
    if (element !== ' ') await page.mouse.up();
  }
}
