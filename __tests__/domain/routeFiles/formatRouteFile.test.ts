import fc from 'fast-check';
import { createWaypoint, normalizeName } from '../../../src/domain/passages/passage';
import { formatRouteFile } from '../../../src/domain/routeFiles/formatRouteFile';
import { parseRouteFile } from '../../../src/domain/routeFiles/parseRouteFile';
import { completeTask } from '../../../src/domain/task';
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
const optionsArbitrary = fc.record(
  {
    isGreatCircle: fc.boolean(),
    speedKn: fc.integer({ min: 5, max: 400 }).map(tenths => tenths / 10),
    stayMs: fc.nat(43_200).map(minutes => minutes * 60_000),
  },
  { requiredKeys: [] },
);
const PLAN = { name: '', speedKn: 12, departAtMs: Date.UTC(2027, 0, 8, 6) };
const planArbitrary = fc
  .record({
    name: nameArbitrary,
    waypoints: fc.array(
      fc
        .tuple(positionArbitrary, nameArbitrary, optionsArbitrary)
        .map(values => createWaypoint(...values)),
      { minLength: 2 },
    ),
  })
  .map(route => ({ ...PLAN, ...route }));

const wrapLongitude = waypoint => ({
  ...waypoint,
  lon: waypoint.lon === 180 ? -180 : waypoint.lon,
});
const formatWaypoints = (waypoints, format) =>
  completeTask(formatRouteFile({ ...PLAN, waypoints }, format)).text;

test.each(['rtz', 'gpx', 'csv'])(
  'a %s export imports with its names, sailings, speeds and stays',
  format => {
    assertProperty(
      fc.property(planArbitrary, plan => {
        const [first, ...others] = plan.waypoints;
        const { name, waypoints, warnings } = parseRouteFile(
          completeTask(formatRouteFile(plan, format)).text,
        ).value;
        expect({ name, waypoints: waypoints.map(wrapLongitude), warnings }).toEqual({
          name: plan.name,
          waypoints: [
            createWaypoint(first, first.name),
            ...others.map(waypoint => ({ speedKn: 12, ...waypoint })),
          ].map(wrapLongitude),
          warnings: [],
        });
      }),
    );
  },
);

test('RTZ keeps the departure', () => {
  const text = formatWaypoints([{ name: 'A', lat: 1, lon: 2 }], 'rtz');
  expect(parseRouteFile(text).value.departAtMs).toBe(PLAN.departAtMs);
});

test.each(['rtz', 'gpx'])('%s has 180° as −180, which its schema allows', format => {
  expect(formatWaypoints([{ name: '', lat: 0, lon: 180 }], format)).toContain('lon="-180"');
});

test.each(['Lat;Lon;', 'Total'])('a waypoint named %s imports unchanged from CSV', name => {
  const waypoints = [{ name, lat: 1, lon: 2 }];
  expect(parseRouteFile(formatWaypoints(waypoints, 'csv')).value.waypoints).toEqual(waypoints);
});

test('in CSV a formula stays text', () => {
  expect(formatWaypoints([{ name: '=1+1', lat: 5.5, lon: 6.5 }], 'csv')).toContain(`"'=1+1",5.5`);
});

test('in CSV a negative coordinate stays a number', () => {
  expect(formatWaypoints([{ name: 'A', lat: -5.5, lon: -6.5 }], 'csv')).toContain('A,-5.5,-6.5');
});

test.each([
  ['../Muscat / صور #2', 'Muscat-صور-2.gpx'],
  ['?', 'passage.gpx'],
])('the passage %s is exported as %s', (name, expectedFileName) => {
  expect(completeTask(formatRouteFile({ name, waypoints: [] }, 'gpx')).name).toBe(expectedFileName);
});
