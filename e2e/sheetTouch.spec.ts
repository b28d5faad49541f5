import { getShownText, openApp } from './app';
import { expect, test } from './fixtures';
import { openVessel } from './lights';

const SWIPE_STEP_COUNT = 12;
const SWIPE_TARGETS = {
  handle: getSheetHandle,
  content: page => getShownText(page, /Masthead light/i),
};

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

for (const [name, getTarget] of Object.entries(SWIPE_TARGETS)) {
  test(`a swipe on the ${name} raises a resting sheet`, async ({ page }) => {
    await swipeVertically(page, getTarget(page), -200);

    await expect(getSheetHandle(page)).toHaveAttribute('aria-expanded', 'true');
  });

  test(`a swipe on the ${name} lowers a raised sheet`, async ({ page }) => {
    await getSheetHandle(page).tap();
    await page.getByRole('button', { name: 'Collapse the panel' }).waitFor();

    await swipeVertically(page, getTarget(page), 200);

    await expect(getSheetHandle(page)).toHaveAttribute('aria-expanded', 'false');
  });
}
