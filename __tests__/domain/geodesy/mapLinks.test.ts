import fc from 'fast-check';
import { formatPosition } from '../../../src/domain/geodesy/formatPosition';
import { parsePosition } from '../../../src/domain/geodesy/parsePosition';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

const MAP_URL = 'https://maps.example/';

const pinLinkArbitrary = fc.constantFrom(
  `${MAP_URL}?q=%s`,
  `${MAP_URL}search/?api=1&query=%s&zoom=12`,
  `${MAP_URL}?ll=1.5,2.5&q=%s#top`,
  `${MAP_URL}?ll=%s&q=Anchorage`,
  'geo:0,0?z=12&q=%s',
);

function expectPosition(text, lat, lon, precision = 9) {
  expect(parsePosition(text)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(lat, precision), lon: expect.closeTo(lon, precision) },
  });
}

test.each([
  ['geo:50.5,-5.0E-4', 50.5, -0.0005],
  ['geo:5e-4,56.2', 0.0005, 56.2],
  ['geo:0,0?z=12&q=26.5,56.2', 26.5, 56.2],
  ['geo:0,0?z=12&amp;q=26.5,56.2', 26.5, 56.2],
  ['geo:0,0?q=26.5,56.2(Berth+5)', 26.5, 56.2],
  ['geo:26.5,56.2?z=12', 26.5, 56.2],
  ['geo:26.5,56.2,-30;crs=wgs84;u=10', 26.5, 56.2],
  ['geo:26.5S,56.2W', -26.5, -56.2],
  ['geo:26,5,56,2', 26.5, 56.2],
  ['\u200fGEO:٢٦٫٥,5\u200e6.2\n', 26.5, 56.2],
  [`${MAP_URL}?q=26,5,56,2`, 26.5, 56.2],
  [`${MAP_URL}?q=26.5S,56.2W`, -26.5, -56.2],
  [`${MAP_URL}?q=26.5,+-56.2`, 26.5, -56.2],
  [`${MAP_URL}?q=26.5,56%2E2`, 26.5, 56.2],
  [`${MAP_URL}?q=loc:26.5+56.2`, 26.5, 56.2],
  [`${MAP_URL}?q=26%C2%B030'00%22N+56%C2%B012'00%22W`, 26.5, -56.2],
  [`${MAP_URL}?ll=20,50&q=26.5,56.2`, 26.5, 56.2],
  [`${MAP_URL}?q=Berth%205&ll=26.5,56.2`, 26.5, 56.2],
  [`We are here: ${MAP_URL}?q=26.5,56.2`, 26.5, 56.2],
])('reads %j whole', (link, lat, lon) => expectPosition(link, lat, lon));

test.each([
  [`${MAP_URL}?q=26.5,56.2W`, 'missing_hemisphere'],
  [`${MAP_URL}?q=26.5,56.2 W`, 'missing_hemisphere'],
  [`${MAP_URL}?ll=20,50&q=26.5,56.2W`, 'missing_hemisphere'],
  [`${MAP_URL}?q=26,5,56`, 'ambiguous'],
  [`${MAP_URL}?q=26.5,56.2&z=9 ${MAP_URL}?q=20,50`, 'ambiguous'],
  [`${MAP_URL}?q=12,14+Harbour+Road`, 'unrecognized'],
  [`${MAP_URL}?q=26.5,56.2%`, 'unrecognized'],
  [`${MAP_URL}?q=`, 'unrecognized'],
  ['https://yandex.example/maps/?ll=56.2,26.5', 'unrecognized'],
  ['geo:26,5,56', 'ambiguous'],
  ['geo:26.5,56.2,W', 'ambiguous'],
  ['geo:26.5,5.6E3', 'longitude_range'],
  ['geo:0,0?z=12', 'unrecognized'],
  ['geo:0,0?z=12&q=Muscat', 'unrecognized'],
  ['geo:26.5,56.2;crs=ed50', 'unrecognized'],
])('refuses %j as %s', (link, errorCode) => {
  expect(parsePosition(link)).toMatchObject({ ok: false, errorCode });
});

test('reads a link that is longer than any typed position', () => {
  expectPosition(`${MAP_URL}?q=26.5,56.2&token=${'a'.repeat(500)}`, 26.5, 56.2);
});

test('reads back any position in any notation and link', () => {
  const formatterArbitrary = fc.constantFrom(
    ({ lat, lon }) => `${lat},${lon}`,
    ({ lat, lon }) => `${lat.toExponential()},${lon.toExponential()}`,
    position => formatPosition(position, 3),
  );
  assertProperty(
    fc.property(
      positionArbitrary,
      formatterArbitrary,
      pinLinkArbitrary,
      (position, format, link) => {
        const text = link.replace('%s', encodeURIComponent(format(position)));
        expectPosition(text, position.lat, position.lon, 4);
      },
    ),
    1000,
  );
});

test('a link gives the same result as its whole value typed alone', () => {
  const suffixArbitrary = fc.string({ unit: fc.constantFrom(...'059 .,-°NSW'), maxLength: 6 });
  assertProperty(
    fc.property(
      positionArbitrary,
      suffixArbitrary,
      pinLinkArbitrary,
      ({ lat, lon }, suffix, link) => {
        const text = `${lat.toFixed(3)},${lon.toFixed(3)}${suffix}`;
        expect(parsePosition(link.replace('%s', encodeURIComponent(text)))).toEqual(
          parsePosition(text),
        );
      },
    ),
    1000,
  );
});
