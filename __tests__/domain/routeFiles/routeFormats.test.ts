import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createRange } from '../../../src/domain/arrays';
import { createImportedPlan } from '../../../src/domain/routeFiles/createImportedPlan';
import { parseRouteArchive, parseRouteFile } from '../../../src/domain/routeFiles/parseRouteFile';
import { completeTask } from '../../../src/domain/task';
import { HOUR_MS } from '../../../src/domain/time';
import { assertProperty } from '../../support/assertProperty';

const KML = `<kml><Document><Folder><Placemark><name>مسقط</name><LineString>
  <coordinates>56.25,26.5,0
  57.5, 25.25</coordinates></LineString></Placemark></Folder></Document></kml>`;

const listField = (text, field) =>
  parseRouteFile(text).value.waypoints.map(waypoint => waypoint[field]);
const parseArchive = bytes => completeTask(parseRouteArchive(bytes));

function createTrack(...segments) {
  const formatSegment = lats =>
    `<trkseg>${lats.map(lat => `<trkpt lat="${lat}" lon="55"/>`).join('')}</trkseg>`;
  return `<gpx><trk>${segments.map(formatSegment).join('')}</trk></gpx>`;
}

function createRtz(scheduleAttributes) {
  return `<route><waypoints><defaultWaypoint><leg geometryType="Orthodrome"/></defaultWaypoint>
    <waypoint id="7"><position lat="1" lon="1"/></waypoint>
    <waypoint id="3"><position lat="2" lon="1"/></waypoint>
    <waypoint id="5"><position lat="3" lon="1"/><leg geometryType="Loxodrome"/></waypoint>
  </waypoints><schedules><schedule><manual>
    <scheduleElement waypointId="3" ${scheduleAttributes}/>
  </manual></schedule></schedules></route>`;
}

describe('GPX', () => {
  test.each([
    ['-5.0E-4', -0.0005],
    ['-.5', -0.5],
    ['+56.', 56],
  ])('reads the longitude %s', (text, expectedLon) => {
    expect(listField(`<gpx><wpt lat="1" lon="${text}"/></gpx>`, 'lon')).toEqual([expectedLon]);
  });

  test('keeps Garmin’s turns between route points, without the repeated ones', () => {
    const turns = [1, 2, 3, 4].map(lat => `<gpxx:rpt lat="${lat}" lon="55"/>`).join('');
    const text = `<gpx><rte><rtept lat="1" lon="55"><extensions>
      <gpxx:RoutePointExtension>${turns}</gpxx:RoutePointExtension>
    </extensions></rtept><rtept lat="4" lon="55"/></rte></gpx>`;
    expect(listField(text, 'lat')).toEqual([1, 2, 3, 4]);
  });

  test('offers segments 177 NM apart separately, and joined', () => {
    const { choices } = parseRouteFile(createTrack([20, 20.05], [23, 23.1, 23.2]));
    expect(choices.map(({ part, result }) => [part, result.value.waypoints.length])).toEqual([
      [1, 2],
      [2, 3],
      ['joined', 5],
    ]);
  });

  test('joins near segments, with a warning', () => {
    expect(parseRouteFile(createTrack([20], [20.01])).value.warnings).toEqual(['joined_segments']);
  });

  test('offers a valid route beside an invalid one', () => {
    const { choices } = parseRouteFile(
      '<gpx><rte><rtept lat="91" lon="1"/></rte><rte><rtept lat="1" lon="1"/></rte></gpx>',
    );
    expect(choices.map(({ result }) => result.ok)).toEqual([false, true]);
  });
});

describe('RTZ', () => {
  test('a leg has the default sailing unless it has its own', () => {
    expect(listField(createRtz(''), 'isGreatCircle')).toEqual([undefined, true, undefined]);
  });

  test('the schedule is matched by waypoint id', () => {
    expect(listField(createRtz('speed="9.5"'), 'speedKn')).toEqual([undefined, 9.5, undefined]);
  });

  test.each([
    'stay="P1DT2H30M"',
    'stay="01.02.30"',
    'eta="2027-01-08T00:00:00Z" etd="2027-01-09T06:30:00+04:00"',
  ])('reads a stay from %s', attributes => {
    expect(listField(createRtz(attributes), 'stayMs')[1]).toBe(26.5 * HOUR_MS);
  });
});

