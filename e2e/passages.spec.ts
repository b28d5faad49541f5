import { readFile } from 'node:fs/promises';
import { getShownText, pressButton } from './app';
import { expect, test } from './fixtures';
import { importRoute, openPlanner, tapMap } from './passages';
import { openPort } from './tides';

test('a passage made from a port and the map is saved, exported and imported', async ({ page }) => {
  await openPlanner(page);
  await pressButton(page, 'New passage');
  await pressButton(page, 'Pick a port');
  await openPort(page, 'Muscat');
  await pressButton(page, 'Tap the map');
  await tapMap(page, { x: 220, y: 200 }, 2);
  await tapMap(page, { x: 60, y: 150 }, 3);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save passage');
  await expect(getShownText(page, /^Wind [\d.]+ kn · waves [\d.]+ m$/)).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export GPX');
  const text = await readFile(await (await download).path(), 'utf8');
  await pressButton(page, 'Back');
  await importRoute(page, 'copy.gpx', text);

  await expect(getShownText(page, '23°37.7′N 058°33.9′E')).toBeVisible();
  await expect(getShownText(page, 'Waypoint 3')).toBeVisible();
});
