import fc from 'fast-check';
import { createRange } from '../../../src/domain/arrays';
import { parseRouteFile } from '../../../src/domain/routeFiles/parseRouteFile';
import { assertProperty } from '../../support/assertProperty';

const WAYPOINTS = [
  { name: 'A', lat: 26.5, lon: 56.25 },
  { name: 'B', lat: -25.25, lon: -57.5 },
];

const createGpxPoints = tag =>
  WAYPOINTS.map(
    ({ name, lat, lon }) => `<${tag} lon="${lon}" lat="${lat}"><name>${name}</name></${tag}>`,
  ).join('\n');
const GPX_ROUTE = `<rte><name>Out</name>${createGpxPoints('rtept')}</rte>`;
const RTZ = `<rtz:route xmlns:rtz="http://www.cirm.org/RTZ/1/2"><rtz:routeInfo routeName="Out"/><rtz:waypoints>
  <rtz:defaultWaypoint radius="1"/>
  <rtz:waypoint name="A"><rtz:position lat="26.5" lon="56.25"/></rtz:waypoint>
  <rtz:waypoint name="B"><rtz:position lat="-25.25" lon="-57.5"/><rtz:leg geometryType="Orthodrome"/></rtz:waypoint>
</rtz:waypoints></rtz:route>`;

