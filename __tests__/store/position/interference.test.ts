import { createFakeSatellites } from '../../../dev/standIns/fakeSatellites';
import { MAX_ENTRY_COUNT } from '../../../src/domain/interference/interferenceLog';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { launchPositionStore } from '../../support/ownPosition';

const AIRPORT = { lat: 25.328, lon: 55.517 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('jamming', () => {
  async function jamAfterBaseline(durationMs) {
    const app = await launchPositionStore();
    jest.advanceTimersByTime(MINUTE_MS);
    app.satellites.setMode('jammed');
    jest.advanceTimersByTime(durationMs);
    return app;
  }

  test('weak and unused signals are evidence, which the baseline does not absorb', async () => {
    const { listEvidenceKinds } = await jamAfterBaseline(20 * MINUTE_MS);
    expect(listEvidenceKinds()).toEqual(['weakSignals', 'unusedSatellites']);
  });

  test('a fade of three seconds is not logged', async () => {
    const { satellites, store } = await jamAfterBaseline(3 * SECOND_MS);
    satellites.setMode('clear');
    jest.advanceTimersByTime(MINUTE_MS);
    expect(store.getState().interferenceLog).toEqual([]);
  });

  test('the evidence ends when reception returns', async () => {
    const { satellites, listEvidenceKinds } = await jamAfterBaseline(MINUTE_MS);
    satellites.setMode('clear');
    jest.advanceTimersByTime(SECOND_MS);
    expect(listEvidenceKinds()).toEqual([]);
  });

  test('unused satellites are evidence without a baseline', async () => {
    const app = await launchPositionStore({ satellites: createFakeSatellites('jammed') });
    jest.advanceTimersByTime(11 * SECOND_MS);
    expect(app.listEvidenceKinds()).toEqual(['unusedSatellites']);
  });
});

describe('spoofing', () => {
  const launchWithoutSatellites = () =>
    launchPositionStore({ satellites: createFakeSatellites('unsupported') });

  test('a jump leaves the fix before it as the last good one', async () => {
    const { location, store } = await launchWithoutSatellites();
    location.emitFix();
    location.emitFix({ lat: 25.3501 });
    location.emitFix({ lat: 25.85 });
    jest.advanceTimersByTime(2 * MINUTE_MS);
    location.emitFix();
    expect(store.getState().ownPosition.lastGoodFix.lat).toBe(25.3501);
  });

  test('a ship that reappears on land after a long loss is suspect', async () => {
    const { location, listEvidenceKinds } = await launchWithoutSatellites();
    location.emitFix({ sogKn: 12, cogDeg: 0 });
    jest.advanceTimersByTime(40 * MINUTE_MS);
    location.emitFix({ ...AIRPORT, sogKn: 0 });
    expect(listEvidenceKinds()).toEqual(['onLand']);
  });

  test('a user who was ashore and then drives is not suspect', async () => {
    const { location, listEvidenceKinds } = await launchWithoutSatellites();
    location.emitFix(AIRPORT);
    jest.advanceTimersByTime(40 * MINUTE_MS);
    location.emitFix({ lat: 25.2, sogKn: 40 });
    expect(listEvidenceKinds()).toEqual([]);
  });

  test('a ship that is tracked across the coast, as into a canal, is not suspect', async () => {
    const { location, store } = await launchWithoutSatellites();
    location.updateReading({ lat: 25.4, lon: 55.38, sogKn: 8, cogDeg: 120 });
    for (let index = 0; index < 400; index++) {
      location.movePosition(120, 41);
      location.emitFix();
      jest.advanceTimersByTime(10 * SECOND_MS);
    }
    expect(store.getState().interferenceLog).toEqual([]);
  });

  test.each([
    ['in the river at Abadan at 8 kn', 6 * HOUR_MS, 8, []],
    ['there too soon to have sailed', HOUR_MS, 8, ['onLand']],
    ['there at 45 kn', 6 * HOUR_MS, 45, ['onLand']],
  ])(
    'the evidence for a ship off the Shatt al-Arab that is next seen %s',
    async (_name, gapMs, sogKn, expectedKinds) => {
      const { location, listEvidenceKinds } = await launchWithoutSatellites();
      location.emitFix({ lat: 29.75, lon: 48.8, sogKn: 0 });
      jest.advanceTimersByTime(gapMs);
      location.emitFix({ lat: 30.33, lon: 48.28, sogKn, cogDeg: 320 });
      expect(listEvidenceKinds()).toEqual(expectedKinds);
    },
  );

  test('a moving fix on land stays suspect once the ship could have reached it', async () => {
    const { location, listEvidenceKinds } = await launchWithoutSatellites();
    location.emitFix({ sogKn: 12, cogDeg: 0 });
    jest.advanceTimersByTime(40 * MINUTE_MS);
    location.emitFix(AIRPORT);
    jest.advanceTimersByTime(3 * HOUR_MS);
    location.emitFix();
    expect(listEvidenceKinds()).toEqual(['onLand']);
  });

  test('receivers that differ by a mile are both suspect', async () => {
    const app = await launchWithoutSatellites();
    await app.connectGateway();
    app.location.emitFix();
    app.sendShipFix({ lat: 25.35 + 1 / 60 });
    expect(app.listEvidenceKinds()).toEqual(['disagreement']);
    expect(app.readFix().isSuspect).toBe(true);
  });

  test('the log is bounded', async () => {
    const { location, store } = await launchWithoutSatellites();
    for (let index = 0; index < MAX_ENTRY_COUNT + 10; index++) {
      location.emitFix({ lat: index % 2 ? 25.85 : 25.35 });
      jest.advanceTimersByTime(SECOND_MS);
    }
    expect(store.getState().interferenceLog).toHaveLength(MAX_ENTRY_COUNT);
  });
});
