import { buoyCatalog } from '../../src/catalog/buoys';
import { describeBuoy, describeRhythm } from '../../src/components/buoys/describeBuoy';
import { buildRhythmTimeline } from '../../src/domain/buoys/buildRhythmTimeline';
import { getEquivalentBuoy, listSystemBuoys } from '../../src/domain/buoys/buoy';

const buoys = buoyCatalog.listAll();
const rhythms = buoys.flatMap(buoy => buoy.rhythms);

// The IALA Maritime Buoyage System, from the sources in docs/marks-and-flags.md.
test.each([
  ['port-hand-a', 'red', 'can', 'red'],
  ['starboard-hand-a', 'green', 'cone', 'green'],
  ['port-hand-b', 'green', 'can', 'green'],
  ['starboard-hand-b', 'red', 'cone', 'red'],
  ['preferred-channel-to-starboard-a', 'red green red', 'can', 'red'],
  ['preferred-channel-to-port-a', 'green red green', 'cone', 'green'],
  ['preferred-channel-to-starboard-b', 'green red green', 'can', 'green'],
  ['preferred-channel-to-port-b', 'red green red', 'cone', 'red'],
  ['north-cardinal', 'black yellow', 'conesUp', 'white'],
  ['east-cardinal', 'black yellow black', 'conesBaseToBase', 'white'],
  ['south-cardinal', 'yellow black', 'conesDown', 'white'],
  ['west-cardinal', 'yellow black yellow', 'conesPointToPoint', 'white'],
  ['isolated-danger', 'black red black', 'twoBalls', 'white'],
  ['safe-water', 'red white red white red', 'ball', 'white'],
  ['special', 'yellow', 'diagonalCross', 'yellow'],
  ['emergency-wreck', 'blue yellow blue yellow', 'uprightCross', 'blue yellow'],
])('%s has its published colours, topmark and light', (buoyId, ...expectedFeatures) => {
  const buoy = buoyCatalog.getById(buoyId);
  const lightColors = buoy.rhythms.flatMap(rhythm => rhythm.flashes.map(flash => flash.color));
  expect([buoy.colors.join(' '), buoy.topmark, [...new Set(lightColors)].join(' ')]).toEqual(
    expectedFeatures,
  );
});

test.each([
  ['north-cardinal', ['VQ', 'Q']],
  ['east-cardinal', ['VQ(3) 5s', 'Q(3) 10s']],
  ['south-cardinal', ['VQ(6)+LFl 10s', 'Q(6)+LFl 15s']],
  ['west-cardinal', ['VQ(9) 10s', 'Q(9) 15s']],
])('%s has its published rhythms', (buoyId, expectedNotations) => {
  expect(buoyCatalog.getById(buoyId).rhythms.map(rhythm => rhythm.notation)).toEqual(
    expectedNotations,
  );
});

/** Returns rows of the notation, the rhythm and the groups that `pattern` captures. */
function listRhythmCases(pattern) {
  return rhythms
    .filter(rhythm => pattern.test(rhythm.notation))
    .map(rhythm => [rhythm.notation, rhythm, rhythm.notation.match(pattern).slice(1)]);
}

test.each(listRhythmCases(/ (\d+)s$/))(
  '%s has the period of its notation',
  (_notation, rhythm, [seconds]) => {
    expect(rhythm.periodMs).toBe(Number(seconds) * 1000);
  },
);

test.each(listRhythmCases(/\((\d)\)?(\+)?/))(
  '%s has the flash count of its notation',
  (_notation, rhythm, [groupSize, plusSign]) => {
    expect(rhythm.flashes).toHaveLength(Number(groupSize) + (plusSign ? 1 : 0));
  },
);

test.each(listRhythmCases(/^(V?Q)/))(
  '%s flashes at 60 a minute if quick and 120 if very quick',
  (_notation, rhythm, [kind]) => {
    const [first, second] = buildRhythmTimeline(rhythm).flashes;
    expect(60_000 / (second.startMs - first.startMs)).toBe({ Q: 60, VQ: 120 }[kind]);
  },
);

test.each(listRhythmCases(/LFl/))(
  'the long flash of %s lasts at least 2 s',
  (_notation, rhythm) => {
    expect(rhythm.flashes.at(-1).durationMs).toBeGreaterThanOrEqual(2000);
  },
);

test('an eclipse follows every flash', () => {
  const eclipsesMs = rhythms.flatMap(({ flashes, periodMs }) =>
    flashes.map(
      (flash, index) =>
        (flashes[index + 1]?.startMs ?? periodMs) - flash.startMs - flash.durationMs,
    ),
  );
  expect(Math.min(...eclipsesMs)).toBeGreaterThan(0);
});

test('the wreck buoy alternates 1 s of blue and yellow, 0.5 s apart', () => {
  expect(buoyCatalog.getById('emergency-wreck').rhythms[0].flashes).toEqual([
    { color: 'blue', startMs: 0, durationMs: 1000 },
    { color: 'yellow', startMs: 1500, durationMs: 1000 },
  ]);
});

test('only lateral and preferred-channel marks differ between the regions', () => {
  const changedBuoys = listSystemBuoys(buoys, 'A').filter(
    buoy => getEquivalentBuoy(buoys, buoy, 'B') !== buoy,
  );
  expect(changedBuoys.map(buoy => buoy.group)).toEqual([
    'lateral',
    'lateral',
    'preferredChannel',
    'preferredChannel',
  ]);
});

test.each(['en', 'ar'])('every mark has a distinct description in %s', language => {
  expect(new Set(buoys.map(buoy => describeBuoy(buoy, language))).size).toBe(buoys.length);
});

test('no description names a mark', () => {
  const descriptions = [
    ...buoys.map(buoy => describeBuoy(buoy, 'en')),
    ...rhythms.map(rhythm => describeRhythm(rhythm, 'en')),
  ];
  expect(descriptions.join(' ')).not.toMatch(
    /port|starboard|north|east|south|west|danger|safe|special|wreck/i,
  );
});
