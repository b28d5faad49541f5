import { getShownText, pressButton, updatePreferences } from './app';
import { installRenderCounter } from './countRenders';
import { expect, test } from './fixtures';
import { chooseTurn, skipToDebrief, startScenario } from './simulator';

const RUN_TIMEOUT_MS = 240_000;

test('a head-on encounter runs from its briefing to a passed debrief', async ({ page }) => {
  test.slow();
  await startScenario(page, /^Head-on/, 'Closing at over 40 knots');
  await pressButton(page, 'Take bearing');
  await chooseTurn(page, 'starboard', 40);
  await pressButton(page, /^Alter to/);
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
  await pressButton(page, /^Alter to/);
  await skipToDebrief(page);
  await expect(getShownText(page, /^Not passed$/)).toBeVisible();

  await page.getByRole('link', { name: 'Rule 15' }).first().click();

  await expect(page.getByRole('heading', { name: 'Crossing situation' })).toBeVisible();
});

test('dragging the view to the right looks to port, also in Arabic', async ({ page }) => {
  await startScenario(page, /^Several ships/, 'One on each bow');
  await page
    .getByRole('button', { name: 'Take the watch', includeHidden: true })
    .waitFor({ state: 'detached' });
  await updatePreferences(page, { language: 'ar' });
  const view = page.getByRole('img', { name: 'المشهد من غرفة القيادة' });
  await view.hover();
  const { x, y, width, height } = await view.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await updatePreferences(page, { language: 'en' });

  // This takes the ship that is nearest to the middle of the view. The other bears 000°.
  await pressButton(page, 'Take bearing');
  await expect(getShownText(page, '289.9°')).toBeVisible();
});

test('dragging the helm draws the trial before the order is given', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'Red to starboard');
  const helm = page.getByRole('slider', { name: 'Alteration of course' });
  await helm.hover();
  const { x, y, width, height } = await helm.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(helm).toHaveAttribute('aria-valuetext', '90° to starboard');
  await expect(page.getByTestId('trial-vector')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Alter to 165°' })).toBeVisible();
});

test('dragging the debrief’s timeline moves the ships back to their start', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'Red to starboard');
  await skipToDebrief(page);
  await page
    .getByRole('button', { name: 'Whistle', includeHidden: true })
    .waitFor({ state: 'detached' });
  const timeline = page.getByRole('slider');
  await timeline.hover();
  const { x, y, height } = await timeline.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(timeline).toHaveAttribute('aria-valuetext', '0:00');
  await expect(getShownText(page, /^5\.50.NM$/)).toBeVisible();
});

test('a tick of the clock renders only the readings that change', async ({ page }) => {
  const SIMULATED_TICK_S = 2.5;
  await installRenderCounter(page);
  await startScenario(page, /^Crossing/, 'Red to starboard');
  await pressButton(page, /^Run$/);
  // A slow machine samples later, so each sample has its own time.
  const waitForSample = async minTimeS => {
    const handle = await page.waitForFunction(limitS => {
      const [minutes, seconds] = document.querySelector('[role=timer]').textContent.split(':');
      const timeS = 60 * Number(minutes) + Number(seconds);
      return timeS >= limitS && { timeS, renderCount: window.renderCount };
    }, minTimeS);
    return handle.jsonValue();
  };

  const first = await waitForSample(20);
  const last = await waitForSample(first.timeS + 60);
  const tickCount = (last.timeS - first.timeS) / SIMULATED_TICK_S;
  const rendersPerTick = (last.renderCount - first.renderCount) / tickCount;

  // The time, the range and the TCPA change, and each is four components deep.
  expect(rendersPerTick).toBeGreaterThan(0);
  expect(rendersPerTick).toBeLessThan(16);
});
