import fc from 'fast-check';
import { createFakeGrid } from '../../dev/server/feeds/fakeWeather';
import { decodeWeatherGrid, encodeWeatherGrid } from '../../protocol/feeds/weatherGrid';
import { mapFields } from '../../src/domain/weather/weatherGrid';
import { WEATHER_REGIONS } from '../../src/domain/weather/weatherRegions';
import { MAX_VALUE_BYTES } from '../../src/store/persistence/storageFormat';
import { assertProperty } from '../support/assertProperty';

function createSmallGrid(values) {
  return {
    ...{ lat0: 0, lon0: 0, dLat: 1, dLon: 1, rowCount: 2, columnCount: 2 },
    fetchedAtMs: 0,
    validTimesMs: [0, 1],
    fields: mapFields(() => Float32Array.from(values)),
    seaMask: new Uint8Array(17 * 17),
  };
}

test('encoding keeps a wind within 0.25 kn, and an unknown one unknown', () => {
  const windArbitrary = fc.oneof(
    fc.constant(NaN),
    fc.nat(1200).map(tenths => tenths / 10),
  );
  assertProperty(
    fc.property(fc.array(windArbitrary, { minLength: 8, maxLength: 8 }), windsKn => {
      const { windKn } = decodeWeatherGrid(encodeWeatherGrid(createSmallGrid(windsKn))).fields;
      return windsKn.every((expectedKn, index) =>
        Number.isNaN(expectedKn)
          ? Number.isNaN(windKn[index])
          : Math.abs(windKn[index] - expectedKn) <= 0.25,
      );
    }),
  );
});

test('a grid is refused if its samples do not fill it', () => {
  const grid = encodeWeatherGrid(createSmallGrid(Array(8).fill(1)));
  expect(() => decodeWeatherGrid({ ...grid, validTimesMs: [0, 1, 2] })).toThrow(RangeError);
});

test.each(WEATHER_REGIONS)('the %s grid fits one stored value even if it is noise', region => {
  const noise = fc.sample(fc.noBias(fc.nat(250)), { numRuns: 40_009, seed: 1 });
  let index = 0;
  const grid = createFakeGrid(region, Date.UTC(2027, 0, 8, 11, 59), () =>
    mapFields(() => 100 * noise[index++ % noise.length]),
  );
  expect(JSON.stringify(grid).length).toBeLessThan(MAX_VALUE_BYTES - 1000);
});