describe('a table', () => {
  test.each([
    ['in the row of a leg’s end', 'Lat,Lon,Speed (kn)\n1,1,\n2,1,8\n3,1,9'],
    ['in the row of a leg’s start', 'Lat,Lon,Speed\n1,1,8\n2,1,9 kn\n3,1,'],
    [
      'in the Danish Maritime Authority’s columns',
      [8, 9, 7].map(speed => `A\t0${speed} 00.0N\t012 00.0E\t${speed}.00\t1\t0.1\t0.5`).join('\n'),
    ],
  ])('has its speeds %s', (_, text) => {
    expect(listField(text, 'speedKn')).toEqual([undefined, 8, 9]);
  });

  test('keeps a waypoint whose name starts with "Total"', () => {
    expect(listField('Name,Lat,Lon\nA,1,2\nTotal ABK,25.5,53.1', 'name')).toEqual([
      'A',
      'Total ABK',
    ]);
  });

  test('is read whole wherever its quoted rows fall between the parser’s steps', () => {
    assertProperty(
      fc.property(fc.integer({ min: 150, max: 400 }), noteLength => {
        const lats = createRange(500).map(index => index / 10);
        const rows = lats.map(lat => `${lat},1,"a\r\n${'b'.repeat(noteLength)}"`);
        expect(listField(['Lat,Lon,Note', ...rows].join('\r\n'), 'lat')).toEqual(lats);
      }),
      15,
    );
  });
});

test('KML has the longitude first', () => {
  expect(parseRouteFile(KML).value).toMatchObject({
    name: 'مسقط',
    waypoints: [
      { lat: 26.5, lon: 56.25 },
      { lat: 25.25, lon: 57.5 },
    ],
  });
});

describe('an archive', () => {
  test.each([
    ['doc.kml', KML],
    ['Routes/Out.RTZ', createRtz('')],
  ])('gives the route in %s', (name, text) => {
    const bytes = zipSync({
      'notes.txt': strToU8('Notes'),
      '__MACOSX/._a.rtz': strToU8('\0'),
      [name]: strToU8(text),
    });
    expect(parseArchive(bytes)).toEqual({ ok: true, value: parseRouteFile(text).value });
  });

  test.each([0, 1, 2, 3])('keeps four-byte characters whole after %i bytes of padding', padding => {
    const text = `${' '.repeat(padding)}<!--${'🚢'.repeat(20_000)}-->${KML}`;
    expect(parseArchive(zipSync({ 'doc.kml': strToU8(text) })).value.name).toBe('مسقط');
  });

  test.each([
    ['no_route_in_archive', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ['malformed', () => zipSync({ 'doc.kml': strToU8(KML) }).slice(0, 90)],
    ['too_large', () => zipSync({ 'doc.kml': new Uint8Array(6_000_000) })],
    ['not_utf8', () => zipSync({ 'doc.kml': Buffer.from('<kml>Århus</kml>', 'latin1') })],
  ])('is refused as %s', (errorCode, createBytes) => {
    expect(parseArchive(createBytes())).toMatchObject({ ok: false, errorCode });
  });
});

test('the commonest speed of a file becomes the passage’s', () => {
  const route = parseRouteFile('Lat,Lon,Speed\n1,1,\n2,1,6\n3,1,14\n4,1,14').value;
  const { plan } = createImportedPlan(route, 'Out.csv', 0);
  expect([plan.speedKn, ...plan.waypoints.map(waypoint => waypoint.speedKn)]).toEqual([
    14,
    undefined,
    6,
    undefined,
    undefined,
  ]);
});

test.each(['G.C.', 'G/C', 'Great circle sailing', 'الدائرة العظمى'])(
  '%s in a table is a great circle',
  sailing => {
    const { waypoints } = parseRouteFile(`Lat,Lon,Sailing\n35,141,\n37.7,-123,${sailing}`).value;
    expect(waypoints[1].isGreatCircle).toBe(true);
  },
);

test('a sailing in only a middle row gives a warning, since it could describe either leg', () => {
  const { warnings } = parseRouteFile('Lat,Lon,Sailing\n35,140,\n35,141,GC\n37.7,-123,').value;
  expect(warnings).toEqual(['assumed_leg_rows']);
});

test.each(['Total (2 legs)', 'Voyage total', 'Total time'])('the row %s is skipped', label => {
  const { waypoints } = parseRouteFile(`Name,Lat,Lon\nA,1.5,2.5\n${label},27.5,65.2`).value;
  expect(waypoints).toHaveLength(1);
});
