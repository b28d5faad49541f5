// The recorded sentences and their values are a selection from test/sample.aivdm of the GPSD
// project (BSD-2-Clause, copyright 2010 the GPSD project).
import fc from 'fast-check';
import { AisEncode } from 'ggencoder';
import { positionSchema } from '../../../src/domain/geodesy/position';
import { createNmeaDecoder } from '../../../src/domain/nmea/createNmeaDecoder';
import { assertProperty } from '../../support/assertProperty';

const PAYLOAD = '15RTgt0PAso;90TKcjM8h6g208CQ';
const SENTENCE = `!AIVDM,1,1,,A,${PAYLOAD},0*4A`;
const VOYAGE_DATA_LINES = [
  '!AIVDM,2,1,1,A,55?MbV02;H;s<HtKR20EHE:0@T4@Dn2222222216L961O5Gf0NSQEp6ClRp8,0*1C',
  '!AIVDM,2,2,1,A,88888888880,2*25',
];

const decodeLines = (...lines) => lines.map(createNmeaDecoder()).filter(Boolean);

function addChecksum(body) {
  const checksum = [...body].reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `!${body}*${checksum.toString(16).padStart(2, '0')}`;
}

test.each([
  [1, SENTENCE, '371798000', [48.3816333, -123.3953833, 12.3, 224, 215]],
  [
    18,
    '!AIVDM,1,1,,A,B52K>;h00Fc>jpUlNV@ikwpUoP06,0*4C',
    '338087471',
    [40.68454, -74.0721317, 0.1, 79.6, null],
  ],
  [27, '!AIVDM,1,1,,A,KCQ9r=hrFUnH7P00,0*41', '236091959', [87.065, -154.2017, 0, 0, null]],
])(
  'type %i decodes as gpsd decodes it',
  (_type, line, mmsi, [lat, lon, sogKn, cogDeg, headingDeg]) => {
    const motion = {
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
      sogKn,
      cogDeg,
      headingDeg,
    };
    expect(decodeLines(line)).toMatchObject([{ mmsi, motion }]);
  },
);

test.each([
  ['CAPT.J.RIMES', '!AIVDM,1,1,,B,C5N3SRgPEnJGEBT>NhWAwwo862PaLELTBJ:V00000000S0D:R220,0*0B'],
  ['PROGUY', '!AIVDM,1,1,,A,H42O55i18tMET00000000000000,2*6D'],
])('the class B name %s is read', (name, line) => {
  expect(decodeLines(line)).toMatchObject([{ particulars: { name } }]);
});

test('interleaved fragments are reassembled', () => {
  const messages = decodeLines(
    '!AIVDM,2,1,6,B,542M92h00001@<7;?G0PD4i@R0<tqA8tj37>220o0h:2240Ht50000000000,0*3B',
    ...VOYAGE_DATA_LINES,
    '!AIVDM,2,2,6,B,00000000000,2*21',
  );
  expect(messages.map(({ particulars }) => particulars.name)).toEqual([
    'EVER DIADEM',
    'HEALTH CONTROL 13',
  ]);
});

test.each([
  ['a tag time in seconds', `\\s:2573135,c:1671620143*0B\\${SENTENCE}`, 1_671_620_143_000],
  ['a tag time in milliseconds', `\\c:1671620143500*6F\\${SENTENCE}`, 1_671_620_143_500],
  ['fields after the checksum', `${SENTENCE},s28089,d-103`, null],
  ["Navico's extra field", addChecksum(`AIVDM,1,1,7,,${PAYLOAD},0,0`), null],
  ['another talker', addChecksum(`BSVDM,1,1,,B,${PAYLOAD},0`), null],
])('a sentence with %s is read', (_name, line, timeMs) => {
  expect(decodeLines(line)).toMatchObject([{ mmsi: '371798000', timeMs }]);
});

test.each([
  ['a base station', '!AIVDM,1,1,,A,403OviQuMGCqWrRO9>E6fE700@GO,0*4D'],
  ['an aircraft', '!AIVDM,1,1,,A,91b77=h3h00nHt0Q3r@@07000<0b,0*69'],
  ['a wrong checksum', SENTENCE.replace('*4A', '*4B')],
  ['a fragment without its predecessor', '!AIVDM,2,2,1,A,88888888880,2*25'],
])('%s is ignored', (_name, line) => {
  expect(decodeLines(line)).toEqual([]);
});

test('static and voyage data decode as gpsd decodes them', () => {
  const [{ particulars }] = decodeLines(...VOYAGE_DATA_LINES);
  expect(particulars).toEqual({
    stationKind: 'classA',
    imoNumber: 9_134_270,
    callSign: '3FOF8',
    name: 'EVER DIADEM',
    shipTypeCode: 70,
    lengthM: 295,
    beamM: 32,
    draughtM: 12.2,
    destination: 'NEW YORK',
  });
});

