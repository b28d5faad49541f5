import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { normalizeSignedAngle, toRadians } from '../../../src/domain/geodesy/angles';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { isOnLand } from '../../../src/domain/map/coastline';
import { isInsideRings } from '../../../src/domain/map/isInsideRings';
import { projectPosition } from '../../../src/domain/map/mercator';
import { EQUATOR_LENGTH_NM } from '../../../src/domain/map/viewport';
import { computeOffsetNm } from '../../../src/domain/radar/computeOffsetNm';
import { extractCoast } from '../../../src/domain/radar/extractCoast';
import { getMagnitude, subtractVectors } from '../../../src/domain/radar/planeVector';
import { assertProperty } from '../../support/assertProperty';

const bearingArbitrary = fc.integer({ min: 0, max: 359 });

function computeMercatorOffsetNm(origin, position) {
  const worldSideNm = EQUATOR_LENGTH_NM * Math.cos(toRadians(origin.lat));
  return {
    east: (normalizeSignedAngle(position.lon - origin.lon) / 360) * worldSideNm,
    north: (projectPosition(origin).y - projectPosition(position).y) * worldSideNm,
  };
}

function isDrawnAsLand({ originPoint, nmPerUnit, landRings, isletRings }, { east, north }) {
  const point = { x: originPoint.x + east / nmPerUnit, y: originPoint.y - north / nmPerUnit };
  const isInside = rings =>
    isInsideRings(
      point,
      rings.map(ring => [...ring, ring[0]]),
    );
  return isInside(landRings) || isletRings.some(ring => isInside([ring]));
}

test.each([
  ['off Dubai', { lat: 25.2, lon: 55.1 }],
  ['at a tile boundary off Musandam', { lat: 26.25, lon: 56.26 }],
  ['at the 180th meridian in Fiji', { lat: -16.8, lon: 179.97 }],
])("the land %s lies where the basemap's does", (_name, origin) => {
  const coasts = extractCoast(basemap, origin, 13);
  assertProperty(
    fc.property(bearingArbitrary, fc.integer({ min: 0, max: 22_000 }), (bearingDeg, distanceM) => {
      const position = computeDestination(origin, bearingDeg, distanceM);
      const offsetNm = computeMercatorOffsetNm(origin, position);
      expect(coasts.some(coast => isDrawnAsLand(coast, offsetNm))).toBe(
        isOnLand(basemap, position),
      );
    }),
  );
});

test("up to 24 NM and 60° of latitude, the coast is within 1% of the range of a target's plot", () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -60, max: 60 }),
      bearingArbitrary,
      fc.integer({ min: 1, max: 24 }),
      (lat, bearingDeg, rangeNm) => {
        const origin = { lat, lon: 55 };
        const position = computeDestination(origin, bearingDeg, rangeNm * 1852);
        const errorNm = subtractVectors(
          computeMercatorOffsetNm(origin, position),
          computeOffsetNm(origin, position),
        );
        expect(getMagnitude(errorNm)).toBeLessThan(rangeNm / 100);
      },
    ),
  );
});
