import { act, screen } from '@testing-library/react-native';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { startReckoning } from '../../../src/store/position/reckoningActions';
import { suspendProcess } from '../../support/anchor';
import { advanceTime, launchApp, restartApp } from '../../support/app';
import { importFile, openPlanner, pressLabel } from '../../support/passages';
import { pressText } from '../../support/tides';
import { createWeatherServices } from '../../support/weather';

/** 30 NM north, and then 30 NM further north. */
const ROUTE_CSV = 'Name,Lat,Lon\nAlpha,25.5,53\nBravo,26,53\nCharlie,26.5,53';

async function followRoute(serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  await importFile(app, { name: 'Northbound.csv', text: ROUTE_CSV });
  await pressText('Save passage');
  await pressText('Follow passage');
  return app;
}

async function emitFix({ services }, reading) {
  act(() => services.location.emitFix({ lon: 53, sogKn: 10, cogDeg: 0, ...reading }));
  await advanceTime(0);
}

const getNextWaypoint = () => screen.getByRole('heading', { name: /^(Bravo|Charlie)$/ });

test('shows the bearing, distance, cross-track error and distance to go', async () => {
  await emitFix(await followRoute(), { lat: 25.75, lon: 53.005 });

  expect(screen.getByLabelText('Bearing: 359°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 15.0 NM')).toBeOnTheScreen();
  expect(screen.getByText('0.27 NM to starboard')).toBeOnTheScreen();
  expect(screen.getByText('45.0 NM to go at 10.0 kn')).toBeOnTheScreen();
});

test.each([
  [15, 'Weather ahead within limits'],
  [5, 'Weather over a limit before Charlie'],
])('at %d kn, a gale in 7 hours gives "%s"', async (sogKn, expectedText) => {
  const galeStartMs = Date.now() + 7 * HOUR_MS;
  const app = await followRoute(
    createWeatherServices(timeMs => ({ windKn: timeMs < galeStartMs ? 10 : 40, waveM: 1 })),
  );

  await emitFix(app, { lat: 25.75, sogKn });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a leg set by hand survives a restart', async () => {
  const app = await followRoute();
  await pressText('Steer for Charlie');

  await restartApp(app);
  await openPlanner();
  await pressText('Under way');

  expect(getNextWaypoint()).toHaveTextContent('Charlie');
});

test('dead reckoning advances the leg', async () => {
  const { services, store } = await followRoute();
  const fix = { lat: 25.9, lon: 53, timeMs: Date.now(), accuracyM: 50, origin: 'typed' };
  act(() => void store.dispatch(startReckoning(fix, { courseDeg: 0, speedKn: 12 })));
  await advanceTime(SECOND_MS);
  expect(getNextWaypoint()).toHaveTextContent('Bravo');

  suspendProcess(services, HOUR_MS);
  await advanceTime(SECOND_MS);

  expect(getNextWaypoint()).toHaveTextContent('Charlie');
  expect(screen.getByText('Cross-track, estimated')).toBeOnTheScreen();
});

test('correcting a mistyped fix returns to the waypoint that it had skipped', async () => {
  const { store } = await followRoute();
  async function typeFix(lat) {
    const fix = { lat, lon: 53, timeMs: Date.now(), accuracyM: 50, origin: 'typed' };
    act(() => void store.dispatch(startReckoning(fix, { courseDeg: 0, speedKn: 12 })));
    await advanceTime(SECOND_MS);
  }
  await typeFix(26.2);
  expect(getNextWaypoint()).toHaveTextContent('Charlie');

  await typeFix(25.7);

  expect(getNextWaypoint()).toHaveTextContent('Bravo');
});

test('the receiver runs on other screens until following stops', async () => {
  const { services } = await followRoute();
  await pressLabel('Back');
  expect(services.location.isWatching()).toBe(true);

  await pressText('Back to the passage under way');
  await pressText('Stop following');
  await pressText('Stop');

  expect(services.location.isWatching()).toBe(false);
});
