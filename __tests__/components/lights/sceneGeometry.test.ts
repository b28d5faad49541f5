import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { layOutSectorArcs } from '../../../src/components/lights/sectorArcs';
import { fitVessel, getCanvasPoint } from '../../../src/components/lights/vesselPlacement';
import { projectLights } from '../../../src/domain/lights/getVisibleLights';
import { isBearingInArc } from '../../../src/domain/lights/light';
import { projectHull } from '../../../src/domain/lights/projectHull';
import { assertProperty } from '../../support/assertProperty';

const FRAME = { centerX: 150, waterlineY: 150, width: 300, height: 150 };
const vesselIds = fc.constantFrom(...vesselCatalog.listAll().map(vessel => vessel.id));
const bearings = fc.integer({ min: 1, max: 359 });

test.each([
  [0, 12],
  [90, 64],
])('from %d° a ship of 64 m by 12 m is %d m wide', (bearingDeg, expectedWidthM) => {
  const { parts } = projectHull(vesselCatalog.getById('power-driven-50m-or-more'), bearingDeg);
  const offsetsM = parts.flatMap(part => part.outline).map(point => point.rightM);
  expect(Math.max(...offsetsM) - Math.min(...offsetsM)).toBeCloseTo(expectedWidthM);
});

test('every light stays inside the frame from every bearing', () => {
  assertProperty(
    fc.property(vesselIds, bearings, (vesselId, bearingDeg) => {
      const vessel = vesselCatalog.getById(vesselId);
      const placement = fitVessel(vessel, bearingDeg, FRAME);
      return projectLights(vessel, bearingDeg)
        .map(light => getCanvasPoint(light, placement))
        .every(
          ({ x, y }) => x >= 0 && x <= FRAME.width && Math.round(y) >= 0 && y <= FRAME.waterlineY,
        );
    }),
    2000,
  );
});

test('no arc of the sector view covers another', () => {
  assertProperty(
    fc.property(vesselIds, bearings, (vesselId, bearingDeg) => {
      const radii = layOutSectorArcs(vesselCatalog.getById(vesselId).lights)
        .filter(arc => isBearingInArc(arc.light, bearingDeg))
        .map(arc => arc.radius);
      return new Set(radii).size === radii.length;
    }),
    2000,
  );
});
