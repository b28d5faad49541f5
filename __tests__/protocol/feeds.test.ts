import fc from 'fast-check';
import {
  getTile,
  listTilesAround,
  roundToWeatherPoint,
  weatherPointSchema,
} from '../../protocol/feeds/coarsePositions';
import { VESSEL_FEED } from '../../protocol/feeds/feeds';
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
