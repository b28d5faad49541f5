import fc from 'fast-check';
import { areLabelsOverlapping } from '../../../src/components/diagrams/layOutLabels';
import { computeSkyDay } from '../../../src/domain/celestial/computeSkyDay';
import { addDaysToDate } from '../../../src/domain/timeZones';
import { layOutDomeLabels } from '../../../src/screens/tools/celestial/Sights/sky/layOutDomeLabels';
import {
  buildEventLabels,
  buildLabelClipPath,
} from '../../../src/screens/tools/celestial/SunAndMoon/sky/skyChartLabels';
import { createSkyChartScale } from '../../../src/screens/tools/celestial/SunAndMoon/sky/skyChartScale';
import { assertProperty } from '../../support/assertProperty';

const TIME_LABEL_SIZE = { width: 33, height: 12 };

test("an event's label meets neither the horizon nor the Sun's path", () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -82, max: 82 }),
      fc.nat(365),
      fc.constantFrom(1, 2),
      (lat, dayIndex, textScale) => {
        const skyDay = computeSkyDay({ lat, lon: 0 }, addDaysToDate('2027-01-01', dayIndex), 0);
        const { range, sunDay, moonDay } = skyDay;
        const scale = createSkyChartScale(range, [...sunDay.path, ...moonDay.path]);
        const coversPoint = (label, x, y) =>
          Math.abs(label.x - x) < (TIME_LABEL_SIZE.width * textScale) / 2 &&
          Math.abs(label.y - y) < (TIME_LABEL_SIZE.height * textScale) / 2;

        const collidingLabels = buildEventLabels(skyDay, 0, scale, '', textScale).filter(
          label =>
            coversPoint(label, label.x, scale.getY(0)) ||
            sunDay.path.some(({ timeMs, altitudeDeg }) =>
              coversPoint(label, scale.getX(timeMs), scale.getY(altitudeDeg)),
            ),
        );

        expect(collidingLabels).toEqual([]);
      },
    ),
    300,
  );
});

test("the clip of the cursor and the Moon's path has a hole at a label", () => {
  expect(buildLabelClipPath([{ x: 110, y: 20 }], 1)).toBe('M0 0H358V226H0ZM92 12V28H128V12Z');
});

test('the names of stars never overlap on the dome', () => {
  const anyCoordinate = fc.integer({ min: 60, max: 240 });
  assertProperty(
    fc.property(
      fc.array(fc.record({ x: anyCoordinate, y: anyCoordinate }), { minLength: 20 }),
      points => {
        const markers = points.map(point => ({
          ...point,
          text: 'Aldebaran',
          fontSize: 11,
          markerRadius: 2,
          isOptional: true,
        }));

        const { labels } = layOutDomeLabels(markers, [], 150, 150);

        expect(labels).not.toEqual([]);
        expect(
          labels.filter(label =>
            labels.some(other => other !== label && areLabelsOverlapping(label, other)),
          ),
        ).toEqual([]);
      },
    ),
  );
});
