import fc from 'fast-check';
import { portCatalog } from '../../../src/catalog/ports';
import { getCurvePoint } from '../../../src/domain/tides/tideCurve';
import { joinDayCurves, predictTideDays } from '../../../src/domain/tides/tideDay';
import { MINUTE_MS } from '../../../src/domain/time';
import { addDaysToDate } from '../../../src/domain/timeZones';
import { isAxisLabelCovered } from '../../../src/screens/tools/Tide/scene/isAxisLabelCovered';
import { layOutExtremeLabels } from '../../../src/screens/tools/Tide/scene/layOutExtremeLabels';
import {
  createSceneScale,
  findTilesInView,
  isSkyMarkClear,
  isTickClear,
} from '../../../src/screens/tools/Tide/scene/sceneScale';
import { assertProperty } from '../../support/assertProperty';

const INSETS = { top: 56, bottom: 20, left: 0, right: 0 };
const anySize = fc.constantFrom(
  { width: 320, height: 430 },
  { width: 420, height: 390 },
  { width: 820, height: 780 },
);

test('a label meets neither the curve, another label nor the time axis', () => {
  assertProperty(
    fc.property(
      fc.constantFrom(...portCatalog.listAll()),
      fc.nat(365),
      anySize,
      fc.option(fc.nat(1380), { freq: 3 }),
      (port, dayIndex, size, restingMinute) => {
        const days = predictTideDays(port, addDaysToDate('2027-01-01', dayIndex), 3);
        const scale = createSceneScale({
          area: { ...size, insets: INSETS },
          days,
          headlineHeight: 90,
          labelScale: 1,
        });
        const { labelWidth, labelHeight, unitsPerMs, axisY, getY } = scale;
        const restingMs =
          restingMinute === null ? null : days[1].startMs + restingMinute * MINUTE_MS;
        const labels = layOutExtremeLabels(days, scale, restingMs);
        const curve = joinDayCurves(days);
        const points = curve.heightsM.map((_, index) => getCurvePoint(curve, index));

        const isOnCurve = ({ centerMs, top }) =>
          points.some(
            ({ timeMs, heightM }) =>
              Math.abs(timeMs - centerMs) * unitsPerMs < labelWidth / 2 &&
              Math.abs(getY(heightM) - top - labelHeight / 2) < labelHeight / 2,
          );
        const isOnOtherLabel = label =>
          labels.some(
            other =>
              other !== label &&
              Math.abs(other.centerMs - label.centerMs) * unitsPerMs < labelWidth &&
              Math.abs(other.top - label.top) < labelHeight,
          );

        expect(
          labels.filter(
            label => isOnCurve(label) || isOnOtherLabel(label) || label.top + labelHeight > axisY,
          ),
        ).toEqual([]);
      },
    ),
  );
});

describe('on a phone', () => {
  const days = predictTideDays(portCatalog.getById('muscat'), '2027-01-07', 4);
  const area = { width: 390, height: 560, insets: INSETS };
  const scale = createSceneScale({ area, days, headlineHeight: 90, labelScale: 1 });

  const restingMs = Date.parse('2027-01-08T11:30+04:00');
  const getX = timeMs => scale.cursorX + (timeMs - restingMs) * scale.unitsPerMs;

  test('the turns at both edges are labelled inside the screen', () => {
    const lowLabels = layOutExtremeLabels(days, scale, restingMs).filter(
      ({ extreme }) => extreme.kind === 'low',
    );

    expect(lowLabels.map(({ extreme }) => Math.round(getX(extreme.timeMs)))).toEqual([7, 173, 364]);
    expect(lowLabels.map(({ centerMs }) => Math.round(getX(centerMs)))).toEqual([31, 173, 359]);
  });

  test.each([
    [0, false],
    [1.5, true],
    [2.5, false],
  ])('the falling curve covers the axis label of %d m: %s', (heightM, expected) => {
    const surroundings = {
      scale,
      days,
      extremeLabels: [],
      restingMs: Date.parse('2027-01-08T19:00+04:00'),
    };

    expect(isAxisLabelCovered({ bottomY: scale.getY(heightM), width: 40 }, surroundings)).toBe(
      expected,
    );
  });

  test.each([
    [5, false],
    [140, false],
    [200, true],
    [385, false],
  ])('a tick at x = %d is clear of the edges and the badge: %s', (x, expected) => {
    const centerMs = (x - scale.cursorX) / scale.unitsPerMs;

    expect(isTickClear({ centerMs, width: 18 }, 0, scale)).toBe(expected);
  });

  test.each([
    [-70, true],
    [-40, false],
    [40, false],
    [70, true],
  ])('a Moon %d points from the cursor is clear of the badge: %s', (offsetX, expected) => {
    const centerMs = offsetX / scale.unitsPerMs;

    expect(isSkyMarkClear({ centerMs, width: 30 }, 0, scale)).toBe(expected);
  });

  test.each([
    [0, 0, 0],
    [1, 0, 1],
    [-2000, -2, -1],
  ])('%d minutes from the anchor, tiles %d to %d are in view', (minutes, firstIndex, lastIndex) => {
    const cursorMs = restingMs + minutes * MINUTE_MS;

    expect(findTilesInView({ startMs: cursorMs, endMs: cursorMs }, restingMs, scale)).toEqual({
      firstIndex,
      lastIndex,
    });
  });
});
