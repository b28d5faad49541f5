import { getShownText, openApp, updatePreferences } from './app';
import { expect, test } from './fixtures';
import { openVessel } from './lights';

/** Drags from the centre of `diagram`. */
async function dragBy(page, diagram, deltaX, deltaY) {
  await diagram.hover();
  const { x, y, width, height } = await diagram.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openVessel(page, 'Power-driven, 50 m or more');
});

test('dragging the scene to the left turns her port side towards you', async ({ page }) => {
  await dragBy(page, page.getByRole('img', { name: /^You see/ }), -160, 0);

  await expect(getShownText(page, 'You are on her port bow')).toBeVisible();
  await expect(page.getByLabel('Port sidelight, in sight')).toBeVisible();
});

test('dragging the sector view to the right gives 090°, also in Arabic', async ({ page }) => {
  await updatePreferences(page, { language: 'ar' });

  await dragBy(page, page.getByRole('img', { name: 'قطاعات أضوائها' }), 100, 0);

  await expect(getShownText(page, '090°')).toBeVisible();
});

test('the middle of the slider is astern', async ({ page }) => {
  await page.getByLabel('Your bearing from her bow').click();

  await expect(getShownText(page, 'You are astern of her')).toBeVisible();
  await expect(page.getByLabel('Sternlight, in sight')).toBeInViewport();
});
