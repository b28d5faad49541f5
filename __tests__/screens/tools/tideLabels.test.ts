import fc from 'fast-check';
import { portCatalog } from '../../../src/catalog/ports';
import { getCurvePoint } from '../../../src/domain/tides/tideCurve';
import { joinDayCurves, predictTideDays } from '../../../src/domain/tides/tideDay';
import { addDaysToDate } from '../../../src/domain/timeZones';
import { isLabelInView } from '../../../src/screens/tools/Tide/scene/isLabelInView';
import { layOutExtremeLabels } from '../../../src/screens/tools/Tide/scene/layOutExtremeLabels';
import { createSceneScale, findDaysInView } from '../../../src/screens/tools/Tide/scene/sceneScale';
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
      (port, dayIndex, size) => {
        const days = predictTideDays(port, addDaysToDate('2027-01-01', dayIndex), 3);
        const scale = createSceneScale({
          area: { ...size, insets: INSETS },
          days,
          headlineHeight: 90,
          labelScale: 1,
        });
        const { labelWidth, labelHeight, unitsPerMs, axisY, getY } = scale;
        const labels = layOutExtremeLabels(days, scale);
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

  test.each([
    [200, 'heightAxis', true],
    [365, null, true],
    [370, null, false],
    [50, 'heightAxis', false],
    [50, null, true],
    [150, 'timeBadge', false],
  ])('a label at x = %d with the obstacle %s is in view: %s', (x, obstacle, expected) => {
    const centerMs = (x - scale.cursorX) / scale.unitsPerMs;

    expect(isLabelInView({ centerMs, width: 58, obstacle }, 0, scale)).toBe(expected);
  });

  test.each([
    ['02:00', 0, 1],
    ['06:00', 0, 2],
    ['12:00', 1, 2],
  ])('at %s on the second day, days %d to %d are in view', (time, firstIndex, lastIndex) => {
    const shownMs = Date.parse(`2027-01-08T${time}+04:00`);

    expect(findDaysInView(days, shownMs, scale)).toEqual({ firstIndex, lastIndex });
  });
});
