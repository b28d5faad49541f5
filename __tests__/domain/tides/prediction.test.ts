import fc from 'fast-check';
import { portCatalog } from '../../../src/catalog/ports';
import { getCurvePoint, predictTideCurve } from '../../../src/domain/tides/tideCurve';
import { findTideExtremes } from '../../../src/domain/tides/tideExtremes';
import {
  computeTideWorking,
  isTideRising,
  predictTideHeight,
} from '../../../src/domain/tides/tideWorking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import noaa from '../../fixtures/noaaBostonTides.json';
import { assertProperty } from '../../support/assertProperty';

const boston = portCatalog.getById('boston');
const startMs = Date.parse(noaa.start);
const anyPort = fc.constantFrom(...portCatalog.listAll());
const anyTimeMs = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });

describe("against NOAA's predictions for Boston", () => {
  test('hourly heights are within 2 cm RMS', () => {
    const squaredErrorSum = noaa.hourlyHeightsM
      .map((expectedM, index) => predictTideHeight(boston, startMs + index * HOUR_MS) - expectedM)
      .reduce((sum, errorM) => sum + errorM ** 2, 0);

    expect(Math.sqrt(squaredErrorSum / noaa.hourlyHeightsM.length)).toBeLessThan(0.02);
  });

  test('each high and low water is within 3 minutes and 3 cm', () => {
    const extremes = findTideExtremes(predictTideCurve(boston, startMs, startMs + 31 * DAY_MS));

    expect(extremes.map(({ kind }) => kind)).toEqual(noaa.extremes.map(({ kind }) => kind));
    noaa.extremes.forEach((expected, index) => {
      const { timeMs, heightM } = extremes[index];
      expect(Math.abs(timeMs - Date.parse(expected.time))).toBeLessThanOrEqual(3 * MINUTE_MS);
      expect(Math.abs(heightM - expected.heightM)).toBeLessThan(0.03);
    });
  });
});

test('the quantities that the working lists reproduce the height', () => {
  assertProperty(
    fc.property(anyPort, anyTimeMs, (port, timeMs) => {
      const { terms, elapsedHours } = computeTideWorking(port, timeMs);
      let heightM = port.datumM;
      for (const { constituent, nodeFactor, equilibriumArgumentDeg } of terms) {
        const { ampM, phaseDeg, speedDegPerHr } = constituent;
        const angleDeg = speedDegPerHr * elapsedHours + equilibriumArgumentDeg - phaseDeg;
        heightM += nodeFactor * ampM * Math.cos((angleDeg * Math.PI) / 180);
      }
      expect(predictTideHeight(port, timeMs)).toBeCloseTo(heightM, 9);
    }),
  );
});

test('each point of a curve has the height of the working at its time', () => {
  assertProperty(
    fc.property(anyPort, anyTimeMs, fc.nat(480), (port, timeMs, index) => {
      const point = getCurvePoint(predictTideCurve(port, timeMs, timeMs + 2 * DAY_MS), index);
      expect(point.timeMs).toBe(timeMs + index * 6 * MINUTE_MS);
      expect(point.heightM).toBeCloseTo(predictTideHeight(port, point.timeMs), 8);
    }),
  );
});

test('a curve that ends before it starts is empty', () => {
  expect(predictTideCurve(boston, startMs, startMs - 1).heightsM).toEqual([]);
});

test('a turning point midway between two steps is found once', () => {
  const curve = { startMs: 0, stepMs: 6 * MINUTE_MS, heightsM: [0, 1, 1, 0] };

  expect(findTideExtremes(curve)).toEqual([
    { timeMs: 9 * MINUTE_MS, heightM: 1.125, kind: 'high' },
  ]);
});

test('the tide rises before a high water and falls after it', () => {
  const highWaterMs = Date.parse(noaa.extremes.find(({ kind }) => kind === 'high').time);

  expect(isTideRising(computeTideWorking(boston, highWaterMs - 5 * MINUTE_MS))).toBe(true);
  expect(isTideRising(computeTideWorking(boston, highWaterMs + 5 * MINUTE_MS))).toBe(false);
});

test('an unknown constituent is an error, and is not left out of the sum', () => {
  const port = { ...boston, constituents: [{ ...boston.constituents[0], name: 'X9' }] };

  expect(() => predictTideHeight(port, startMs)).toThrow('Unknown tidal constituent "X9"');
});
