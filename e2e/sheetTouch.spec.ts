// A browser takes a swipe on the sheet's content for its own scrolling, so only the handle is swiped.
import { openApp } from './app';
import { expect, test } from './fixtures';
import { openVessel } from './lights';

const SWIPE_STEP_COUNT = 12;

function getSheetHandle(page) {
  return page.getByRole('button', { name: /^(Expand|Collapse) the panel$/ });
}

async function swipeVertically(page, element, deltaY) {
  // A trial tap waits until `element` has stopped moving.
  await element.tap({ trial: true });
  const { x, y, width, height } = await element.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const offsetY = (deltaY * stepIndex) / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2, y: y + height / 2 + offsetY }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openVessel(page, 'Power-driven, 50 m or more');
});

test('a swipe on the handle raises a resting sheet', async ({ page }) => {
  await swipeVertically(page, getSheetHandle(page), -200);

  await expect(getSheetHandle(page)).toHaveAttribute('aria-expanded', 'true');
});

test('a swipe on the handle lowers a raised sheet', async ({ page }) => {
  await getSheetHandle(page).tap();
  await page.getByRole('button', { name: 'Collapse the panel' }).waitFor();

  await swipeVertically(page, getSheetHandle(page), 200);

  await expect(getSheetHandle(page)).toHaveAttribute('aria-expanded', 'false');
});
