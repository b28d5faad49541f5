import { act, fireEvent, screen } from '@testing-library/react-native';
import { chooseManualPosition } from '../../src/store/position/positionChoiceSlice';
import { advanceTime, launchApp, openTab, pressButton, pressElement, restartApp } from './app';
import { createWeatherServices, MUSCAT } from './weather';

export function createOfflineServices() {
  const services = createWeatherServices();
  services.network.setConnected(false);
  return services;
}

export async function openSeaStateAtMuscat(serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  act(() => void app.store.dispatch(chooseManualPosition({ ...MUSCAT, portId: 'muscat' })));
  await openTab('Tools');
  await pressButton('Weather');
  return app;
}

/** Restarts the app `delayMs` later without a connection, and opens Tools. */
export async function restartOffline(app, delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  const restartedApp = await restartApp(app, createOfflineServices());
  await openTab('Tools');
  return restartedApp;
}

export function toggleDailyForecast() {
  return pressElement(screen.getByRole('switch', { name: /Notify me every day/ }));
}

export async function enableDailyForecastForMuscat() {
  await openTab('Settings');
  await toggleDailyForecast();
  await pressButton(/^Muscat/);
}

/** The time picker must be open. */
export async function pickTime(time) {
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', time);
  await advanceTime(0);
}
