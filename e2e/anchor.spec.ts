import { dragAnchor, openAnchorWatch } from './anchor';
import { getShownText, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

/** Exposes the last audio element that was played. */
function recordAudioElement() {
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    window.playedAudio = this;
    return play.call(this);
  };
}

test('dragging sounds over an open sheet on another tab until it is silenced', async ({ page }) => {
  await page.addInitScript(recordAudioElement);
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Speed');
  await dragAnchor(page);
  await expect.poll(() => page.evaluate(() => window.playedAudio.currentTime)).toBeGreaterThan(0);

  await pressButton(page, 'Silence alarm');
  expect(await page.evaluate(() => window.playedAudio.paused)).toBe(true);
});

test('a restarted app opens on its watch and reports the unmonitored time', async ({ page }) => {
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await getShownText(page, 'Holding').waitFor();
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + 10 * 60_000 });
  await page.goto('/app');
  await expect(getShownText(page, /Unmonitored for 1\d\smin/)).toBeVisible();
  await expect(getShownText(page, 'Holding')).toBeVisible();
});

test('the handle of the circle changes the radius only on release', async ({ page }) => {
  const readRadiusM = () =>
    page.evaluate(() => window.preview.store.getState().anchor.watch.radiusM);
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await getShownText(page, 'Holding').waitFor();
  const handle = page.getByTestId('radius-handle');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 60, y, { steps: 8 });
  await expect(getShownText(page, 'Alarm 50')).toBeHidden();
  expect(await readRadiusM()).toBe(50);
  await page.mouse.up();
  await expect.poll(readRadiusM).toBeLessThan(50);
});

test('a long press disarms without a question', async ({ page }) => {
  await openAnchorWatch(page);
  await pressButton(page, 'Arm watch');
  await page.getByRole('button', { name: 'Hold to disarm' }).hover();
  await page.mouse.down();
  await expect(getShownText(page, 'Not armed yet')).toBeVisible();
  await page.mouse.up();
  expect(await page.evaluate(() => window.preview.store.getState().anchor.watch.state)).toBe('off');
});
