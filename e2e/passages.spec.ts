import { readFile } from 'node:fs/promises';
import { zipSync } from 'fflate';
import { getShownText, pressButton } from './app';
import { expect, test } from './fixtures';
import {
  dragOnChart,
  getChartCenter,
  importRoute,
  openPlanner,
  tapMap,
  waitForChart,
} from './passages';
import { openPort } from './tides';

const SHIP_POSITION = { lat: 26.2, lon: 52.995 };

async function openRoute(page, ...rows) {
  await openPlanner(page, SHIP_POSITION);
  await importRoute(page, 'route.csv', ['Name,Lat,Lon', ...rows].join('\n'));
  await getShownText(page, /^Updated/).waitFor();
  await waitForChart(page);
}

function getDraftWaypoints(page) {
  return page.evaluate(
    () => Object.values(window.preview.store.getState().passageDrafts)[0].waypoints,
  );
}

test('a passage made from a port and the chart is exported as RTZ and imported as RTZP', async ({
  page,
}) => {
  await openPlanner(page);
  await pressButton(page, 'New passage');
  await pressButton(page, 'Pick a port');
  await openPort(page, 'Muscat');
  await waitForChart(page);
  await tapMap(page, { x: 220, y: 180 }, 2);
  await tapMap(page, { x: 60, y: 130 }, 3);
  await pressButton(page, 'Save passage');
  await expect(getShownText(page, /^Wind [\d.]+\skn · waves [\d.]+\sm$/)).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  await pressButton(page, 'RTZ');
  const bytes = await readFile(await (await download).path());
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await importRoute(page, 'copy.rtzp', zipSync({ 'copy.rtz': bytes }));

  await expect(getShownText(page, '23°38.7′N 058°34.7′E')).toBeVisible();
  await expect(getShownText(page, 'Waypoint 3')).toBeVisible();
});

test('dragging a waypoint changes the distance before the drop, and undo restores it', async ({
  page,
}) => {
  await openRoute(page, 'A,25.5,53', 'B,26,53', 'C,26.5,53');
  const originalDistance = page.getByLabel('Distance: 60.0 NM');
  await expect(originalDistance).toBeVisible();

  await dragOnChart(page, await getChartCenter(page), { x: -80, y: 0 });
  await expect(originalDistance).toBeHidden();
  await page.mouse.up();
  await expect.poll(async () => (await getDraftWaypoints(page))[1].lon).toBeLessThan(52.9);

  await pressButton(page, 'Undo');
  await expect(originalDistance).toBeVisible();
});

test('dragging the middle of a leg inserts a waypoint', async ({ page }) => {
  await openRoute(page, 'A,25.5,53', 'C,26.5,53');

  await dragOnChart(page, await getChartCenter(page), { x: -80, y: 0 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getDraftWaypoints(page)).map(({ name }) => name))
    .toEqual(['A', '', 'C']);
});

test('dragging the totals raises the sheet', async ({ page }) => {
  await openRoute(page, 'A,25.5,53', 'C,26.5,53');
  const { x, y, width, height } = await page.getByLabel('Distance: 60.0 NM').boundingBox();

  await page.mouse.move(x + width / 2, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 300, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Expand the panel' })).toBeHidden();
});

test('a slow tap on a bar of the strip chooses that departure', async ({ page }) => {
  await openRoute(page, 'A,25.5,53', 'C,26.5,53');
  const strip = page.getByRole('slider', { name: 'Departure' });
  const initialText = await strip.getAttribute('aria-valuetext');

  await strip.click({ delay: 700 });

  await expect(strip).not.toHaveAttribute('aria-valuetext', initialText);
});

test('a tap on a waypoint opens it', async ({ page }) => {
  await openRoute(page, 'A,25.5,53', 'B,26,53', 'C,26.5,53');
  const { x, y } = await getChartCenter(page);

  await page.mouse.click(x, y);

  await expect(page.getByLabel('Waypoint name')).toHaveValue('B');
});

test('a passage is followed offline', async ({ page }) => {
  await openRoute(page, 'A,25.5,53', 'B,26,53', 'C,26.5,53');
  await pressButton(page, 'Save passage');
  await page.evaluate(() => window.preview.services.network.setConnected(false));

  await pressButton(page, 'Follow passage');

  await expect(page.getByRole('heading', { name: 'C', exact: true })).toBeVisible();
  await expect(getShownText(page, '0.27 NM to port')).toBeVisible();
});
