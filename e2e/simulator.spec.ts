import { getShownText, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';
import { chooseTurn, skipToDebrief, startScenario } from './simulator';

const RUN_TIMEOUT_MS = 60_000;

test('a head-on encounter runs from its briefing to a passed debrief', async ({ page }) => {
  test.slow();
  await startScenario(page, /^Head-on/, 'Closing at over 40 knots');
  await pressButton(page, 'Take bearing');
  await chooseTurn(page, 'starboard', 40);
  await pressButton(page, 'Alter 40° to starboard');
  await pressButton(page, 'Whistle');
  await pressButton(page, /^1 short blast$/);
  for (let pressIndex = 0; pressIndex < 3; pressIndex++) await pressButton(page, 'Clock speed');
  await pressButton(page, /^Run$/);

  await expect(getShownText(page, /^Passed$/)).toBeVisible({ timeout: RUN_TIMEOUT_MS });
  await expect(getShownText(page, 'Both had to alter to starboard')).toBeVisible();
});

test('a turn across her bow fails, and the fault opens Rule 15', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'Red to starboard');
  await chooseTurn(page, 'port', 30);
  await pressButton(page, 'Alter 30° to port');
  await skipToDebrief(page);
  await expect(getShownText(page, /^Not passed$/)).toBeVisible();

  await pressButton(page, 'You steered to cross ahead');

  await expect(getShownText(page, /^Crossing situation$/i)).toBeVisible();
});

test('dragging the view to the left looks to starboard, also in Arabic', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'A ship on the starboard bow');
  await page
    .getByRole('button', { name: 'Take the watch', includeHidden: true })
    .waitFor({ state: 'detached' });
  await updatePreferences(page, { language: 'ar' });
  const view = page.getByRole('img', { name: 'المشهد من غرفة القيادة' });
  await view.hover();
  const { x, y, height } = await view.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(view.getByText(/^0[45]\d\.\d°$/)).toBeVisible();
});
