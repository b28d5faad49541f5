import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { isOnLand } from '../../../src/domain/map/coastline';
import { isInsideRings } from '../../../src/domain/map/isInsideRings';
import { computeOffsetNm } from '../../../src/domain/radar/computeOffsetNm';
import { extractCoast } from '../../../src/domain/radar/extractCoast';
import { assertProperty } from '../../support/assertProperty';

const toPoint = ({ east, north }) => ({ x: east, y: north });

function isDrawnAsLand({ landRings, isletRings }, offsetNm) {
  const isInside = rings =>
    isInsideRings(
      toPoint(offsetNm),
      rings.map(ring => [...ring, ring[0]].map(toPoint)),
    );
  return isInside(landRings) || isletRings.some(ring => isInside([ring]));
}

test.each([
  ['off Dubai', { lat: 25.2, lon: 55.1 }],
  ['at a tile boundary off Musandam', { lat: 26.25, lon: 56.26 }],
  ['at the 180th meridian in Fiji', { lat: -16.8, lon: 179.97 }],
  ['among the fjords at 70° N', { lat: 70, lon: 20 }],
  ['off Svalbard at 78° N', { lat: 78.2, lon: 14.5 }],
])("the land %s lies where the basemap's does", (_name, origin) => {
  const coast = extractCoast(basemap, origin, 25);
  assertProperty(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 0, max: 24 * 1852 }),
      (bearingDeg, distanceM) => {
        const position = computeDestination(origin, bearingDeg, distanceM);
        expect(isDrawnAsLand(coast, computeOffsetNm(origin, position))).toBe(
          isOnLand(basemap, position),
        );
      },
    ),
  );
});
