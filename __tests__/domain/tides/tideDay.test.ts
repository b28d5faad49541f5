import fc from 'fast-check';
import { portCatalog } from '../../../src/catalog/ports';
import { createRange } from '../../../src/domain/arrays';
import { getCurvePoint, predictTideCurve } from '../../../src/domain/tides/tideCurve';
import { getMonthTideDay, predictTideDays } from '../../../src/domain/tides/tideDay';
import { findNextHighWater, findTideExtremes } from '../../../src/domain/tides/tideExtremes';
import { findWindowsAbove } from '../../../src/domain/tides/tideWindows';
import { predictTideHeight } from '../../../src/domain/tides/tideWorking';
import { addDaysToDate, getZoneDate } from '../../../src/domain/timeZones';
import { assertProperty } from '../../support/assertProperty';

const dover = portCatalog.getById('dover');
const anyPort = fc.constantFrom(...portCatalog.listAll());
const anyDate = fc.nat(3650).map(dayCount => addDaysToDate('2027-01-01', dayCount));

function predictTideDay(port, date) {
  return predictTideDays(port, date, 1)[0];
}

test('consecutive days list each turning point exactly once', () => {
  const days = createRange(365).map(index =>
    predictTideDay(dover, addDaysToDate('2027-01-01', index)),
  );
  const expectedExtremes = findTideExtremes(
    predictTideCurve(dover, days[0].startMs, days.at(-1).endMs),
  );

  expect(days.flatMap(day => day.extremes).map(({ timeMs }) => timeMs)).toEqual(
    expectedExtremes.map(({ timeMs }) => timeMs),
  );
});

test('the curve covers 23 hours on the day that the clocks go forward', () => {
  expect(predictTideDay(dover, '2027-03-28').curve.heightsM).toHaveLength(23 * 10 + 1);
});

test("Southampton's double high waters are kept", () => {
  const { extremes } = predictTideDay(portCatalog.getById('southampton'), '2027-02-06');

  expect(extremes.filter(({ kind }) => kind === 'high').length).toBeGreaterThan(2);
});

test('at every port, highs and lows alternate and are at least 3 cm apart', () => {
  for (const port of portCatalog.listAll()) {
    const extremes = predictTideDays(port, '2027-02-01', 60).flatMap(day => day.extremes);
    const invalidExtremes = extremes.slice(1).filter(({ kind, heightM }, index) => {
      const previous = extremes[index];
      return kind === previous.kind || Math.abs(heightM - previous.heightM) < 0.03;
    });

    expect(invalidExtremes).toEqual([]);
  }
});

test("Ruwais's rise of 4 mm at 19:35 on 19 February 2027 is a stand, not a high water", () => {
  const highWater = findNextHighWater(
    portCatalog.getById('ruwais'),
    Date.parse('2027-02-19T18:30+04:00'),
  );

  expect(highWater.timeMs).toBe(Date.parse('2027-02-20T08:27+04:00'));
  expect(highWater.heightM).toBeCloseTo(1.68, 2);
});

test('of two highs with a stand between them, the higher is kept', () => {
  const heightsM = [0, 1, 1, 0.99, 0.99, 1.2, 1.2, 0]
    .flatMap(heightM => Array(20).fill(heightM))
    .map(
      (_, index, stepsM) =>
        stepsM.slice(index, index + 40).reduce((sumM, heightM) => sumM + heightM) / 40,
    );

  expect(findTideExtremes({ startMs: 0, stepMs: 360_000, heightsM })).toMatchObject([
    { kind: 'high', heightM: expect.closeTo(1.2, 1) },
  ]);
});

test('a day has the same tides alone as within a longer table', () => {
  assertProperty(
    fc.property(anyPort, anyDate, (port, date) => {
      const listTimesMs = day => day.extremes.map(({ timeMs }) => timeMs);
      const expectedDay = predictTideDays(port, addDaysToDate(date, -3), 7)[3];
      expect(listTimesMs(predictTideDay(port, date))).toEqual(listTimesMs(expectedDay));
    }),
  );
});

test('a table that is predicted in batches has the same tides', () => {
  const expectedDays = predictTideDays(dover, '2027-03-01', 31);
  const listTimesMs = day => day.extremes.map(({ timeMs }) => timeMs);

  expect(
    expectedDays.map((_, index) => listTimesMs(getMonthTideDay(dover, '2027-03', index))),
  ).toEqual(expectedDays.map(listTimesMs));
});

test("the next high water is the first one in the week's table", () => {
  assertProperty(
    fc.property(anyPort, anyDate, (port, date) => {
      const week = predictTideDays(port, date, 7);
      const expected = week.flatMap(day => day.extremes).find(({ kind }) => kind === 'high');
      expect(findNextHighWater(port, week[0].startMs).timeMs).toBe(expected.timeMs);
    }),
  );
});

describe('springs and neaps', () => {
  // The Moon is full on 22 January 2027, and at last quarter on the 29th.
  test.each([
    ['2027-01-22', 'towardsSprings'],
    ['2027-01-24', 'springs'],
    ['2027-01-28', 'towardsNeaps'],
    ['2027-02-01', 'neaps'],
  ])('at Dover, two to three days behind the Moon, %s is %s', (date, expectedStage) => {
    expect(predictTideDay(dover, date).cycle.stage).toBe(expectedStage);
  });

  test('the range at springs exceeds the range at the adjacent neaps', () => {
    assertProperty(
      fc.property(anyDate, date => {
        const { nextSpringsMs, nextNeapsMs } = predictTideDay(dover, date).cycle;
        const [springRangeM, neapRangeM] = [nextSpringsMs, nextNeapsMs]
          .map(timeMs => predictTideDay(dover, getZoneDate(timeMs, dover.timeZone)))
          .map(day => day.maxHeightM - day.minHeightM);
        expect(springRangeM).toBeGreaterThan(neapRangeM);
      }),
    );
  });

  test("Doha's range follows the Moon's declination, and Dover's does not", () => {
    const doha = portCatalog.getById('doha');

    expect(predictTideDay(doha, '2027-01-08').cycle.isDeclinational).toBe(true);
    expect(predictTideDay(dover, '2027-01-08').cycle.isDeclinational).toBe(false);
  });
});

describe('windows above a height', () => {
  const { curve, startMs, endMs } = predictTideDay(dover, '2027-01-08');

  test('a height below low water gives the whole day', () => {
    expect(findWindowsAbove(curve, 0)).toEqual([{ startMs, endMs }]);
  });

  test('a height above high water gives no window', () => {
    expect(findWindowsAbove(curve, 8)).toEqual([]);
  });

  test('the tide is above the height inside the windows, and below it outside', () => {
    assertProperty(
      fc.property(anyPort, anyDate, fc.integer({ min: 1, max: 99 }), (port, date, percent) => {
        const day = predictTideDay(port, date);
        const thresholdM = day.minHeightM + ((day.maxHeightM - day.minHeightM) * percent) / 100;
        const windows = findWindowsAbove(day.curve, thresholdM);
        const isInside = ({ timeMs }) =>
          windows.some(range => timeMs >= range.startMs && timeMs <= range.endMs);

        const points = day.curve.heightsM.map((_, index) => getCurvePoint(day.curve, index));
        expect(points.map(isInside)).toEqual(points.map(point => point.heightM >= thresholdM));
        for (const timeMs of windows.flatMap(range => [range.startMs, range.endMs])) {
          expect(predictTideHeight(port, timeMs)).toBeGreaterThan(thresholdM - 0.003);
        }
      }),
    );
  });
});
