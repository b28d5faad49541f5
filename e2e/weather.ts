import { openTab, pressButton } from './app';

export async function enableDailyForecastForMuscat(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notify me every day' }).click();
  await pressButton(page, /^Muscat/);
}

export function pressDailyForecast(page) {
  return page.evaluate(async () => {
    const { notifications } = window.preview.services;
    await notifications.deliverNotification('daily-forecast');
    await notifications.pressNotification('daily-forecast');
  });
}
