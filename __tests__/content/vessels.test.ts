import { ruleCatalog } from '../../src/catalog/rules';
import { signalCatalog } from '../../src/catalog/signals';
import { vesselCatalog } from '../../src/catalog/vessels';
import { hasMakingWayLights } from '../../src/domain/lights/getVisibleLights';
import { parseCitation } from '../../src/domain/rules/citations';
import { expectCompliance, listLights, listVerticalLines } from '../support/vessels';

/** Rule 21: colour, start and end of the arc. */
const SECTORS = {
  masthead: ['white', 247.5, 112.5],
  starboardSidelight: ['green', 0, 112.5],
  portSidelight: ['red', 247.5, 360],
  sternlight: ['white', 112.5, 247.5],
  towing: ['yellow', 112.5, 247.5],
};

/** Rule 22(a) to (c). */
const RANGES = [
  { minLengthM: 50, mastheadNm: 6, sidelightNm: 3, otherNm: 3 },
  { minLengthM: 20, mastheadNm: 5, sidelightNm: 2, otherNm: 2 },
  { minLengthM: 12, mastheadNm: 3, sidelightNm: 2, otherNm: 2 },
  { minLengthM: 0, mastheadNm: 2, sidelightNm: 1, otherNm: 2 },
];

function getExpectedRangeNm(vessel, { kind }) {
  if (kind === 'torch') return null;
  if (kind === 'fishingSignal') return 1; // Annex II 1
  if (vessel.citation.startsWith('Rule 24(g)')) return 3; // Rule 22(d)
  const ranges = RANGES.find(({ minLengthM }) => vessel.hull.lengthM >= minLengthM);
  if (kind === 'masthead') return ranges.mastheadNm;
  return kind.endsWith('Sidelight') ? ranges.sidelightNm : ranges.otherNm;
}

describe.each(vesselCatalog.listAll())('$id', vessel => {
  test('has the colours and arcs of Rule 21', () => {
    for (const { kind, color, arcStartDeg, arcEndDeg } of vessel.lights) {
      expect([color, arcStartDeg, arcEndDeg]).toEqual(SECTORS[kind] ?? [color, 0, 360]);
    }
  });

  test('has the ranges of Rule 22', () => {
    const expectedRangesNm = vessel.lights.map(light => getExpectedRangeNm(vessel, light));
    expect(vessel.lights.map(light => light.rangeNm)).toEqual(expectedRangesNm);
  });

  test('cites a paragraph that exists', () => {
    const { ruleId, label = '' } = parseCitation(vessel.citation);
    const { paragraphs } = ruleCatalog.getById(ruleId);
    expect(paragraphs.some(paragraph => paragraph.label.startsWith(label))).toBe(true);
  });

  test('links to fog signals of Rule 35', () => {
    for (const signalId of vessel.fogSignalIds) {
      expect(signalCatalog.getById(signalId).citation).toMatch(/^Rule 35/);
    }
  });
});

test.each([
  ['mine-clearance-at-anchor', ['restricted-at-anchor']],
  ['aground-50m-or-more', ['aground', 'aground-100-metres']],
])('%s has the fog signals %j', (vesselId, expectedIds) => {
  expect(vesselCatalog.getById(vesselId).fogSignalIds).toEqual(expectedIds);
});

test.each([
  ['sailing-red-over-green', 0, 'red green'],
  ['trawling-under-50m', 0, 'green white'],
  ['trawling-50m-or-more', 1, 'green white'],
  ['trawling-shooting', 0, 'green white, white white'],
  ['trawling-hauling', 0, 'green white, white red'],
  ['trawling-net-fast', 0, 'green white, red red'],
  ['fishing', 0, 'red white'],
  ['purse-seining', 0, 'red white, yellow yellow'],
  ['not-under-command', 0, 'red red'],
  ['restricted', 2, 'red white red'],
  ['restricted-towing', 3, 'red white red'],
  ['dredging', 2, 'red white red, red red, green green'],
  ['mine-clearance', 1, 'green, green, green'],
  ['constrained-by-draught', 2, 'red red red'],
  ['pilot', 0, 'white red'],
  ['aground-50m-or-more', 0, 'red red'],
])('%s has %d masthead lights and all-round %s', (vesselId, expectedCount, expectedColors) => {
  const vessel = vesselCatalog.getById(vesselId);
  const lines = listVerticalLines([
    ...listLights(vessel, 'allRound'),
    ...listLights(vessel, 'fishingSignal'),
  ]);
  expect(listLights(vessel, 'masthead')).toHaveLength(expectedCount);
  expect(lines.map(line => line.map(light => light.color).join(' ')).join(', ')).toBe(
    expectedColors,
  );
});

test('making way changes the lights only under Rules 26 and 27(a), (b) and (d)', () => {
  const vessels = vesselCatalog.listAll();
  const expectedVessels = vessels.filter(
    vessel => vessel.group === 'fishing' || /^Rule 27\([abd]\)$/.test(vessel.citation),
  );
  expect(vessels.filter(hasMakingWayLights).map(({ id }) => id)).toEqual(
    expectedVessels.map(({ id }) => id),
  );
});

test('of the sector lights, only a trawler’s masthead light stays on when she stops', () => {
  expectCompliance(hasMakingWayLights, vessel =>
    vessel.lights.every(({ kind, isMakingWayOnly = false }) => {
      const isTrawlerMasthead = vessel.group === 'fishing' && kind === 'masthead';
      return isMakingWayOnly === (kind in SECTORS && !isTrawlerMasthead);
    }),
  );
});

test('at anchor or aground she has two anchor lights from 50 m, and otherwise one', () => {
  expectCompliance(
    vessel => ['anchored', 'aground'].includes(vessel.status),
    vessel => listLights(vessel, 'anchor').length === (vessel.hull.lengthM >= 50 ? 2 : 1),
  );
});
