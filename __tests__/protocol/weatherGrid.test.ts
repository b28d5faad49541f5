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

const encodeAndDecode = values =>
  decodeWeatherGrid(encodeWeatherGrid(createSmallGrid(values))).fields;

test.each([
  { field: 'windKn', maxValue: 120, minError: 0, maxError: 0.5 },
  { field: 'waveM', maxValue: 15, minError: 0, maxError: 0.06 },
  { field: 'visibilityM', maxValue: 24_000, minError: -100, maxError: 0 },
  { field: 'windFromDeg', maxValue: 360, minError: -0.75, maxError: 0.75 },
])(
  'encoding changes $field by $minError to $maxError',
  ({ field, maxValue, minError, maxError }) => {
    const valueArbitrary = fc.nat(1500).map(step => (maxValue * step) / 1500);
    assertProperty(
      fc.property(fc.array(valueArbitrary, { minLength: 8, maxLength: 8 }), values => {
        const errors = encodeAndDecode(values)[field].map((value, index) => value - values[index]);
        return errors.every(error => error > minError - 1e-4 && error < maxError + 1e-4);
      }),
    );
  },
);

test('encoding keeps an unknown value unknown', () => {
  const windsKn = [NaN, 0, 60, NaN, 0, NaN, 5, NaN];
  expect([...encodeAndDecode(windsKn).windKn]).toEqual(windsKn);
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
