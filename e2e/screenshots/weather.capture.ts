import { dispatchAction, getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { enableDailyForecastForMuscat, pressDailyForecast } from '../weather';
import { captureScreen } from './captureScreen';

const MAX_FORCE = 12;
const EXPIRED_AGE_MS = 11 * 24 * 3_600_000;

function scrollToText(page, text) {
  return getShownText(page, text).evaluate(element => element.scrollIntoView());
}

async function openSeaState(page) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Weather');
  await getShownText(page, 'Next 24 hours').waitFor();
}

test('sea state', async ({ page }) => {
  await openSeaState(page);
  await captureScreen(page, 'weather-reading');
  await scrollToText(page, 'Next 24 hours');
  await captureScreen(page, 'weather-outlook');
  await page.getByRole('button', { name: /Gusts/ }).nth(1).click();
  await scrollToText(page, 'Day by day');
  await captureScreen(page, 'weather-days');
  await pressButton(page, 'Back');
  await captureScreen(page, 'weather-tools');
  await pressButton(page, 'Weather');
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await dispatchAction(page, {
    type: 'positionChoice/chooseManualPosition',
    payload: { lat: 26.5, lon: 56.3 },
  });
  await captureScreen(page, 'weather-cached');
  await pressButton(page, 'Back');
  await page.clock.setSystemTime(Date.now() + EXPIRED_AGE_MS);
  await pressButton(page, 'Weather');
  await captureScreen(page, 'weather-expired');
});

test('sea state without a cached forecast', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await openTab(page, 'Tools');
  await pressButton(page, 'Weather');
  await getShownText(page, 'Needs connection').waitFor();
  await captureScreen(page, 'weather-offline');
});

test('scales', async ({ page }) => {
  await openSeaState(page);
  await page.getByRole('radio', { name: 'Wind scale' }).click();
  await captureScreen(page, 'weather-beaufort');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  for (let force = 0; force <= MAX_FORCE; force++) {
    await page.mouse.click(x + 2 + ((width - 4) * force) / MAX_FORCE, y + height / 2);
    await page
      .getByRole('img', { name: `The open sea in force ${force}.` })
      .screenshot({ path: `screenshots/forces/${String(force).padStart(2, '0')}.png` });
  }
  await page.getByRole('radio', { name: 'Sea scale' }).click();
  await captureScreen(page, 'weather-douglas');
});

test('daily forecast', async ({ page }) => {
  await openApp(page);
  await enableDailyForecastForMuscat(page);
  await pressDailyForecast(page);
  await getShownText(page, 'Next 24 hours').waitFor();
  await captureScreen(page, 'weather-daily');
  await page.evaluate(() => (window.preview.services.notifications.state.permission = 'denied'));
  await openTab(page, 'Settings');
  await getShownText(page, 'Notifications are off').waitFor();
  await scrollToText(page, /^Daily forecast$/);
  await captureScreen(page, 'weather-settings');
});
