import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { getRelativeBearingDeg } from '../../../src/domain/encounters/geometry';
import { classifyEncounter } from '../../../src/domain/encounters/rules/classifyEncounter';
import { assertProperty } from '../../support/assertProperty';
import { buildShip, buildTurn, CARGO_SHIP, runScenario } from '../../support/encounters';

const DAY = { visibility: 'day', windFromDeg: 90 };

// Multiples of 22.5° fall exactly on the limits of the sectors and on the wind.
const angleArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 3599 }).map(tenths => tenths / 10),
  fc.integer({ min: 0, max: 15 }).map(index => index * 22.5),
);
const ALL_VESSEL_IDS = vesselCatalog.listAll().map(vessel => vessel.id);

function createPairArbitrary(vesselIds) {
  const fields = {
    vesselId: fc.constantFrom(...vesselIds),
    courseDeg: angleArbitrary,
    speedKn: fc.integer({ min: 0, max: 25 }),
    isChannelBound: fc.boolean(),
  };
  const position = { bearingDeg: angleArbitrary, rangeNm: fc.constantFrom(0.3, 1, 5) };
  return fc.tuple(fc.record(fields), fc.record({ ...fields, ...position }));
}

const clearConditionsArbitrary = fc.record({
  visibility: fc.constantFrom('day', 'night'),
  windFromDeg: angleArbitrary,
  waterway: fc.option(
    fc.record({
      kind: fc.constantFrom('channel', 'scheme'),
      axisDeg: angleArbitrary,
      halfWidthNm: fc.constant(2),
      ownOffsetNm: fc.constantFrom(-1, 1, 3),
    }),
    { nil: undefined, freq: 2 },
  ),
});

function listDuties(records, conditions) {
  const [first, second] = records.map(buildShip);
  return [
    classifyEncounter(first, second, conditions).duty,
    classifyEncounter(second, first, conditions).duty,
  ];
}

describe.each([
  ['vessels of any kind', ALL_VESSEL_IDS],
  ['power-driven vessels', [CARGO_SHIP]],
  ['sailing vessels', ['sailing']],
])('two %s', (_, vesselIds) => {
  const pairArbitrary = createPairArbitrary(vesselIds);

  test('never both stand on when in sight', () => {
    assertProperty(
      fc.property(pairArbitrary, clearConditionsArbitrary, (records, conditions) =>
        listDuties(records, conditions).some(duty => duty !== 'standOn'),
      ),
      5000,
    );
  });

  test('have a stand-on vessel only if the other must keep clear', () => {
    assertProperty(
      fc.property(pairArbitrary, clearConditionsArbitrary, (records, conditions) => {
        const [duty, otherDuty] = listDuties(records, conditions);
        return duty !== 'standOn' || ['giveWay', 'notImpede'].includes(otherDuty);
      }),
      2000,
    );
  });

  test('must both act when not in sight', () => {
    assertProperty(
      fc.property(pairArbitrary, records => {
        expect(listDuties(records, { visibility: 'fog' })).toEqual(['avoid', 'avoid']);
      }),
    );
  });
});

test.each([
  [112, 'crossingFromPort'],
  [113, 'overtaking'],
  [247, 'overtaking'],
  [248, 'crossingFromStarboard'],
])(
  'a vessel that approaches from %d° off the bow is in the situation %s',
  (bearingDeg, expectedSituation) => {
    const own = buildShip({
      bearingDeg,
      rangeNm: 2,
      courseDeg: bearingDeg < 180 ? 325 : 35,
      speedKn: 20,
    });
    expect(classifyEncounter(own, buildShip(), DAY).situation).toBe(expectedSituation);
  },
);

test('the rules for vessels in sight apply once a vessel emerges from the fog', () => {
  const other = buildShip({ bearingDeg: 315, rangeNm: 0.2, courseDeg: 90 });
  expect(classifyEncounter(buildShip(), other, { visibility: 'fog' }).duty).toBe('standOn');
});

test('a vessel constrained by her draught still gives way to a vessel that must not impede her', () => {
  const records = [
    { vesselId: 'constrained-by-draught' },
    { bearingDeg: 45, rangeNm: 3, courseDeg: 270 },
  ];
  expect(listDuties(records, DAY)).toEqual(['giveWay', 'notImpede']);
});

test('a vessel against the flow of a lane is not protected by Rule 10(j)', () => {
  const waterway = { kind: 'scheme', axisDeg: 0, halfWidthNm: 2, ownOffsetNm: -1 };
  const records = [{}, { vesselId: 'sailing', bearingDeg: 30, rangeNm: 2, courseDeg: 270 }];
  expect(listDuties(records, { ...DAY, waterway })).toEqual(['giveWay', 'standOn']);
});

test('an overtaking vessel keeps her duty when the bearings become those of a crossing', () => {
  const { frames, setup } = runScenario('slow-ship-ahead', [
    buildTurn(1, 40),
    buildTurn(8, -40),
    buildTurn(24, -40),
  ]);
  const { own, targets } = frames.findLast(
    frame => getRelativeBearingDeg(frame.targets[0], frame.own) < 110,
  );
  const convergingOwn = { ...own, headingDeg: setup.own.courseDeg - 40 };

  expect(classifyEncounter(convergingOwn, targets[0], setup).duty).toBe('standOn');
  expect(targets[0].engagement.ruling).toMatchObject({ duty: 'giveWay', citation: 'Rule 13(a)' });
});
