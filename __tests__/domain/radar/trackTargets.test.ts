import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { trackTargets } from '../../../src/domain/radar/trackTargets';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { NAUTICAL_MILE_M } from '../../../src/domain/units/convertUnits';

const NOW_MS = 0;
const STOPPED_SHIP = { lat: 25, lon: 55, sogKn: 0, cogDeg: null, reportedAtMs: NOW_MS };
const MOVING_SHIP = { ...STOPPED_SHIP, sogKn: 12, cogDeg: 0 };

/** By default, the target heads for own position at 20 kn. */
function createReport(bearingDeg, rangeNm, changes = {}) {
  return {
    ...computeDestination(STOPPED_SHIP, bearingDeg, rangeNm * NAUTICAL_MILE_M),
    mmsi: '470000001',
    sogKn: 20,
    cogDeg: (bearingDeg + 180) % 360,
    reportedAtMs: NOW_MS,
    ...changes,
  };
}

function trackReports(ownShip, reports, ownMmsi = null) {
  return trackTargets(ownShip, reports, { cpaLimitNm: 1, ownMmsi }, NOW_MS);
}

describe('report age', () => {
  test('a target 2 NM off and closing at 20 kn three minutes ago is 1 NM off now', () => {
    const report = createReport(90, 2, { reportedAtMs: -3 * MINUTE_MS });
    expect(trackReports(STOPPED_SHIP, [report])).toMatchObject([
      { rangeNm: expect.closeTo(1), approach: { tcpaMinutes: expect.closeTo(3) } },
    ]);
  });

  test('own ship is advanced from the time of her fix', () => {
    const ownShip = { ...MOVING_SHIP, reportedAtMs: -15 * SECOND_MS };
    expect(trackReports(ownShip, [createReport(0, 2)])[0].rangeNm).toBeCloseTo(1.95);
  });

  test.each([
    [10, 2, [false]],
    [10, 4, [true]],
    [10, 11, []],
    [0, 6, [false]],
    [0, 8, [true]],
    [0, 19, []],
  ])('at %d kn after %d minutes, the stale flags are %j', (sogKn, ageMinutes, expectedFlags) => {
    const report = createReport(0, 5, { sogKn, reportedAtMs: -ageMinutes * MINUTE_MS });
    const targets = trackReports(STOPPED_SHIP, [report]);
    expect(targets.map(target => target.isStale)).toEqual(expectedFlags);
  });
});

describe('risk', () => {
  test.each([
    ['the target speed', {}, { sogKn: null }],
    ['the target course', {}, { cogDeg: null }],
    ['own speed', { sogKn: null }, {}],
    ['own course', { cogDeg: null }, {}],
  ])('there is no CPA without %s', (_name, ownChanges, targetChanges) => {
    const ownShip = { ...MOVING_SHIP, ...ownChanges };
    expect(trackReports(ownShip, [createReport(0, 2, targetChanges)])).toMatchObject([
      { approach: null, risk: 'unknown' },
    ]);
  });

  test('an anchored vessel ahead is a close approach although she has no course', () => {
    const report = createReport(0, 2, { sogKn: 0.1, cogDeg: null });
    expect(trackReports(MOVING_SHIP, [report])[0].risk).toBe('close');
  });

  test('targets are sorted by risk, and close approaches by TCPA', () => {
    const reports = [
      createReport(0, 0.3, { mmsi: 'anchored', sogKn: 0 }),
      createReport(0, 0.5, { mmsi: 'past', cogDeg: 0 }),
      createReport(0, 20, { mmsi: 'in an hour' }),
      createReport(0, 4, { mmsi: 'no speed', sogKn: null }),
      createReport(0, 2, { mmsi: 'in 24 minutes', sogKn: 5 }),
      createReport(0, 3, { mmsi: 'in 9 minutes' }),
    ];
    const targets = trackReports(STOPPED_SHIP, reports);
    expect(targets.map(({ report, risk }) => [report.mmsi, risk])).toEqual([
      ['in 9 minutes', 'close'],
      ['in 24 minutes', 'close'],
      ['no speed', 'unknown'],
      ['in an hour', 'closing'],
      ['anchored', 'stationary'],
      ['past', 'opening'],
    ]);
  });
});

describe("own ship's echo", () => {
  const ECHO = createReport(180, 0.12, { sogKn: 12.6, cogDeg: 3, reportedAtMs: -30 * SECOND_MS });

  test('is not a close approach', () => {
    expect(trackReports(MOVING_SHIP, [ECHO])).toMatchObject([{ risk: 'ownShip', approach: null }]);
  });

  test('does not include a second vessel alongside', () => {
    const tug = createReport(90, 0.08, { mmsi: 'tug', sogKn: 12, cogDeg: 355 });
    expect(trackReports(MOVING_SHIP, [tug, ECHO])).toMatchObject([
      { report: tug, risk: 'close' },
      { risk: 'ownShip' },
    ]);
  });

  test('is not confused with a vessel that is about to collide', () => {
    expect(trackReports(MOVING_SHIP, [createReport(10, 0.05)])[0].risk).toBe('close');
  });

  test('is recognized in a turn once its MMSI is marked', () => {
    const ownShip = { ...MOVING_SHIP, cogDeg: 60 };
    expect(trackReports(ownShip, [ECHO], ECHO.mmsi)[0].risk).toBe('ownShip');
  });

  test('is a target again once the user has left the marked vessel', () => {
    const report = createReport(0, 0.5);
    expect(trackReports(MOVING_SHIP, [report], report.mmsi)[0].risk).toBe('close');
  });
});
