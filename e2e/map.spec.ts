import { getShownText, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { createTouchSender, openJammingMap, openWindMap } from './map';

const OWN_POSITION = /25°21′N 055°06′E/;
const METEOGRAM_CAPTION = 'Peak in each 12 h';

test.use({ hasTouch: true });

const getTimeline = page => page.getByRole('slider', { name: 'Forecast time' });
const readTime = page => getTimeline(page).getAttribute('aria-valuetext');

/** Returns the number of WebGL frames drawn during the next ten animation frames. */
function countRedraws(page) {
  return page.evaluate(async () => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    let redrawCount = 0;
    prototype.clear = function (mask) {
      redrawCount++;
      clear.call(this, mask);
    };
    for (let index = 0; index < 10; index++) await new Promise(requestAnimationFrame);
    prototype.clear = clear;
    return redrawCount;
  });
}

test('a tap opens the meteogram of that point', async ({ page }) => {
  await openWindMap(page);
  await page.touchscreen.tap(70, 330);
  await expect(getShownText(page, /26°\d\d′N 052°\d\d′E/)).toBeVisible();
  await expect(getShownText(page, METEOGRAM_CAPTION)).toBeVisible();
});

test('My position returns the picker to own ship', async ({ page }) => {
  await openWindMap(page);
  await page.touchscreen.tap(70, 330);
  await getShownText(page, METEOGRAM_CAPTION).waitFor();
  await pressButton(page, 'My position');
  await pressButton(page, /Force \d/);
  await expect(getShownText(page, OWN_POSITION)).toBeVisible();
});

test('a tap and a drag on the timeline choose the hour', async ({ page }) => {
  // The timeline starts at the present hour, which must not end during the test.
  await page.clock.setSystemTime(new Date().setUTCMinutes(0));
  await openWindMap(page);
  const timeline = getTimeline(page);
  const startTime = await readTime(page);
  await timeline.click();
  await expect.poll(() => readTime(page)).not.toBe(startTime);

  await timeline.hover();
  const { x, y, height } = await timeline.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => readTime(page)).toBe(startTime);
});

test('a tap on a jamming cell reads its level and counts', async ({ page }) => {
  await openJammingMap(page);
  await expect(getShownText(page, OWN_POSITION)).toBeVisible();
  await expect(getShownText(page, 'High interference')).toBeHidden();
  await page.touchscreen.tap(235, 262);
  await expect(getShownText(page, /26°\d\d′N 055°\d\d′E/)).toBeVisible();
  await expect(getShownText(page, 'High interference')).toBeVisible();
  await expect(getShownText(page, /poor accuracy: \d+ of \d+/)).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  await openWindMap(page);
  await expect(getShownText(page, '100 NM')).toBeVisible();
  await expect.poll(() => countRedraws(page)).toBe(0);
  const sendTouch = await createTouchSender(page);
  const sendTap = () => [sendTouch('touchStart', [[150, 540]]), sendTouch('touchEnd', [])];
  await Promise.all([...sendTap(), ...sendTap()]);
  await expect(getShownText(page, '50 NM')).toBeVisible();
});

test('the timeline plays', async ({ page }) => {
  await openWindMap(page);
  await pressButton(page, 'Play the forecast');
  for (let index = 0; index < 3; index++) {
    await expect.poll(() => readTime(page)).not.toBe(await readTime(page));
  }
});

test('the map stops drawing out of focus', async ({ page }) => {
  // Only the rail leads to another tab without closing the map.
  await page.setViewportSize({ width: 844, height: 390 });
  await openWindMap(page);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => countRedraws(page)).toBeGreaterThan(0);
  await openTab(page, 'Study');
  await expect.poll(() => countRedraws(page)).toBe(0);
});
