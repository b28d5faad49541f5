import fc from 'fast-check';
import { formatPosition } from '../../../src/domain/geodesy/formatPosition';
import { parseCoordinate, parsePosition } from '../../../src/domain/geodesy/parsePosition';
import { positionSchema } from '../../../src/domain/geodesy/position';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

function expectPosition(text, lat, lon, precision = 9) {
  expect(parsePosition(text)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(lat, precision), lon: expect.closeTo(lon, precision) },
  });
}

describe('parsePosition', () => {
  test.each([
    "26°34.5'N 056°15.0'E",
    '26 34.5 N 56 15 E',
    '26.575, 56.25',
    '26.575,56.25',
    '26.575\t56.25\n',
    '(26.575, 56.25)',
    '+26.575 +56.25',
    '26.575° N, 56.25° E',
    '26,575 56,25',
    '26,575; 56,25',
    '26,575, 56,25',
    '26 34.5 56 15',
    '26 34 30, 56 15 00',
    `26°34'30"N 56°15'00"E`,
    `26°34'30" 56°15'`,
    "26°34'30''N 56°15'E",
    '26º 34’ 30” n / 56º 15’ e',
    '26:34:30N 56:15:00E',
    '26d34m30sN 56d15m00sE',
    '26 deg 34.5 min North, 56 degrees 15 minutes East',
    'N26 34.500 E056 15.000',
    "N 26°34.5' E 56°15'",
    'N26.575E56.25',
    '26-34.5N 056-15.0E.',
    '26°34′·50N., 56°15′·00E.',
    "26°34,5'N 056°15,0'Ø",
    '2634.5N 05615.0E',
    '263430N0561500E',
    '2634.500,N,05615.000,E',
    '056°15.0′E 26°34.5′N',
    'Lat: 26.575 Long: 56.25',
    'lng=56.25, lat=26.575',
    'Latitude 26 34.5 N, Longitude 56 15 E',
    'geo:26.575,56.25;u=10',
    'geo:0,0?q=26.575,56.25',
    'https://maps.example/?q=26.575%2C56.25&z=12',
    '٢٦٫٥٧٥، ٥٦٫٢٥',
    '۲۶ ۳۴٫۵ N ۵۶ ۱۵ E',
    '٢٦°٣٤٫٥′ ش ٥٦°١٥′ ق',
    '26 34.5 شمالاً 56 15 شرقًا',
    '26 درجة 34.5 دقيقة شمال، 56 درجة 15 دقيقة شرق',
    'خط العرض: 26.575 خط الطول: 56.25',
    '\u200f\u206626°34.5′N\u00a0056°15.0′E\u2069',
  ])('reads %j', text => expectPosition(text, 26.575, 56.25));

  test.each([
    '0 30 S 70 45 W',
    '-0.5, -70.75',
    '−0 30 −70 45',
    'S0 30 W70 45',
    '0 30 ج 70 45 غ',
    '0 30 جنوبًا 70 45 غربًا',
  ])('reads %j as south and west', text => expectPosition(text, -0.5, -70.75));

  test.each([
    [' ', 'empty'],
    ["26°60.0'N 056°15.0'E", 'minutes_range'],
    ['26 34 60 N 56 15 00 E', 'minutes_range'],
    ['2660N 05615E', 'minutes_range'],
    ['90 00.1 N 56 15 E', 'latitude_range'],
    ['26, 180.01', 'longitude_range'],
    ['26 N 56 S', 'conflicting_hemisphere'],
    ['-26 N 56 E', 'conflicting_hemisphere'],
    ['26 34.5 N 56 15', 'missing_hemisphere'],
    ['26,5,56', 'ambiguous'],
    ["26°34.5'", 'unrecognized'],
    ["26° 34.5'", 'unrecognized'],
    ['26° 34.5', 'unrecognized'],
    ['Lat 26 34.5', 'missing_hemisphere'],
    ["26°34'5N 56°15'0E", 'unrecognized'],
    ['26-34', 'unrecognized'],
    ['26 34 56', 'unrecognized'],
    ['26.5 30 N 56 15 E', 'unrecognized'],
    ['Muscat', 'unrecognized'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parsePosition(text)).toEqual({ ok: false, errorCode });
  });

  test('refuses a pasted document', () => {
    expect(parsePosition('1 '.repeat(1_000_000)).ok).toBe(false);
  });

  test('reads back any formatted position', () => {
    assertProperty(
      fc.property(positionArbitrary, position => {
        expectPosition(formatPosition(position, 3), position.lat, position.lon, 4);
      }),
    );
  });

  test('never returns a position out of range', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'01689  .,-°NSEW'), maxLength: 14 });
    assertProperty(
      fc.property(textArbitrary, text => {
        const result = parsePosition(text);
        expect(!result.ok || positionSchema.safeParse(result.value).success).toBe(true);
      }),
      3000,
    );
  });
});

describe('parseCoordinate', () => {
  test('reads one cell of a route file', () => {
    expect(parseCoordinate('076 45.000W', 'lon')).toEqual({ ok: true, value: -76.75 });
  });

  test('refuses a longitude given as a latitude', () => {
    expect(parseCoordinate('56 15 E', 'lat').errorCode).toBe('conflicting_hemisphere');
  });
});

describe('formatPosition', () => {
  test('pads degrees and minutes', () => {
    expect(formatPosition({ lat: -6.05, lon: -6.25 })).toBe('06°03.0′S 006°15.0′W');
  });

  test('carries minutes that round to 60', () => {
    expect(formatPosition({ lat: 25.99999, lon: 55.99999 })).toBe('26°00.0′N 056°00.0′E');
  });
});
