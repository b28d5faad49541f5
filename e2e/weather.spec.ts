import { getShownText, openApp } from './app';
import { expect, test } from './fixtures';
import { enableDailyForecastForMuscat, pressDailyForecast } from './weather';

test('the daily notification opens its forecast, which stays without a connection', async ({
  page,
}) => {
  await openApp(page);
  await enableDailyForecastForMuscat(page);

  await pressDailyForecast(page);
  await expect(page.getByRole('heading', { name: 'Muscat' })).toBeVisible();
  await expect(getShownText(page, /^Updated/)).toBeVisible();

  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await expect(getShownText(page, /^Saved copy/)).toBeVisible();
  await expect(getShownText(page, /^Force \d+$/)).toBeVisible();
});
