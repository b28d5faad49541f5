import fc from 'fast-check';
import { portCatalog } from '../../../src/catalog/ports';
import { getCurvePoint } from '../../../src/domain/tides/tideCurve';
import { joinDayCurves, predictTideDays } from '../../../src/domain/tides/tideDay';
import { addDaysToDate } from '../../../src/domain/timeZones';
import { layOutExtremeLabels } from '../../../src/screens/tools/Tide/scene/layOutExtremeLabels';
import { createSceneScale } from '../../../src/screens/tools/Tide/scene/sceneScale';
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
