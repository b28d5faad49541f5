import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { getPositionSource } from '../../../src/store/position/getPositionSource';
import { startReckoning } from '../../../src/store/position/reckoningActions';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchPositionStore } from '../../support/ownPosition';
import '../../support/setupFakeClock';

const OPEN_SEA = { lat: 24, lon: 60, sogKn: 12, cogDeg: 0 };

async function launchSource() {
  const app = await launchPositionStore();
  app.location.emitFix(OPEN_SEA);
  return { ...app, source: getPositionSource(app.store, app) };
}

async function launchReckoningSource() {
  const app = await launchSource();
  const { lastGoodFix } = app.store.getState().ownPosition;
  app.store.dispatch(startReckoning(lastGoodFix, { courseDeg: 0, speedKn: 12 }));
  return app;
}

test('a listener receives fixes after another has unsubscribed', async () => {
  const { source, location } = await launchSource();
  const listener = jest.fn();
  const unsubscribe = source.subscribe(() => {});
  source.subscribe(listener);
  unsubscribe();
  location.emitFix({ lat: 24.0001 });
  expect(listener).toHaveBeenCalledTimes(1);
  expect(source.readOwnPosition().fix).toMatchObject({ lat: 24.0001, lon: 60 });
});

test('an action that leaves the position unchanged notifies no listener', async () => {
  const { source, store } = await launchSource();
  const listener = jest.fn();
  source.subscribe(listener);
  store.dispatch(updatePreferences({ language: 'ar' }));
  expect(listener).not.toHaveBeenCalled();
});

test('dead reckoning notifies every second', async () => {
  const { source } = await launchReckoningSource();
  const listener = jest.fn();
  source.subscribe(listener);
  jest.advanceTimersByTime(3 * SECOND_MS);
  expect(listener).toHaveBeenCalledTimes(3);
});

test('the reckoned position is current after an hour without a listener', async () => {
  const { source } = await launchReckoningSource();
  source.readOwnPosition();
  jest.advanceTimersByTime(HOUR_MS);
  expect(computeDistanceNm(OPEN_SEA, source.readOwnPosition().fix)).toBeCloseTo(12, 1);
});
