import { openApp, openTab, pressButton } from './app';
import { expect } from './fixtures';

/** `shipReading` is set before the first fix, because a later jump would be taken for spoofing. */
export async function openPlanner(page, shipReading = {}) {
  await openApp(page);
  await page.evaluate(
    reading => window.preview.services.location.updateReading(reading),
    shipReading,
  );
  await openTab(page, 'Tools');
  await pressButton(page, 'Voyage planner');
}

export async function importRoute(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import a route file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Waits until the chart is drawn, and its screen's transition has ended. */
export async function waitForChart(page) {
  const chart = page.getByRole('img', { name: /^Map of the route/ });
  await page.locator('canvas').waitFor();
  await expect.poll(() => chart.boundingBox()).toMatchObject({ x: 0, y: 0 });
  await chart.hover();
}

export async function tapMap(page, position, expectedWaypointCount) {
  await page.getByRole('img', { name: /^Map of the route/ }).click({ position });
  await page
    .getByRole('img', { name: `Map of the route: ${expectedWaypointCount} waypoint` })
    .waitFor();
}

/** Returns the page coordinates of the middle of a route that the chart has fitted. */
export async function getChartCenter(page) {
  const box = await page.getByRole('img', { name: /^Map of the route/ }).boundingBox();
  const header = await page.getByRole('button', { name: 'Back' }).first().boundingBox();
  return { x: box.x + box.width / 2, y: (header.y + header.height + box.y + box.height) / 2 };
}

/** Leaves the button pressed. */
export async function dragOnChart(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 6 });
}
