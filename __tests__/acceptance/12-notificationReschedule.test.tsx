import dayjs from 'dayjs';
import { launchApp, pressButton } from '../support/app';
import { createWeatherServices } from '../support/weather';
import { enableDailyForecastForMuscat, pickTime } from '../support/weatherScreens';

test('changing the time twice leaves one pending notification, at the last time', async () => {
  const { services } = await launchApp(createWeatherServices());
  await enableDailyForecastForMuscat();
  await pressButton(/^Time/);

  await pickTime('07:15');
  await pickTime('05:30');

  const pendingNotifications = [...services.notifications.state.pending.values()];
  expect(pendingNotifications).toMatchObject([{ channel: 'forecast', isDaily: true }]);
  expect(dayjs(pendingNotifications[0].timeMs).format('HH:mm')).toBe('05:30');
});
