import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { findOwnEchoCandidate } from '../../../src/domain/radar/ownEcho';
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

  test.each([
    ['a ship overtaking from 0.12 NM', MOVING_SHIP, createReport(180, 0.12, { sogKn: 14.5 })],
    ['a ship overtaking from 0.09 NM', MOVING_SHIP, createReport(180, 0.09, { sogKn: 14.5 })],
    ['a neighbour dragging down', STOPPED_SHIP, createReport(40, 0.08, { sogKn: 0.8 })],
  ])('is not guessed to be %s', (_name, ownShip, report) => {
    expect(trackReports(ownShip, [report])).toMatchObject([
      { risk: 'close', approach: { cpaNm: expect.closeTo(0) } },
    ]);
  });

  test('is offered as a candidate while it is unconfirmed', () => {
    const targets = trackReports(MOVING_SHIP, [createReport(10, 0.01, { mmsi: 'other' }), ECHO]);
    expect(findOwnEchoCandidate(targets, MOVING_SHIP).report).toBe(ECHO);
  });

  test("is never a candidate if the ship's own receiver heard it", () => {
    const targets = trackReports(MOVING_SHIP, [{ ...ECHO, source: 'ship' }]);
    expect(findOwnEchoCandidate(targets, MOVING_SHIP)).toBeUndefined();
  });

  test('has no CPA once its MMSI is confirmed', () => {
    const ownShip = { ...MOVING_SHIP, cogDeg: 60 };
    expect(trackReports(ownShip, [ECHO], ECHO.mmsi)).toMatchObject([
      { risk: 'ownShip', approach: null },
    ]);
  });

  test('does not include a second vessel with the confirmed MMSI', () => {
    const reports = [createReport(0, 0.2, { trackNumber: 1 }), ECHO];
    expect(trackReports(MOVING_SHIP, reports, ECHO.mmsi).map(({ risk }) => risk)).toEqual([
      'close',
      'ownShip',
    ]);
  });

  test('is a target again once the user has left the marked vessel', () => {
    const report = createReport(0, 0.5);
    expect(trackReports(MOVING_SHIP, [report], report.mmsi)[0].risk).toBe('close');
  });
});

describe('a distress beacon', () => {
  const createBeacon = (rangeNm, changes) =>
    createReport(90, rangeNm, { mmsi: '970010001', statusCode: 14, sogKn: 1, ...changes });

  test.each(['970010001', '972010001', '974010001'])(
    '%s is listed before a close approach',
    mmsi => {
      const targets = trackReports(STOPPED_SHIP, [createReport(0, 1), createBeacon(9, { mmsi })]);
      expect(targets.map(({ risk }) => risk)).toEqual(['distress', 'close']);
    },
  );

  test('under test is listed after a close approach', () => {
    const reports = [createBeacon(0.5, { statusCode: 15 }), createReport(0, 1)];
    expect(trackReports(STOPPED_SHIP, reports).map(({ risk }) => risk)).toEqual([
      'close',
      'beaconTest',
    ]);
  });

  test('is not own ship, even if its MMSI is entered as own', () => {
    expect(trackReports(STOPPED_SHIP, [createBeacon(0.01)], '970010001')[0].risk).toBe('distress');
  });

  test('stays at its reported position, beyond the range and age limits of a vessel', () => {
    const beacon = createBeacon(40, { reportedAtMs: -45 * MINUTE_MS });
    expect(trackReports(STOPPED_SHIP, [beacon])).toMatchObject([
      { rangeNm: expect.closeTo(40, 1), isStale: true },
    ]);
  });
});

test('an aid to navigation ahead has no CPA', () => {
  const aid = createReport(0, 1, { stationKind: 'aid', sogKn: null, cogDeg: null });
  expect(trackReports(MOVING_SHIP, [aid])).toMatchObject([{ risk: 'aid', approach: null }]);
});