test.each([
  ['a GPX route beside loose points', `<gpx><wpt lat="1" lon="1"/>${GPX_ROUTE}</gpx>`],
  ['a GPX track', `<gpx><trk><trkseg>${createGpxPoints('trkpt')}</trkseg></trk></gpx>`],
  ['loose GPX points', `\ufeff<?xml version="1.0"?><gpx>${createGpxPoints('wpt')}</gpx>`],
  ['RTZ with a namespace prefix', RTZ],
  [
    'a byte order mark and mixed line ends',
    '\ufeff"Name","Lat","Lon"\r\nA,26.5,56.25\rB,-25.25,-57.5\n',
  ],
  ['semicolons and decimal commas', 'sep=;\nName;Lat;Lon\nA;26,5;56,25\nB;-25,250;-57,5'],
  ['quoted decimal commas', 'Name,Lat,Lon\nA,"26,5","56,25"\nB,"-25,25","-57,5"'],
  [
    'tabs, with longitude first',
    'Longitude (°)\tLatitude (°)\tWP Name\n56.25\t26.5\tA\n-57.5\t-25.25\tB',
  ],
  [
    'titles, units, gaps and a total',
    'Plan\nShip,Noor\n\nName,Lat,Lon,NM\n,deg,deg,\nA,26.5,56.25\n,,\nName,Lat,Lon,NM\nB,-25.25,-57.5\nTotal,,,90',
  ],
  [
    'a title that names a position',
    'Position,Second officer\nName,Lat,Lon\nA,26.5,56.25\nB,-25.25,-57.5',
  ],
  ['Arabic headings and digits', 'الاسم,خط العرض,خط الطول\nA,٢٦٫٥ ش,٥٦٫٢٥ ق\nB,٢٥ ١٥ ج,٥٧ ٣٠ غ'],
  [
    'degrees, minutes and seconds',
    `Waypoint,Lat.,Long.\nA,26°30'00"N,056°15'00"E\nB,25 15.0S,057 30.0W`,
  ],
  ['hemisphere columns', 'Name,Lat,N/S,Lon,E/W\nA,26.5,N,56.25,E\nB,25.25,S,57.5,W'],
  [
    'minute columns',
    'Name,LatDeg,LatMin,NS,LonDeg,LonMin,EW\nA,26,30,N,56,15,E\nB,25,15,S,57,30,W',
  ],
  ['merged headings', 'Name,LAT,,,LON,,\nA,26,30,N,56,15,E\nB,25,15,S,57,30,W'],
  [
    'a header of two rows',
    'Name,Latitude,,,Longitude,,\n,Deg,Min,N/S,Deg,Min,E/W\nA,26,30,N,56,15,E\nB,25,15,S,57,30,W',
  ],
  [
    'merged headings before a column without one',
    'Name,Lat,,Lon,,\nA,26,30,56,15,12\nB,-25,15,-57,30,40',
  ],
  [
    'minutes after both degrees',
    'Name,Lat deg,Lon deg,Lat min,Lon min\nA,26,56,30,15\nB,-25,-57,15,30',
  ],
  [
    'D, M and S columns',
    'Name,Lat D,Lat M,Lat S,Lon D,Lon M,Lon S\nA,26,30,0,56,15,0\nB,-25,15,0,-57,30,0',
  ],
  [
    'hemispheres before their coordinates',
    'Name,N/S,Lat,E/W,Lon\nA,N,26.5,E,56.25\nB,S,25.25,W,57.5',
  ],
  [
    'hemispheres in the last columns',
    'Name,Lat,Lon,Course,N/S,E/W\nA,26.5,56.25,90,N,E\nB,25.25,57.5,,S,W',
  ],
  [
    'two notations of each position',
    'Name,Lat,Lon,Lat dec,Lon dec\nA,26 30 N,56 15 E,26.5,56.25\nB,25 15 S,57 30 W,-25.25,-57.5',
  ],
  [
    'a Danish plan',
    'sep=;\nLængde;180;Bredde;32\nNavn;Længde (sm);Bredde;N/S;Længde;Ø/V\nA;0;26,5;N;56,25;Ø\nB;9,5;25,25;S;57,5;V\nI alt;9,5',
  ],
  [
    'an Arabic plan with leg lengths',
    'طول السفينة,180,عرض السفينة,32\nالاسم,طول المرحلة,خط العرض,الاتجاه,خط الطول,الاتجاه\nA,٠,٢٦٫٥,شمال,٥٦٫٢٥,شرق\nB,١٢,٢٥٫٢٥,جنوب,٥٧٫٥,غرب',
  ],
  [
    'a total under a coordinate, and a signature',
    'Name,Lat,Lon,NM\nA,26.5,56.25\nB,-25.25,-57.5\n,,Total distance:,90\nPrepared by: 2/O,,,\n,,,\n',
  ],
  [
    'a JRC route sheet',
    '// ROUTE SHEET\n// WPT No.,LAT,,,LON,,,Sail(RL/GC),Time Zone,,Name\n000,26,30.000,N,056,15.000,E,***,04:00,E,A\n001,25,15.000,S,057,30.000,W,RL,04:00,W,B',
  ],
  ['one position column', 'Name,Lat/Lon\nA,26 30 N 56 15 E\nB,"-25.25, -57.5"'],
  ['negatives in parentheses', 'Name,Lat,Lon\nA,26.5,56.25\nB,(25.25),(57.5)'],
  ['parentheses in one position column', 'Name,Position\nA,"(26.5, 56.25)"\nB,(25.25) (57.5)'],
  [
    'sums that resemble a position',
    'Name,Lat,Lon\nA,26.5,56.25\nSubtotal,26.5,56.25\nB,-25.25,-57.5\nTotal,27.5110,65.2011',
  ],
  ['exponents', 'Name,Lat,Lon\nA,2.65E+01,5.625E1\nB,-2525E-2,-57.5'],
  [
    'tabs, a title row and speeds',
    'Out\tMuscat\tSur\nA\t26 30.000N\t056 15.000E\t10.00\t 1\t0.100\t0.500\nB\t25 15.000S\t057 30.000W\t10.00\t 1\t0.100\t0.500',
  ],
  [
    'KML pins',
    '<kml><Placemark><name>A</name><Point><coordinates>56.25,26.5,0</coordinates></Point></Placemark><Placemark><name>B</name><Point><coordinates>-57.5,-25.25</coordinates></Point></Placemark></kml>',
  ],
  ['no header', '1,A,26.5,56.25\n2,B,-25.25,-57.5'],
])('reads %s', (_, text) => {
  expect(parseRouteFile(text)).toMatchObject({ ok: true, value: { waypoints: WAYPOINTS } });
});

