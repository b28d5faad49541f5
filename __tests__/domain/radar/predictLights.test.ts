import { vesselCatalog } from '../../../src/catalog/vessels';
import { getVisibleLights } from '../../../src/domain/lights/getVisibleLights';
import { createVector } from '../../../src/domain/radar/planeVector';
import { computeAspectDeg, predictLights } from '../../../src/domain/radar/predictLights';

const REPORT = {
  mmsi: '470123000',
  statusCode: 0,
  lengthM: 120,
  sogKn: 8,
  cogDeg: 0,
  headingDeg: 0,
};
const LIGHT_NAMES = {
  masthead: 'masthead',
  starboardSidelight: 'starboard',
  portSidelight: 'port',
  sternlight: 'stern',
  towing: 'towing',
  anchor: 'anchor',
};

const predictFromReport = (changes, aspectDeg = 60) =>
  predictLights({ ...REPORT, ...changes }, aspectDeg, vesselCatalog.getById);

/** Names the visible lights of each alternative. An all-round light is named by its colour. */
function describeLights(changes, aspectDeg) {
  const { vessels, isMakingWay } = predictFromReport(changes, aspectDeg);
  return vessels.map(vessel =>
    getVisibleLights(vessel, aspectDeg ?? 90, isMakingWay)
      .map(({ kind, color }) => LIGHT_NAMES[kind] ?? color)
      .join(' '),
  );
}

test.each([
  ['23(a), 50 m', { lengthM: 50 }, 60, ['masthead masthead starboard']],
  ['23(a), 49 m', { lengthM: 49 }, 300, ['masthead port']],
  ['23(a), end on', {}, 0, ['masthead masthead starboard port']],
  ['21, at 112°', {}, 112, ['masthead masthead starboard']],
  ['21, at 113°', {}, 113, ['stern']],
  ['23(d)', { lengthM: 11 }, 180, ['stern', 'white']],
  ['24(a)', { statusCode: 11, lengthM: 30 }, 180, ['stern towing', 'stern towing']],
  [
    '24(d)',
    { statusCode: 11 },
    300,
    ['masthead masthead masthead port', 'masthead masthead masthead masthead port'],
  ],
  ['24(c), 50 m', { statusCode: 12 }, 300, ['masthead masthead masthead port']],
  ['24(c), from astern', { statusCode: 12 }, 180, ['stern']],
  ['25(a)', { statusCode: 8, lengthM: 14 }, 60, ['starboard']],
  ['26, 49 m', { statusCode: 7, lengthM: 49 }, 300, ['green white port', 'red white port']],
  ['26, stopped', { statusCode: 7, sogKn: 0 }, 60, ['green white masthead', 'red white']],
  ['27(a)', { statusCode: 2 }, 60, ['red red starboard']],
  ['27(a), stopped', { statusCode: 2, sogKn: 0.2 }, 60, ['red red']],
  ['27(b)', { statusCode: 3 }, 300, ['red white red masthead masthead port']],
  ['27(b), 49 m', { statusCode: 3, lengthM: 49 }, 300, ['red white red masthead port']],
  ['27(b), stopped', { statusCode: 3, sogKn: 0 }, 60, ['red white red']],
  ['28', { statusCode: 4 }, 180, ['red red red stern']],
  ['30(a)', { statusCode: 1, sogKn: 0, lengthM: 50 }, 60, ['anchor anchor']],
  ['30(b)', { statusCode: 1, sogKn: 0, lengthM: 49 }, 60, ['anchor']],
  ['30(d)', { statusCode: 6, sogKn: 0 }, 60, ['red red anchor anchor']],
])('Rule %s', (_name, changes, aspectDeg, expectedLights) => {
  expect(describeLights(changes, aspectDeg)).toEqual(expectedLights);
});

test.each([
  [99, undefined],
  [100, 'deckLights'],
])('at anchor, a vessel of %i m has the illumination %s', (lengthM, expectedKind) => {
  const { vessels } = predictFromReport({ statusCode: 1, sogKn: 0, lengthM });
  expect(vessels[0].illumination?.kind).toBe(expectedKind);
});

test.each([
  ['class B', { statusCode: undefined }, 'statusUnknown'],
  ['an undefined status', { statusCode: 15 }, 'statusUnknown'],
  ['"at anchor" at 8 kn', { statusCode: 1 }, 'statusContradicted'],
  ['a tanker "under sail"', { statusCode: 8, shipTypeCode: 80 }, 'statusContradicted'],
  ['a moored vessel', { statusCode: 5, sogKn: 0 }, 'moored'],
])('no lights are predicted for %s', (_name, changes, expectedNote) => {
  expect(predictFromReport(changes)).toMatchObject({ vessels: [], notes: [expectedNote] });
});

test.each([
  ['an unknown length', { lengthM: null }, 'mastheadLengthUnknown'],
  ['the length under a shared MMSI', { isMmsiShared: true }, 'mastheadLengthUnknown'],
  ['a pilot vessel', { shipTypeCode: 50 }, 'pilotDuty'],
  ['a course in place of a heading', { headingDeg: null }, 'headingFromCourse'],
])('the prediction states its doubt about %s', (_name, changes, expectedNote) => {
  expect(predictFromReport(changes).notes).toEqual([expectedNote]);
});

test('without an aspect, only all-round lights are predicted', () => {
  expect(describeLights({ statusCode: 3 }, null)).toEqual(['red white red']);
});

test.each([
  ['her heading', { headingDeg: 307, cogDeg: 290 }, 60],
  ['her course without a heading', { headingDeg: null, cogDeg: 97 }, 270],
  ['nothing while she drifts', { headingDeg: null, sogKn: 1 }, null],
])('the aspect of a target bearing 187° follows %s', (_name, changes, expectedAspectDeg) => {
  expect(computeAspectDeg({ ...REPORT, ...changes }, createVector(187, 3.2))).toBe(
    expectedAspectDeg,
  );
});
