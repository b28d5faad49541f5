import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time';
import { pressButton } from '../support/app';
import { createWeatherServices } from '../support/weather';
import { openSeaStateAtMuscat, restartOffline } from '../support/weatherScreens';

test('offline, Beaufort shows the cached values of the present hour with their age', async () => {
  const galeStartMs = Date.now() + 3 * HOUR_MS;
  const app = await openSeaStateAtMuscat(
    createWeatherServices(timeMs => (timeMs >= galeStartMs ? { windKn: 36, waveM: 4.5 } : {})),
  );
  expect(screen.getByLabelText(/^The open sea in force 5/)).toBeOnTheScreen();

  await restartOffline(app, 3 * HOUR_MS);
  await pressButton('Weather');

  expect(screen.getByText('Saved copy, updated 3 h ago')).toBeOnTheScreen();
  expect(screen.getAllByText('Force 8')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind: 36 kn')).toBeOnTheScreen();
  expect(screen.getByText('Sea state 6 · Very rough')).toBeOnTheScreen();
});
