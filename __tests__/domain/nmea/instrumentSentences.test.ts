import fc from 'fast-check';
import { completeSentence } from '../../../dev/nmea/encodeSentences';
import { positionSchema } from '../../../src/domain/geodesy/position';
import { createLineSplitter } from '../../../src/domain/nmea/createLineSplitter';
import { createNmeaDecoder } from '../../../src/domain/nmea/createNmeaDecoder';
import { assertProperty } from '../../support/assertProperty';

const NO_FIX = { position: null, sogKn: null, cogDeg: null };

const decodeSentence = text => createNmeaDecoder()(completeSentence(text));

function decodeChunks(chunks) {
  const lines = [];
  chunks.forEach(createLineSplitter(line => lines.push(line)));
  return lines.map(createNmeaDecoder()).filter(Boolean);
}

test.each([
  [
    '$GNRMC,080000,A,2630.0,N,05615.0,E,12.4,215.5,080127,,,D',
    { position: { lat: 26.5, lon: 56.25 }, sogKn: 12.4, cogDeg: 215.5 },
  ],
  ['$GPRMC,080000,A,0030.0,S,17945.0,W,,,080127,,', { position: { lat: -0.5, lon: -179.75 } }],
  ['$GPRMC,080000,A,2630.0,N,05615.0,E,0.0,,080127,,', { sogKn: 0, cogDeg: null }],
  ['$GPRMC,080000,V,2630.0,N,05615.0,E,12.4,215.5,080127,,', NO_FIX],
  ['$GPRMC,080000,A,2630.0,N,05615.0,E,12.4,215.5,080127,,,E', NO_FIX],
  ['$GPRMC,080000,A,2660.0,N,05615.0,E,,,080127,,', NO_FIX],
  ['$GPRMC,080000,A,2630.0,,05615.0,E,,,080127,,', NO_FIX],
  [
    '$GPGGA,080000,2630.0,N,05615.0,E,2,09,1.1,3.5,M,,M,,',
    { position: { lat: 26.5, lon: 56.25 }, hdop: 1.1 },
  ],
  ['$GPGGA,080000,2630.0,N,05615.0,E,0,00,,,M,,M,,', { position: null }],
  ['$GPGGA,080000,2630.0,N,05615.0,E,6,00,,,M,,M,,', { position: null }],
  ['$GPVTG,360.0,T,358.0,M,5.5,N,10.2,K,A', { sogKn: 5.5, cogDeg: 0 }],
  ['$GPVTG,,T,,M,,N,18.52,K', { sogKn: expect.closeTo(10), cogDeg: null }],
  ['$GPVTG,0.0,T,,M,0.0,N,0.0,K,N', { sogKn: null, cogDeg: null }],
  ['$HEHDT,214.3,T', { headingDeg: 214.3 }],
  ['$IIHDT,,T', { headingDeg: null }],
  ['$HCHDG,359.0,1.0,W,3.0,E', { magneticHeadingDeg: 358, headingDeg: 1 }],
  ['$HCHDG,181.0,,,,', { magneticHeadingDeg: 181, headingDeg: null }],
])('%s decodes to %j', (text, expectedMessage) => {
  expect(decodeSentence(text)).toMatchObject(expectedMessage);
});

test.each([
  ['no checksum', '$HEHDT,214.3,T'],
  ['a wrong checksum', completeSentence('$HEHDT,214.3,T').replace('214', '215')],
  ['a proprietary address', completeSentence('$PGRMC,A,A,2630.0,N,05615.0,E')],
])('a sentence with %s is ignored', (_name, line) => {
  expect(createNmeaDecoder()(line)).toBeNull();
});

test.each([
  ['a sentence that was cut short', ['$GPRMC,080000,A,26']],
  ['10 MB without a line ending', [...Array(1000).fill('$'.repeat(10_000)), '\n']],
])('a sentence is read after %s', (_name, chunks) => {
  expect(decodeChunks([...chunks, completeSentence('$HEHDT,214.3,T')])).toHaveLength(1);
});

test('a stream gives the same messages wherever it is split', () => {
  const text = completeSentence('$HEHDT,214.3,T') + completeSentence('$GPVTG,10,T,,M,5,N,,K');
  for (let index = 0; index <= text.length; index++) {
    expect(decodeChunks([text.slice(0, index), text.slice(index)])).toMatchObject([
      { headingDeg: 214.3 },
      { sogKn: 5 },
    ]);
  }
});

test('no fields give an invalid position or a number that is not finite', () => {
  const field = fc.constantFrom('', 'A', '1', '9000.1', '2630.5', '18059.9', '1e999', '-5', '.');
  const fields = fc.tuple(field, field, field, field);
  assertProperty(
    fc.property(fields, ([first, second, third, fourth]) =>
      [
        `$GPRMC,,A,${first},N,${second},E,${third},${fourth}`,
        `$GPGGA,,${first},S,${second},W,1,,${third}`,
        `$GPVTG,${first},T,,M,${second},N,${third},K`,
        `$HCHDG,${first},${second},E,${third},W`,
      ]
        .map(decodeSentence)
        .every(
          message =>
            positionSchema.nullish().safeParse(message.position).success &&
            Object.values(message).every(value => typeof value !== 'number' || isFinite(value)),
        ),
    ),
  );
});

// Verbatim, with their own checksums: the usual example of NMEA references, and a line of a recording.
test.each([
  ['$GPHDT,274.07,T*03', 274.07],
  ['$IIHDT,,T*0C', null],
])('the published sentence %s has the heading %s', (sentence, headingDeg) => {
  expect(createNmeaDecoder()(sentence)).toEqual({ type: 'HDT', headingDeg });
});