test.each(['Lon (W)', 'Longitude W (decimal)', 'Længde V'])(
  'applies the hemisphere of the heading %s',
  heading => {
    expect(parseRouteFile(`Lat (N),${heading}\n50.5,4.5`).value.waypoints).toEqual([
      { name: '', lat: 50.5, lon: -4.5 },
    ]);
  },
);

test.each([
  ['007', '007'],
  ['<![CDATA[A & B]]>', 'A & B'],
  ['&#1589;&#x648;&#1585;', 'صور'],
])('reads the XML name %s', (xml, expectedName) => {
  const result = parseRouteFile(`<gpx><wpt lat="1" lon="2"><name>${xml}</name></wpt></gpx>`);
  expect(result.value.waypoints[0].name).toBe(expectedName);
});

test.each([
  ['assumed_leg_rows', 'Lat,Lon,Sail\n1,2,RL\n3,4,GC'],
  ['parenthesized_negatives', 'Lat,Lon\n(1.5),2'],
  ['skipped_total', 'Name,Lat,Lon\nA,1,2\nTotal,1,2'],
  ['ignored_schedule', 'Lat,Lon,Speed\n1,2,\n3,4,90'],
  ['assumed_column_order', '26.5,56.25\n25.5,57.5'],
])('warns of %s', (expectedWarning, text) => {
  expect(parseRouteFile(text).value.warnings).toEqual([expectedWarning]);
});

test.each([
  ['an empty file', ' \n', 'no_waypoints'],
  ['a header alone', 'Lat,Lon', 'no_waypoints'],
  ['another table', 'Name,Rank\nAli,Cadet', 'unknown_format'],
  ['another XML format', '<svg></svg>', 'unknown_format'],
  ['another encoding', 'Name,Lat,Lon\n\ufffd,1,2', 'not_utf8'],
  ['a truncated GPX file', `<gpx><rte>${createGpxPoints('rtept')}`, 'malformed'],
  ['an unclosed quote', 'Lat,Lon,Name\n1,2,"A\n3,4,B', 'malformed'],
  [
    'an unclosed quote in a long file',
    `Lat,Lon,Name\n1,2,"A${'\n3,4,B'.repeat(20_000)}`,
    'malformed',
  ],
  ['an unclosed quote in a total', 'Name,Lat,Lon\nA,1,2\n"Total,,\nB,3,4', 'malformed'],
  ['an invalid first row without a header', 'A,96.5,56.25\nB,25.5,57.5', 'unknown_format'],
  ['unknown headings', 'X,Y\n56.25,26.5', 'unknown_format'],
  ['two routes', `<gpx>${GPX_ROUTE}${GPX_ROUTE}</gpx>`, 'multiple_routes'],
  ['unquoted decimal commas', 'Lat,Lon\n26,5,56,25', 'extra_cells'],
  ['minute columns without a header', 'A,26,30.5,56,15.2,12.5', 'unknown_format'],
  [
    'an entity declaration',
    `<!DOCTYPE gpx [<!ENTITY a "A">]><gpx>${GPX_ROUTE}</gpx>`,
    'entity_declaration',
  ],
  ['2,001 rows', `Lat,Lon${'\n1,2'.repeat(2001)}`, 'too_many_waypoints'],
  ['2,001 points', `<gpx>${'<wpt lat="1" lon="2"/>'.repeat(2001)}</gpx>`, 'too_many_waypoints'],
  ['over 5 MB', ' '.repeat(5_000_001), 'too_large'],
])('refuses %s', (_, text, errorCode) => {
  expect(parseRouteFile(text)).toMatchObject({ ok: false, errorCode });
});

test('accepts 2,000 waypoints', () => {
  expect(parseRouteFile(`Lat,Lon${'\n1,2'.repeat(2000)}`).value.waypoints).toHaveLength(2000);
});

