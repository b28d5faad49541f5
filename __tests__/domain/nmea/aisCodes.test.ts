import { encodeSart } from '../../../dev/nmea/createSampleStream';
import {
  getNavigationStatus,
  getShipType,
  identifyDistressBeacon,
} from '../../../src/domain/nmea/aisCodes';
import { createNmeaDecoder } from '../../../src/domain/nmea/createNmeaDecoder';

test.each([
  [{ statusCode: 14 }, false],
  [{ statusCode: 15 }, true],
  [{ safetyText: 'SART TEST' }, true],
  [{ statusCode: 14, safetyText: 'SART TEST' }, false],
  [{ statusCode: 15, safetyText: 'SART ACTIVE' }, false],
  [{}, false],
])('a SART that reports %j is a test: %s', (particulars, isTest) => {
  expect(identifyDistressBeacon({ mmsi: '970010123', ...particulars }).isTest).toBe(isTest);
});

test.each([
  ['970010123', 'sart'],
  ['972010123', 'manOverboard'],
  ['974010123', 'epirb'],
  ['470970123', undefined],
])('the MMSI %s is a beacon of kind %s', (mmsi, expectedKind) => {
  expect(identifyDistressBeacon({ mmsi, statusCode: 14 })?.kind).toBe(expectedKind);
});

test("a SART's sentences give its status and its text", () => {
  const messages = encodeSart(true).trim().split('\n').map(createNmeaDecoder());
  expect(messages).toMatchObject([
    { particulars: { statusCode: 15 } },
    { particulars: { safetyText: 'SART TEST' } },
  ]);
});

// Transmissions published with their decoded values by the libais and nmeaais projects.
test.each([
  ['!AIVDM,1,1,,A,>>M@rl1<59B1@E=@0000000,2*0D', '970210000'],
  ['!AIVDM,1,1,,A,>>M;1IM<59B1@E=@,0*5E', '970113381'],
])('the published sentence %s is a test of the SART %s', (sentence, expectedMmsi) => {
  expect(createNmeaDecoder()(sentence)).toMatchObject({
    mmsi: expectedMmsi,
    particulars: { safetyText: 'SART TEST' },
  });
});

test.each([
  [30, 'fishing'],
  [84, 'tanker'],
  [99, 'other'],
  [null, null],
])('ship type %s is %s', (shipTypeCode, expectedType) => {
  expect(getShipType({ shipTypeCode })).toBe(expectedType);
});

test.each([
  [0, 'underWayUsingEngine'],
  [15, null],
  [undefined, null],
])('status %s is %s', (statusCode, expectedStatus) => {
  expect(getNavigationStatus({ statusCode })).toBe(expectedStatus);
});
