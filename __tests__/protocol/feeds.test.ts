import fc from 'fast-check';
import {
  getTile,
  listTilesAround,
  roundToWeatherPoint,
  weatherPointSchema,
} from '../../protocol/feeds/coarsePositions';
import { VESSEL_FEED } from '../../protocol/feeds/feeds';
import { decodeWindGrid, encodedWindGridSchema, encodeWindGrid } from '../../protocol/feeds/wind';
import { computeDestination, computeDistanceNm } from '../../src/domain/geodesy/greatCircle';
import { NAUTICAL_MILE_M } from '../../src/domain/units/convertUnits';
import { assertProperty } from '../support/assertProperty';
import { positionArbitrary } from '../support/positionArbitrary';

const anyPosition = fc.oneof(
  positionArbitrary,
  fc.record({ lat: fc.constantFrom(-90, -0.01, 90), lon: fc.constantFrom(-180, 179.96, 180) }),
);

test('every position rounds to a valid weather point nearby', () => {
  assertProperty(
    fc.property(anyPosition, position => {
      const point = weatherPointSchema.parse(roundToWeatherPoint(position));
      expect(computeDistanceNm(position, point)).toBeLessThan(4.3);
    }),
  );
});

test('every position gives a valid vessel request', () => {
  assertProperty(
    fc.property(
      anyPosition,
      position => VESSEL_FEED.requestSchema.safeParse({ tiles: listTilesAround(position) }).success,
    ),
  );
});

test('below 82° the tiles hold every target within 29.9 NM', () => {
  const ownPosition = anyPosition.filter(({ lat }) => Math.abs(lat) < 82);
  assertProperty(
    fc.property(ownPosition, fc.nat(359), (position, bearingDeg) => {
      const target = computeDestination(position, bearingDeg, 29.9 * NAUTICAL_MILE_M);
      expect(listTilesAround(position)).toContainEqual(getTile(target));
    }),
  );
});

describe('an encoded wind grid', () => {
  const VALUES_KN = [0, 3.3, -12.7, 63.5, -63.5, NaN, 0.1, 30];
  const u = Float32Array.from(VALUES_KN);
  const geometry = { lat0: 0, lon0: 0, dLat: 1, dLon: 1, rowCount: 2, columnCount: 2 };
  const grid = encodeWindGrid({ ...geometry, validTimesMs: [0, 1], u, v: u }, 0);

  test('keeps 127 steps up to its strongest wind, and keeps unknown values unknown', () => {
    expect([...decodeWindGrid(encodedWindGridSchema.parse(grid)).u]).toEqual([
      0,
      3.5,
      -12.5,
      63.5,
      -63.5,
      NaN,
      0,
      30,
    ]);
  });

  test('is invalid if its samples do not fill it', () => {
    expect(encodedWindGridSchema.safeParse({ ...grid, rowCount: 3 }).success).toBe(false);
  });
});