test.each([
  ['B,91,56', 'latitude_range'],
  ['B,26,181', 'longitude_range'],
  ['B,,', 'empty'],
  ['B,26 60 N,56 E', 'minutes_range'],
])('names the invalid row %s', (row, positionErrorCode) => {
  expect(parseRouteFile(`Plan\n\nName,Lat,Lon\nA,26,56\n${row}`)).toMatchObject({
    ok: false,
    positionErrorCode,
    location: { kind: 'row', number: 5 },
  });
});

test('names a GPX point that lacks a coordinate', () => {
  const result = parseRouteFile(
    '<gpx><wpt lat="1" lon="2"/><wpt lat="3"><name>B</name></wpt></gpx>',
  );
  expect(result.location).toEqual({ kind: 'waypoint', number: 2, excerpt: 'B, 3' });
});

test('no prefix of an XML file is imported', () => {
  const results = createRange(RTZ.length).map(length => parseRouteFile(RTZ.slice(0, length)));
  expect(results.filter(result => result.ok)).toEqual([]);
});

test.each([
  ['Lat,Lon,Dir\n50,1,E\n51,2,W', 'separate_hemisphere'],
  ['Lat,Lon,Note\n50,1,\n51,2,غرب', 'separate_hemisphere'],
  ['Plan\nLat,X,Lon,Y\n26,30.5,56,15.2', 'separate_minutes'],
  ['Lat,,,Lon,,\n50,30,N,1,15,W\n50,30,N,,15,W', 'incomplete_position'],
  ['Lat,N/S,Lon,E/W\n50.5,N,1.5,W\n50.6,,1.6,', 'incomplete_position'],
  ['Lat,Lon\n50 30.0 N,001 15.0 E\n50 30.0 N,001 1', 'incomplete_position'],
  ['Plan\nLat from,Lon from,Lat to,Lon to\n50.5,1.25,51.5,2.5', 'multiple_positions'],
])('refuses the last row of %j as %s', (text, errorCode) => {
  expect(parseRouteFile(text)).toMatchObject({ errorCode, location: { kind: 'row', number: 3 } });
});

test('separate columns of degrees, minutes and hemispheres give the written position', () => {
  const headerArbitrary = fc.constantFrom(
    "Lat °;Lat ';N/S;Long °;Long ';E/W",
    'Lat;Lat;Lat;Lon;Lon;Lon',
    'خط العرض درجات;خط العرض دقائق;الاتجاه;خط الطول درجات;خط الطول دقائق;الاتجاه',
    'Latitude;;;Longitude;;',
    'Lat Deg;Lat Mins;Hem;Lon Deg;Lon Dec Min;Hem',
    'Bredde grader;Bredde minutter;N/S;Længde grader;Længde minutter;Ø/V',
    'خط العرض (درجة);خط العرض (دقيقة);الاتجاه;خط الطول (درجة);خط الطول (دقيقة);الاتجاه',
  );
  const createCoordinateArbitrary = (maxDeg, letters) =>
    fc.tuple(fc.nat(maxDeg), fc.nat(599), fc.boolean()).map(([degrees, tenths, isNegative]) => ({
      text: [degrees, String(tenths / 10).replace('.', ','), letters[Number(isNegative)]].join(';'),
      angleDeg: (degrees + tenths / 600) * (isNegative ? -1 : 1),
    }));
  assertProperty(
    fc.property(
      headerArbitrary,
      createCoordinateArbitrary(89, 'NS'),
      createCoordinateArbitrary(179, 'EW'),
      (header, lat, lon) => {
        expect(parseRouteFile(`${header}\n${lat.text};${lon.text}`).value.waypoints).toEqual([
          { name: '', lat: expect.closeTo(lat.angleDeg, 9), lon: expect.closeTo(lon.angleDeg, 9) },
        ]);
      },
    ),
  );
});
