import { openApp, openTab, pressButton } from './app';

export async function openPlanner(page) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Voyage planner');
}

export async function importRoute(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import GPX, RTZ or CSV');
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function tapMap(page, position, expectedWaypointCount) {
  await page.getByRole('img', { name: /^Map of the route/ }).click({ position });
  await page
    .getByRole('img', { name: `Map of the route: ${expectedWaypointCount} waypoint` })
    .waitFor();
}
