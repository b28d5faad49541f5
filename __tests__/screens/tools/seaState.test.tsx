import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { chooseManualPosition } from '../../../src/store/position/positionChoiceSlice';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../../support/app';
import { createWeatherServices } from '../../support/weather';
import {
  createOfflineServices,
  openSeaStateAtMuscat,
  restartOffline,
} from '../../support/weatherScreens';

async function restartWithCache(ageMs) {
  return restartOffline(await openSeaStateAtMuscat(createWeatherServices()), ageMs);
}

test('an unknown wave height is not shown as a calm sea', async () => {
  await openSeaStateAtMuscat(createWeatherServices(() => ({ waveM: null })));

  expect(screen.getByText('No wave forecast here')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waves: —')).toBeOnTheScreen();
  expect(screen.queryByText(/Significant wave height/)).toBeNull();
});

test('the outlook and the scales follow the chosen units', async () => {
  const { store } = await openSeaStateAtMuscat(createWeatherServices());
  act(
    () =>
      void store.dispatch(
        updatePreferences({ units: { ...DEFAULT_UNITS, speed: 'kmh', depth: 'ft' } }),
      ),
  );

  expect(
    screen.getByText('Force 5, up to 35 km/h. Gusts 48 km/h. Waves up to 4.6 ft.'),
  ).toBeOnTheScreen();
  await pressRadio('Wind scale');
  expect(screen.getByText('17–21 kn · 31–39 km/h')).toBeOnTheScreen();
});

test('a later day shows its gusts, visibility and pressure trend', async () => {
  const frontMs = dayjs().add(5, 'day').hour(12).valueOf();
  await openSeaStateAtMuscat(
    createWeatherServices(timeMs => ({
      ...(timeMs >= frontMs && { pressureHpa: 1006 }),
      ...(Math.abs(timeMs - frontMs) <= HOUR_MS && { gustKn: 48, visibilityM: 600 }),
    })),
  );

  expect(screen.getByRole('button', { name: /Wed 13 Jan/ })).toHaveTextContent(
    /Gusts 48 kn.*Very poor visibility.*Falling to 1006 hPa/,
  );
});

test('when the point is refused, the region answers and says how coarse it is', async () => {
  await openSeaStateAtMuscat(createWeatherServices(undefined, { weather: null }));

  expect(screen.getByLabelText('Wind: 19 kn')).toBeOnTheScreen();
  expect(screen.getByText('Regional forecast, with points 30 NM apart')).toBeOnTheScreen();
});

test('a cache that ends within 24 hours gives no summary', async () => {
  await restartWithCache(9 * DAY_MS);
  await pressButton('Weather');

  expect(screen.getByText(/covers only part of the next 24 hours/)).toBeOnTheScreen();
});

test('an expired cache says so and shows no reading', async () => {
  await restartWithCache(10 * DAY_MS);
  await pressButton('Weather');

  expect(screen.getByText('This forecast has run out')).toBeOnTheScreen();
  expect(screen.getByText('Saved copy, updated 10 days ago')).toBeOnTheScreen();
  expect(screen.queryByText(/^Force/)).toBeNull();
});

test('offline without a cache, both scales are complete', async () => {
  await openSeaStateAtMuscat(createOfflineServices());
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await pressRadio('Wind scale');
  expect(screen.getAllByText(/\d kn/)).toHaveLength(13);
  await pressRadio('Sea scale');
  expect(screen.getAllByText(/\d m$/)).toHaveLength(10);
});

test('the slider changes the drawn sea', async () => {
  await openSeaStateAtMuscat();
  await pressRadio('Wind scale');

  fireEvent(screen.getByLabelText('Force shown in the drawing'), 'valueChange', 9);

  expect(screen.getByLabelText(/^The open sea in force 9\. High crests/)).toBeOnTheScreen();
});

test('without the location permission, a position can be entered', async () => {
  await launchApp({ location: createFakeLocation('blocked') });
  await openTab('Tools');
  await pressButton('Weather');

  expect(screen.getByRole('button', { name: 'Enter a position' })).toBeOnTheScreen();
});

describe('the Tools home', () => {
  test('shows the cached wind with its age', async () => {
    await restartWithCache(HOUR_MS);

    expect(screen.getByText('Force 5 · 19 kn')).toBeOnTheScreen();
    expect(screen.getByText(/1 h ago/)).toBeOnTheScreen();
  });

  test('omits a forecast for another area', async () => {
    const { store } = await restartWithCache(HOUR_MS);
    act(() => void store.dispatch(chooseManualPosition({ lat: 51.1, lon: 1.3 })));
    await advanceTime(0);

    expect(screen.queryByText(/^Force/)).toBeNull();
  });
});
