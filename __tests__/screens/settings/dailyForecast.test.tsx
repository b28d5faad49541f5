import { act, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { FORECAST_NOTIFICATION_ID } from '../../../src/store/weather/forecastNotification';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../../support/app';
import { createWeatherServices } from '../../support/weather';
import { enableDailyForecastForMuscat, toggleDailyForecast } from '../../support/weatherScreens';

test("a press opens the forecast of the notification's location", async () => {
  const { services, store } = await launchApp(
    createWeatherServices((_timeMs, { lat }) => ({ windKn: lat === 23.6 ? 30 : 5 })),
  );
  await enableDailyForecastForMuscat();

  await act(() => services.notifications.deliverNotification(FORECAST_NOTIFICATION_ID));
  await act(() => services.notifications.pressNotification(FORECAST_NOTIFICATION_ID));
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Muscat' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Force 7' })).toBeOnTheScreen();
  expect(store.getState().positionChoice.source).toBe('gps');
});

test('GPS saves one rounded fix and ignores later ones', async () => {
  const { services } = await launchApp();
  await openTab('Settings');
  await toggleDailyForecast();
  await pressRadio('GPS');
  await pressButton('Use GPS');

  await act(async () => services.location.emitFix({ lat: 25.27, lon: 55.31 }));
  await act(async () => services.location.emitFix({ lat: 26, lon: 56 }));

  expect(screen.getByText('25°18.0′N 055°18.0′E')).toBeOnTheScreen();
});

test('switching off removes the pending notification', async () => {
  const { services } = await launchApp();
  await enableDailyForecastForMuscat();

  await toggleDailyForecast();

  expect(services.notifications.state.pending.size).toBe(0);
});

test.each([
  ['denied', 'Allow notifications'],
  ['blocked', 'Open notification settings'],
])('a %s permission offers "%s"', async (permission, name) => {
  await launchApp({ notifications: createFakeNotifications({ permission }) });
  await enableDailyForecastForMuscat();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a scheduling failure is shown and can be retried', async () => {
  const { notifications } = (await launchApp()).services;
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
  await enableDailyForecastForMuscat();
  expect(screen.getByText('The notification was not updated')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(notifications.state.pending.size).toBe(1);
  expect(screen.queryByText('The notification was not updated')).toBeNull();
});
