import { createRadarProjection, SCOPE_SIZE } from '../src/components/radar/radarProjection';
import { getShownText, openApp, openTab, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';

/** The fake feed's CORAL BAY is anchored on a bearing of 200° at 4.2 NM. */
const ANCHORED_OFFSET_NM = { east: -1.44, north: -3.95 };

test('a tap on the scope opens that target, also in the right-to-left layout', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'GPS radar');
  await expect(getShownText(page, /6 NM · \d+ targets/)).toBeVisible();
  await updatePreferences(page, { language: 'ar' });

  const scope = page.getByRole('img', { name: /صورة الرادار/ }).locator('..');
  const scale = (await scope.boundingBox()).width / SCOPE_SIZE;
  const { x, y } = createRadarProjection(6).getPoint(ANCHORED_OFFSET_NM);
  await scope.click({ position: { x: x * scale, y: y * scale } });
  await expect(page.getByRole('heading', { name: /CORAL BAY/ })).toBeVisible();
});
