import { openApp, openTab, pressButton } from './app';
import { expect } from './fixtures';

export async function openWindMap(page) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Wind map');
  await page.locator('canvas').waitFor();
  // The picker appears with the first fix, which moves the camera and resizes the sheet.
  await page.getByRole('button', { name: /Force \d/ }).waitFor();
  await expect(page.locator('canvas')).toBeInViewport({ ratio: 0.99 });
}

export async function openJammingMap(page) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'GNSS scan');
  await pressButton(page, 'Jamming map');
  await page.locator('canvas').waitFor();
}

/** Returns a function that sends a touch event with a finger at each `[x, y]` of `points`. */
export async function createTouchSender(page) {
  const session = await page.context().newCDPSession(page);
  return (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
}
