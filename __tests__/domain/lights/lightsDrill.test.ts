import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { createRange } from '../../../src/domain/arrays';
import { createLightsDrill } from '../../../src/domain/lights/lightsDrill';
import { getPatternKey, isNearSectorLimit } from '../../../src/domain/lights/vesselView';
import { createSeededRandom } from '../../../src/domain/random';
import { assertProperty } from '../../support/assertProperty';

const VESSELS = vesselCatalog.listAll();
const drawRound = createLightsDrill(VESSELS, () => true);

function assertEveryRound(assertRound) {
  assertProperty(
    fc.property(fc.integer(), seed => assertRound(drawRound([], createSeededRandom(seed)))),
  );
}

/** Draws 100 rounds that all show one vessel, making way, from `bearingDeg`. */
function drawRoundsOf(vesselId, bearingDeg) {
  const drawFixedRound = createLightsDrill(
    VESSELS,
    view => view.bearingDeg === bearingDeg && view.isMakingWay,
  );
  const otherIds = VESSELS.map(({ id }) => id).filter(id => id !== vesselId);
  return createRange(100).map(seed => drawFixedRound(otherIds, createSeededRandom(seed)));
}

function listWrongOptions({ options, correctIndexes }) {
  return options.filter((_, index) => !correctIndexes.includes(index));
}

function listWrongIds(rounds) {
  return rounds.flatMap(listWrongOptions).map(({ id }) => id);
}

test('a round has four distinct options', () => {
  assertEveryRound(({ options }) => expect(new Set(options).size).toBe(4));
});

test('the vessel shown is a correct option', () => {
  assertEveryRound(({ view, options, correctIndexes }) =>
    expect(correctIndexes).toContain(options.indexOf(view.vessel)),
  );
});

test('no round lies near a sector limit', () => {
  assertEveryRound(({ view }) => expect(isNearSectorLimit(view)).toBe(false));
});

test('no wrong option shows the same pattern from any whole degree', () => {
  const patternsByVessel = new Map(
    VESSELS.map(vessel => [
      vessel,
      new Set(
        createRange(360).flatMap(bearingDeg =>
          [true, false].map(isMakingWay => getPatternKey({ vessel, bearingDeg, isMakingWay })),
        ),
      ),
    ]),
  );
  assertEveryRound(round => {
    const matches = listWrongOptions(round).filter(vessel =>
      patternsByVessel.get(vessel).has(getPatternKey(round.view)),
    );
    expect(matches.map(({ id }) => id)).toEqual([]);
  });
});

test('a sternlight alone looks like a small vessel at anchor', () => {
  const [{ lookAlikes }] = drawRoundsOf('power-driven-50m-or-more', 180);
  expect(lookAlikes.map(({ id }) => id)).toContain('anchored-under-50m');
});

test('a look-alike among the options is accepted', () => {
  const { options, lookAlikes, correctIndexes } = drawRoundsOf('sailing', 50).find(round =>
    round.options.some(vessel => round.lookAlikes.includes(vessel)),
  );
  expect(correctIndexes).toContain(options.findIndex(vessel => lookAlikes.includes(vessel)));
});

test.each([
  ['power-driven-50m-or-more', 'power-driven-under-50m'],
  ['power-driven-under-50m', 'composite-unit'],
  ['anchored-50m-or-more', 'anchored-under-50m'],
  ['sailing-red-over-green', 'sailing'],
  ['towed', 'under-oars'],
])('for the lights of %s, %s is never wrong, as the rules allow it them', (vesselId, otherId) => {
  expect(listWrongIds(drawRoundsOf(vesselId, 50))).not.toContain(otherId);
});

test('white over red is offered against red over white', () => {
  expect(listWrongIds(drawRoundsOf('fishing', 50))).toContain('pilot');
});

test.each([
  ['anchored-50m-or-more', 50, 'power-driven-50m-or-more'],
  ['power-driven-under-50m', 310, 'pilot'],
])(
  'for %s from %d°, %s is never wrong, as its sidelights could be out of range',
  (vesselId, bearingDeg, otherId) => {
    expect(listWrongIds(drawRoundsOf(vesselId, bearingDeg))).not.toContain(otherId);
  },
);
