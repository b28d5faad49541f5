import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { raiseManOverboard } from '../../../src/store/manOverboard/raiseManOverboard';
import { alterReckoning, startReckoning } from '../../../src/store/position/reckoningActions';
import { suspendProcess } from '../../support/anchor';
import { launchPositionStore } from '../../support/ownPosition';

const OPEN_SEA = { lat: 24, lon: 60, sogKn: 12, cogDeg: 0 };
const NORTHWARD = { courseDeg: 0, speedKn: 12 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Loses GPS at `OPEN_SEA`, and reckons for an hour from that fix. */
async function reckonForAnHour() {
  const app = await launchPositionStore();
  app.location.emitFix(OPEN_SEA);
  jest.advanceTimersByTime(MINUTE_MS);
  app.store.dispatch(startReckoning(app.store.getState().ownPosition.lastGoodFix, NORTHWARD));
  jest.advanceTimersByTime(HOUR_MS - MINUTE_MS);
  return app;
}

describe('two receivers', () => {
  async function launchWithBothFixes() {
    const app = await launchPositionStore();
    await app.connectGateway();
    app.location.emitFix();
    // 330 m from the phone, which in one receiver would be a jump.
    app.sendShipFix({ lat: 25.353 });
    return app;
  }

  test("the ship's is preferred, and the change is not a jump", async () => {
    const { readFix, listEvidenceKinds } = await launchWithBothFixes();
    expect(readFix()).toMatchObject({ source: 'ship', isSuspect: false });
    expect(listEvidenceKinds()).toEqual([]);
  });

  test("the phone's takes over on a new track when the ship's falls silent", async () => {
    const { location, readFix } = await launchWithBothFixes();
    const { trackId } = readFix();
    jest.advanceTimersByTime(11 * SECOND_MS);
    location.emitFix();
    expect(readFix().source).toBe('phone');
    expect(readFix().trackId).not.toBe(trackId);
  });

  test("the phone's takes over when the ship's alone jumps", async () => {
    const { readFix, sendShipFix } = await launchWithBothFixes();
    sendShipFix({ lat: 25.85 });
    expect(readFix()).toMatchObject({ source: 'phone', isSuspect: false });
  });

  test("the anchor watch's tracker has only the phone's fix", async () => {
    const { locationTracker, store } = await launchWithBothFixes();
    const fix = { ...OPEN_SEA, timeMs: Date.now(), accuracyM: 185, origin: 'typed' };
    store.dispatch(startReckoning(fix, NORTHWARD));
    expect(locationTracker.getSnapshot().fix.lat).toBe(25.35);
  });
});

test('the last fix before a loss is kept, also after a restart', async () => {
  const { location, storage } = await launchPositionStore();
  location.emitFix();
  jest.advanceTimersByTime(5 * SECOND_MS);
  location.emitFix({ lat: 25.3501 });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const { store } = await launchPositionStore({ storage });
  expect(store.getState().ownPosition.lastGoodFix.lat).toBe(25.3501);
});

describe('dead reckoning', () => {
  test('runs from the time of its fix, with an uncertainty that grows', async () => {
    expect((await reckonForAnHour()).readFix()).toMatchObject({
      source: 'deadReckoning',
      lat: expect.closeTo(24.2, 6),
      accuracyM: expect.closeTo(5 + 1.6 * 1852),
    });
  });

  test('keeps its run at an alteration of course', async () => {
    const { readFix, store } = await reckonForAnHour();
    store.dispatch(alterReckoning({ courseDeg: 90, speedKn: 6 }));
    jest.advanceTimersByTime(HOUR_MS);
    // A departure of 6 NM at 24.2°N is 6.578′ of longitude.
    expect(readFix()).toMatchObject({
      lat: expect.closeTo(24.2, 6),
      lon: expect.closeTo(60 + 6.578 / 60, 4),
    });
  });

  test('that is started after a man-overboard alarm without a fix gives the mark', async () => {
    const { location, store } = await launchPositionStore();
    location.emitFix(OPEN_SEA);
    jest.advanceTimersByTime(HOUR_MS);
    store.dispatch(raiseManOverboard());
    jest.advanceTimersByTime(5 * MINUTE_MS);
    store.dispatch(startReckoning(store.getState().ownPosition.lastGoodFix, NORTHWARD));
    expect(store.getState().manOverboard.incident.mark.lat).toBeCloseTo(24.2, 6);
  });

  test.each([60, -60])('keeps its run when the clock is moved by %d minutes', async minutes => {
    const { lifecycle, readFix } = await reckonForAnHour();
    lifecycle.setInForeground(false);
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    lifecycle.setInForeground(true);
    expect(readFix().lat).toBeCloseTo(24.2, 6);
  });

  test('runs on while the phone sleeps', async () => {
    const { lifecycle, readFix, watchRuntime } = await reckonForAnHour();
    lifecycle.setInForeground(false);
    suspendProcess({ watchRuntime }, HOUR_MS);
    lifecycle.setInForeground(true);
    expect(readFix().lat).toBeCloseTo(24.4, 6);
  });

  test('keeps its run when the clock is set back between two runs', async () => {
    const { storage } = await reckonForAnHour();
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(Date.now() - HOUR_MS);
    expect((await launchPositionStore({ storage })).readFix().lat).toBeCloseTo(24.2, 6);
  });

  test('survives a restart', async () => {
    const { storage } = await reckonForAnHour();
    await jest.advanceTimersByTimeAsync(0);
    expect((await launchPositionStore({ storage })).readFix().lat).toBeCloseTo(24.2, 6);
  });

  test('ends at a fix that agrees, and reports its error', async () => {
    const { location, store } = await reckonForAnHour();
    location.emitFix({ lat: 24.175 });
    expect(store.getState().ownPosition).toMatchObject({
      reckoning: null,
      reckoningError: { distanceNm: expect.closeTo(1.5), bearingDeg: 180, elapsedMs: HOUR_MS },
    });
  });

  test('continues past a fix that is far outside its uncertainty', async () => {
    const { location, readFix } = await reckonForAnHour();
    location.emitFix({ lat: 23.5 });
    expect(readFix().source).toBe('deadReckoning');
  });

  test('from a celestial fix is not ended by a receiver that was already working', async () => {
    const { location, readFix, store } = await launchPositionStore();
    location.emitFix(OPEN_SEA);
    const fix = { ...OPEN_SEA, timeMs: Date.now(), accuracyM: 1852, origin: 'celestial' };
    store.dispatch(startReckoning(fix, NORTHWARD));
    location.emitFix();
    expect(readFix().source).toBe('deadReckoning');
  });
});
