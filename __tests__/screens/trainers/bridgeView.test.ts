import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { getApparentVessel, getHiddenHeightM } from '../../../src/domain/encounters/appearance';
import { getTrueBearingDeg } from '../../../src/domain/encounters/geometry';
import { normalizeBearing } from '../../../src/domain/geodesy/angles';
import { getVisibleLights } from '../../../src/domain/lights/getVisibleLights';
import {
  createPose,
  getReferenceDeg,
  interpolatePose,
} from '../../../src/screens/trainers/simulator/EncounterBridge/pose';
import { listLabelBearingsDeg } from '../../../src/screens/trainers/simulator/EncounterBridge/view/tapeGeometry';
import {
  createViewGeometry,
  getBearingX,
  isSameDrawing,
} from '../../../src/screens/trainers/simulator/EncounterBridge/view/viewGeometry';
import { assertProperty } from '../../support/assertProperty';
import { buildShip } from '../../support/encounters';

test('every vessel is redrawn at each edge of a light’s arc', () => {
  for (const { id: vesselId } of vesselCatalog.listAll()) {
    const vessel = getApparentVessel(buildShip({ vesselId }), 1, undefined);
    for (const edgeDeg of vessel.lights.flatMap(light => [light.arcStartDeg, light.arcEndDeg])) {
      const [before, after] = [-0.01, 0.01].map(offsetDeg => ({
        vessel,
        rangeNm: 1,
        isMakingWay: true,
        aspectDeg: normalizeBearing(edgeDeg + offsetDeg),
      }));
      const drawnSighting = isSameDrawing(before, after) ? before : after;
      expect(getVisibleLights(vessel, drawnSighting.aspectDeg)).toEqual(
        getVisibleLights(vessel, after.aspectDeg),
      );
    }
  }
});

test('the UI thread puts a target on the simulation’s bearing', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 359 }), bearingDeg => {
      const [own, target] = [buildShip(), buildShip({ bearingDeg, rangeNm: 2 })];
      const pose = createPose({ timeS: 0, own, targets: [target] });
      expect(normalizeBearing(getReferenceDeg(pose, 0))).toBeCloseTo(
        getTrueBearingDeg(own, target),
      );
    }),
  );
});

test('a pose between two ticks lies between theirs', () => {
  const start = createPose({ timeS: 0, own: buildShip(), targets: [] });
  const end = createPose({ timeS: 4, own: buildShip({ courseDeg: 8, rangeNm: 2 }), targets: [] });
  expect(interpolatePose(start, end, 1).own).toMatchObject({ north: 0.5, headingDeg: 2 });
});

test('a bearing to starboard is right of the centre, also across north', () => {
  const geometry = createViewGeometry({ width: 380, height: 400, topInset: 56, targetCount: 1 });
  expect(getBearingX(geometry, 355, 5)).toBe(240);
});

test('a vessel is hull down only beyond the horizon', () => {
  const observer = { vessel: { hull: { lengthM: 90 } } };
  expect(getHiddenHeightM(observer, 6)).toBe(0);
  expect(getHiddenHeightM(observer, 10.4)).toBeCloseTo(4);
});

test('the compass tape omits a label that an edge would cut or a marker would cover', () => {
  const geometry = createViewGeometry({
    width: 390,
    height: 440,
    topInset: 56,
    leftInset: 0,
    isMagnified: false,
    targetCount: 1,
  });
  const pose = { timeS: 0, own: { east: 0, north: 0, headingDeg: 215, speedKn: 12 }, targets: [] };

  expect(listLabelBearingsDeg(geometry, pose, 227.5, undefined)).toEqual([200, 230, 240, 250, 260]);
});
