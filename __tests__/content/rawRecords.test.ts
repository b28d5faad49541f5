import dover from '../../content/ports/dover.json';
import stars from '../../content/stars.json';
import powerVessels from '../../content/vessels/1-power.json';
import { portCatalog } from '../../src/catalog/ports';
import { starCatalog } from '../../src/catalog/stars';
import { computeBodyPosition } from '../../src/domain/celestial/computeBodyPosition';
import { getVisibleLights } from '../../src/domain/lights/getVisibleLights';
import { predictTideCurve } from '../../src/domain/tides/tideCurve';
import { DAY_MS } from '../../src/domain/time';

const TIME_MS = Date.UTC(2027, 2, 28, 10);

test.each([
  [0, 'white white green red'],
  [112, 'white white green'],
  [113, 'white'],
  [247, 'white'],
  [248, 'white white red'],
  [360, 'white white green red'],
])('an unparsed vessel record shows from %d° the lights "%s"', (bearingDeg, expectedColors) => {
  const lights = getVisibleLights(powerVessels[0], bearingDeg);
  expect(lights.map(({ color }) => color).join(' ')).toBe(expectedColors);
});

test("an unparsed port record gives the catalog port's curve", () => {
  expect(predictTideCurve(dover, TIME_MS, TIME_MS + DAY_MS)).toEqual(
    predictTideCurve(portCatalog.getById('dover'), TIME_MS, TIME_MS + DAY_MS),
  );
});

test("each unparsed star record gives the catalog star's position", () => {
  expect(stars.map(star => computeBodyPosition(star, TIME_MS))).toEqual(
    stars.map(({ id }) => computeBodyPosition(starCatalog.getById(id), TIME_MS)),
  );
});