test.each([
  [{ aistype: 1, navstatus: 3 }, { statusCode: 3 }],
  [
    { aistype: 24, part: 1, cargo: 37, callsign: 'A6E2345', dimA: 8, dimB: 4, dimC: 2, dimD: 2 },
    { shipTypeCode: 37, callSign: 'A6E2345', lengthM: 12, beamM: 4 },
  ],
  [
    { aistype: 21, aid_type: 29, atonname: 'FAIRWAY', virtual_aid: 1 },
    { stationKind: 'aid', aidTypeCode: 29, name: 'FAIRWAY', isVirtual: true, lengthM: null },
  ],
])('%j from an independent encoder decodes to its particulars', (fields, particulars) => {
  const { nmea } = new AisEncode({ mmsi: 470_123_000, lat: 25, lon: 55, ...fields });
  expect(decodeLines(nmea)).toMatchObject([{ particulars }]);
});

test("the station's own vessel is reported as VDO", () => {
  expect(decodeLines(addChecksum(`AIVDO,1,1,,,${PAYLOAD},0`))).toMatchObject([{ type: 'VDO' }]);
});

test('a fragment is not joined to one from long before', () => {
  const [firstLine, secondLine] = VOYAGE_DATA_LINES;
  expect(decodeLines(firstLine, ...Array(200).fill('noise'), secondLine)).toEqual([]);
});

test('values that are not available become null', () => {
  const { nmea } = new AisEncode({
    aistype: 1,
    mmsi: 1234,
    lat: 25,
    lon: 55,
    sog: 102.3,
    cog: 360,
  });
  expect(decodeLines(nmea)).toMatchObject([
    { mmsi: '000001234', motion: { sogKn: null, cogDeg: null, headingDeg: null } },
  ]);
});

test.each([
  ['at 91°N 181°E', new AisEncode({ aistype: 1, mmsi: 1, lat: 91, lon: 181 }).nmea],
  ['that is truncated', addChecksum(`AIVDM,1,1,,A,${PAYLOAD.slice(0, 12)},0`)],
])('a report %s is ignored', (_name, line) => {
  expect(decodeLines(line)).toEqual([]);
});

test('no sequence of sentences throws or gives an invalid position', () => {
  const payload = fc.stringMatching(/^[1235BCHK][0-W`-w]{0,70}$/, { size: 'max' });
  const fragmentField = fc.integer({ min: 1, max: 3 });
  const sentence = fc
    .tuple(fragmentField, fragmentField, payload)
    .map(([fragmentCount, fragmentNumber, text]) =>
      addChecksum(`AIVDM,${fragmentCount},${fragmentNumber},1,A,${text},0`),
    );
  assertProperty(
    fc.property(fc.array(sentence), lines =>
      decodeLines(...lines).every(
        ({ motion }) => positionSchema.nullable().safeParse(motion).success,
      ),
    ),
    1000,
  );
});

test('every class A or B report from an independent encoder decodes to its values', () => {
  const createDecimals = (min, max, divisor) =>
    fc.integer({ min, max }).map(value => value / divisor);
  const reports = fc.record({
    aistype: fc.constantFrom(1, 2, 3, 18),
    mmsi: fc.integer({ min: 200_000_000, max: 799_999_999 }),
    lat: createDecimals(-899_999, 899_999, 10_000),
    lon: createDecimals(-1_799_999, 1_799_999, 10_000),
    // Halves are exact in binary, and the encoder truncates.
    sog: createDecimals(0, 204, 2),
    cog: createDecimals(0, 719, 2),
    hdg: fc.integer({ min: 1, max: 359 }),
  });
  assertProperty(
    fc.property(reports, report => {
      const motion = {
        lat: expect.closeTo(report.lat, 5),
        lon: expect.closeTo(report.lon, 5),
        sogKn: report.sog,
        cogDeg: report.cog,
        headingDeg: report.hdg,
      };
      expect(decodeLines(new AisEncode(report).nmea)).toMatchObject([
        { mmsi: String(report.mmsi), motion },
      ]);
    }),
    1000,
  );
});

test('a sentence with one corrupt byte never gives a different report', () => {
  const expectedResults = [[], decodeLines(SENTENCE)];
  assertProperty(
    fc.property(fc.nat(SENTENCE.length - 1), fc.nat(255), (index, byte) => {
      const line = SENTENCE.slice(0, index) + String.fromCharCode(byte) + SENTENCE.slice(index + 1);
      expect(expectedResults).toContainEqual(decodeLines(line));
    }),
    1000,
  );
});

test('arbitrary lines do not affect the sentence after them', () => {
  assertProperty(
    fc.property(fc.array(fc.string({ unit: 'binary-ascii' })), lines => {
      expect(decodeLines(...lines, SENTENCE)).toEqual(decodeLines(SENTENCE));
    }),
  );
});
