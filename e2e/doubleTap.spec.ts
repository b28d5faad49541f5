import { dragAnchor, openAnchorWatch } from './anchor';
import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { importRoute, openPlanner } from './passages';

const TAP_INTERVAL_MS = 160;
/** Lets a wrongly pressed control show its effect before the test asserts its absence. */
const TRANSITION_MS = 600;
const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 360, height: 740 },
];

/** Clicks twice at one point. The events' timestamps are explicit, whatever the machine's load. */
async function doubleTap(page, locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const tapIndex of [0, 1]) {
    const timestamp = (startMs + tapIndex * TAP_INTERVAL_MS) / 1000;
    for (const type of ['mousePressed', 'mouseReleased']) {
      const event = { type, ...point, timestamp, button: 'left', clickCount: tapIndex + 1 };
      await session.send('Input.dispatchMouseEvent', event);
    }
    await page.waitForTimeout(tapIndex === 0 ? TAP_INTERVAL_MS : TRANSITION_MS);
  }
}

function doubleTapButton(page, name) {
  return doubleTap(page, page.getByRole('button', { name }).first());
}

async function openSavedRoute(page) {
  const rows = Array.from({ length: 20 }, (_, index) => `W${index + 1},26,${53 + index / 10}`);
  await openPlanner(page);
  await importRoute(page, 'route.csv', ['Name,Lat,Lon', ...rows].join('\n'));
  await pressButton(page, 'Save passage');
  await pressButton(page, 'Expand');
}

async function doubleTapBin(page, scrollAlignment) {
  const bin = page.getByRole('button', { name: 'Delete W3' });
  await bin.evaluate((element, block) => element.scrollIntoView({ block }), scrollAlignment);
  await doubleTap(page, bin);
}

function countWaypoints(page, sliceName) {
  return page.evaluate(
    name => Object.values(window.preview.store.getState()[name])[0]?.waypoints.length,
    sliceName,
  );
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}x${viewport.height}, a double tap`, () => {
    test.use({ viewport });

    test('on "Reset progress" leaves its dialog open', async ({ page }) => {
      await openApp(page);
      await openTab(page, 'Settings');
      await doubleTapButton(page, 'Reset progress');
      await expect(page.getByText('Reset all progress?')).toBeVisible();
    });

    test('on the lowest bin does not overwrite the saved passage', async ({ page }) => {
      await openSavedRoute(page);
      await doubleTapBin(page, 'end');
      expect(await countWaypoints(page, 'passages')).toBe(20);
    });
  });
}

test('a double tap on a higher bin deletes one waypoint', async ({ page }) => {
  await openSavedRoute(page);
  await doubleTapBin(page, 'start');
  expect(await countWaypoints(page, 'passageDrafts')).toBe(19);
});

test('a double tap on "Start studying" opens Study', async ({ page }) => {
  await page.goto('/app');
  await doubleTapButton(page, 'Start studying');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Study');
});

test('a double tap on "Hand in the exam" shows the result', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, 'Mock exam');
  await pressButton(page, 'Start exam');
  await pressButton(page, 'Answer sheet');
  await doubleTapButton(page, 'Hand in the exam');
  await expect(getShownText(page, /0 of 50/)).toBeVisible();
});

test('a double tap on "Arm watch" does not offer to disarm', async ({ page }) => {
  await openAnchorWatch(page);
  await expect(page.getByRole('button', { name: 'Arm watch' })).toBeEnabled();
  await doubleTapButton(page, 'Arm watch');
  await expect(page.getByRole('button', { name: /disarm/i })).toHaveAccessibleName(
    'Hold to disarm',
  );
});

test('a double tap on "Silence alarm" does not change the tab', async ({ page }) => {
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await dragAnchor(page);
  await doubleTapButton(page, 'Silence alarm');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings');
});

test('a double tap on a passage adds no waypoint to its chart', async ({ page }) => {
  await openSavedRoute(page);
  await pressButton(page, 'Back');
  await doubleTapButton(page, '20 waypoints');
  expect(await countWaypoints(page, 'passageDrafts')).toBeUndefined();
});

test('a stepper counts both taps of a double tap', async ({ page }) => {
  await openAnchorWatch(page);
  await doubleTapButton(page, 'Larger radius');
  await expect(getShownText(page, '70 m')).toBeVisible();
});
