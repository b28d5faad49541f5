import fc from 'fast-check';
import { createWaypoint, normalizeName } from '../../../src/domain/passages/passage';
import { formatRouteFile } from '../../../src/domain/routeFiles/formatRouteFile';
import { parseRouteFile } from '../../../src/domain/routeFiles/parseRouteFile';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

const nameArbitrary = fc
  .array(
    fc.constantFrom(
      ...'=+-@\'",;|\t\n<>&#؛ 0',
      '&amp;',
      '&#65;',
      ']]>',
      'مسقط',
      '🚢',
      'Total',
      'Lat',
      'Lon',
      'true',
    ),
  )
  .map(parts => normalizeName(parts.join('')));
const routeArbitrary = fc.record({
  name: nameArbitrary,
  waypoints: fc.array(
    fc
      .tuple(positionArbitrary, nameArbitrary)
      .map(([position, name]) => createWaypoint(position, name)),
    { minLength: 2 },
  ),
});

test.each(['gpx', 'csv'])('a %s export imports unchanged', format => {
  assertProperty(
    fc.property(routeArbitrary, route => {
      expect(parseRouteFile(formatRouteFile(route, format).text)).toEqual({
        ok: true,
        value: route,
      });
    }),
  );
});

test('a name that resembles a header with another delimiter imports unchanged', () => {
  const route = { name: '', waypoints: [{ name: 'Lat;Lon;', lat: 1, lon: 2 }] };
  expect(parseRouteFile(formatRouteFile(route, 'csv').text).value).toEqual(route);
});

test('in CSV a formula stays text', () => {
  const route = { name: '', waypoints: [{ name: '=1+1', lat: 5.5, lon: 6.5 }] };
  expect(formatRouteFile(route, 'csv').text).toContain(`"'=1+1",5.5`);
});

test('in CSV a negative coordinate stays a number', () => {
  const route = { name: '', waypoints: [{ name: 'A', lat: -5.5, lon: -6.5 }] };
  expect(formatRouteFile(route, 'csv').text).toContain('A,-5.5,-6.5');
});

test.each([
  ['../Muscat / صور #2', 'Muscat-صور-2.gpx'],
  ['?', 'passage.gpx'],
])('the passage %s is exported as %s', (name, expectedFileName) => {
  expect(formatRouteFile({ name, waypoints: [] }, 'gpx').name).toBe(expectedFileName);
});
