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
  await page.reload();
  await expect(getShownText(page, 'Unmonitored for')).toBeVisible();
  await expect(getShownText(page, 'Holding')).toBeVisible();
});
