import fc from 'fast-check';
import { getCelestialBody, starCatalog } from '../../../src/catalog/stars';
import { computeSkyPosition } from '../../../src/domain/celestial/computeSkyPosition';
import { isFixRecent, reduceRound } from '../../../src/domain/celestial/fix/reduceRound';
import { estimatePositionAt, getFixMotion, STOPPED } from '../../../src/domain/celestial/fix/run';
import {
  MAX_SIGHT_COUNT,
  removeSights,
  splitCurrentRound,
  upsertSight,
} from '../../../src/domain/celestial/fix/sightLog';
import { chooseBestStars } from '../../../src/domain/celestial/planning/chooseBestStars';
import { reduceSight } from '../../../src/domain/celestial/reduceSight';
import {
  TEXTBOOK_OBSERVATION,
  TEXTBOOK_SEXTANT_READING,
} from '../../../src/domain/celestial/textbookExample';
import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import { computeRhumbDestination } from '../../../src/domain/geodesy/rhumbLine';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { MAX_VALUE_BYTES } from '../../../src/store/persistence/storageFormat';
import { assertProperty } from '../../support/assertProperty';

const SHIP = { lat: 24.5, lon: 58.5 };
const TWILIGHT_MS = Date.parse('2027-01-19T14:15Z');
const FIVE_STAR_IDS = ['betelgeuse', 'schedar', 'fomalhaut', 'capella', 'acamar'];

/** Returns the sight whose reading corrects to `trueAltitudeDeg`. */
function createSight(body, timeMs, position, trueAltitudeDeg) {
  const reading = { ...TEXTBOOK_SEXTANT_READING, sextantAltitudeDeg: trueAltitudeDeg };
  for (let iteration = 0; iteration < 2; iteration += 1) {
    const { corrections } = reduceSight({ body, position, timeMs }, reading);
    reading.sextantAltitudeDeg += trueAltitudeDeg - corrections.trueAltitudeDeg;
  }
  return { body, timeMs, position, reading, meridianBearing: null, isExcluded: false };
}

function observeStars(starIds, errorsArcmin = {}) {
  return starIds.map(starId => {
    const body = getCelestialBody(starId);
    const { altitudeDeg } = computeSkyPosition(body, SHIP, TWILIGHT_MS);
    return createSight(body, TWILIGHT_MS, SHIP, altitudeDeg + (errorsArcmin[starId] ?? 0) / 60);
  });
}

function listSuspectIds(sights) {
  return reduceRound(sights, STOPPED)
    .sights.filter(({ isSuspect }) => isSuspect)
    .map(({ observation }) => observation.body.id);
}

describe('the fix', () => {
  test('recovers a moving ship from exact sights, wherever it is and however far out the DR', () => {
    const angleDeg = fc.integer({ min: 0, max: 359 });
    const scenario = fc.record({
      ship: fc.record({
        lat: fc.integer({ min: -70, max: 70 }),
        lon: fc.integer({ min: -180, max: 180 }),
      }),
      hourCount: fc.integer({ min: 0, max: 100_000 }),
      motion: fc.record({ courseDeg: angleDeg, speedKn: fc.integer({ min: 0, max: 30 }) }),
      drBearingDeg: angleDeg,
      drErrorNm: fc.integer({ min: 0, max: 300 }),
    });
    assertProperty(
      fc.property(scenario, ({ ship, hourCount, motion, drBearingDeg, drErrorNm }) => {
        const fixMs = TWILIGHT_MS + hourCount * HOUR_MS;
        const drPosition = computeRhumbDestination(ship, drBearingDeg, drErrorNm);
        const sky = starCatalog
          .listAll()
          .map(body => ({ body, ...computeSkyPosition(body, ship, fixMs) }));
        const sights = chooseBestStars(sky).map(({ body }, index) => {
          const hoursBefore = (2 - index) / 6;
          const timeMs = fixMs - hoursBefore * HOUR_MS;
          const position = computeRhumbDestination(
            ship,
            motion.courseDeg + 180,
            motion.speedKn * hoursBefore,
          );
          return createSight(
            body,
            timeMs,
            drPosition,
            computeSkyPosition(body, position, timeMs).altitudeDeg,
          );
        });

        expect(computeDistanceNm(reduceRound(sights, motion).fix.position, ship)).toBeLessThan(0.2);
      }),
    );
  });

  test('stays within its stated accuracy, and suspects no sight, with errors up to 1′', () => {
    const errorArcmin = fc.double({ min: -1, max: 1, noNaN: true });
    const errors = fc.record({
      betelgeuse: errorArcmin,
      schedar: errorArcmin,
      fomalhaut: errorArcmin,
    });
    assertProperty(
      fc.property(errors, errorsArcmin => {
        const sights = observeStars(Object.keys(errorsArcmin), errorsArcmin);
        const { fix } = reduceRound(sights, STOPPED);

        expect(computeDistanceNm(fix.position, SHIP)).toBeLessThan(fix.accuracyNm);
        expect(listSuspectIds(sights)).toEqual([]);
      }),
    );
  });

  test('reproduces the three stars of the celestial book', () => {
    const sights = [
      ['regulus', '14:36', 62 + 0.6 / 60],
      ['sirius', '14:39', 46 + 25.8 / 60],
      ['capella', '14:42', 44 + 7 / 60],
    ].map(([starId, time, altitudeDeg]) =>
      createSight(
        getCelestialBody(starId),
        Date.parse(`2027-04-15T${time}Z`),
        { lat: 20, lon: 62 },
        altitudeDeg,
      ),
    );

    const { fix } = reduceRound(sights, { courseDeg: 135, speedKn: 15 });

    expect(computeDistanceNm(fix.position, { lat: 20 + 2 / 60, lon: 62 + 4.3 / 60 })).toBeLessThan(
      0.15,
    );
  });

  test('reproduces the Sun-run-meridian altitude of the celestial book', () => {
    const morning = { ...TEXTBOOK_OBSERVATION, reading: TEXTBOOK_SEXTANT_READING };
    const noon = {
      body: 'sun',
      timeMs: Date.parse('2027-02-10T08:18Z'),
      position: { lat: 24 + 19 / 60, lon: 59 },
      reading: { ...TEXTBOOK_SEXTANT_READING, sextantAltitudeDeg: 51 + 14.7 / 60 },
      meridianBearing: 'south',
    };

    const { fix } = reduceRound([morning, noon], { courseDeg: 120, speedKn: 14.5 });

    expect(computeDistanceNm(fix.position, { lat: 24 + 17 / 60, lon: 59 + 4.2 / 60 })).toBeLessThan(
      0.4,
    );
  });

  test.each([[['deneb']], [['betelgeuse', 'aldebaran']]])(
    'is withheld for %j, which lack a cut',
    starIds => {
      expect(reduceRound(observeStars(starIds), STOPPED).fix).toBeNull();
    },
  );

  test('ignores an excluded sight', () => {
    const [blunder, ...others] = observeStars(FIVE_STAR_IDS, { betelgeuse: 60 });

    const { fix } = reduceRound([{ ...blunder, isExcluded: true }, ...others], STOPPED);

    expect(computeDistanceNm(fix.position, SHIP)).toBeLessThan(0.1);
  });
});

describe('a sight that disagrees', () => {
  test('is singled out among five, from 10′ to 10° of error', () => {
    assertProperty(
      fc.property(
        fc.constantFrom(...FIVE_STAR_IDS),
        fc.integer({ min: 10, max: 600 }),
        fc.constantFrom(-1, 1),
        (starId, errorArcmin, sign) => {
          expect(
            listSuspectIds(observeStars(FIVE_STAR_IDS, { [starId]: sign * errorArcmin })),
          ).toEqual([starId]);
        },
      ),
    );
  });

  test('is singled out although the others are 3′ out', () => {
    const errorsArcmin = { betelgeuse: 3, schedar: -3, fomalhaut: 3, capella: 60, acamar: -3 };

    expect(listSuspectIds(observeStars(FIVE_STAR_IDS, errorsArcmin))).toEqual(['capella']);
  });

  test('is not singled out where all have the same error', () => {
    const errorsArcmin = Object.fromEntries(FIVE_STAR_IDS.map(starId => [starId, 6]));

    expect(listSuspectIds(observeStars(FIVE_STAR_IDS, errorsArcmin)).length).toBeGreaterThan(1);
  });

  test('cannot be told from the others among three', () => {
    const starIds = FIVE_STAR_IDS.slice(0, 3);

    expect(listSuspectIds(observeStars(starIds, { schedar: 10 }))).toEqual(starIds);
  });
});

describe('the sight log', () => {
  const motion = { courseDeg: 90, speedKn: 12 };
  const log = { sights: [{ id: 'first', timeMs: 0 }], motion };

  test.each([
    [5, motion],
    [180, null],
  ])('after %d minutes has the motion %j', (minuteCount, expectedMotion) => {
    const sight = { id: 'second', timeMs: minuteCount * MINUTE_MS };

    expect(upsertSight(log, sight, null).motion).toEqual(expectedMotion);
  });

  test.each([
    [5, motion],
    [720, null],
  ])(
    'without a sight %d minutes after the rest has the motion %j',
    (minuteCount, expectedMotion) => {
      const sights = [...log.sights, { id: 'second', timeMs: minuteCount * MINUTE_MS }];

      expect(removeSights({ sights, motion }, ['second']).motion).toEqual(expectedMotion);
    },
  );

  test('fits in one stored value when full', () => {
    const longNumber = -100 / 3;
    const sight = {
      id: 'x'.repeat(21),
      bodyId: 'rigil-kentaurus',
      timeMs: TWILIGHT_MS,
      position: { lat: longNumber, lon: longNumber },
      reading: {
        sextantAltitudeDeg: longNumber,
        indexErrorArcmin: longNumber,
        eyeHeightM: longNumber,
        limb: 'lower',
        atmosphere: { temperatureC: longNumber, pressureHpa: longNumber },
      },
      meridianBearing: 'south',
      isExcluded: false,
    };

    expect(JSON.stringify(sight).length * MAX_SIGHT_COUNT).toBeLessThan(MAX_VALUE_BYTES);
  });

  test('keeps the morning’s stars out of the evening’s round', () => {
    const evening = { id: 'second', timeMs: 12 * HOUR_MS };

    expect(splitCurrentRound([...log.sights, evening]).currentSights).toEqual([evening]);
  });
});

test('the ship’s fix is run back to the time of a sight', () => {
  const fix = { ...SHIP, timeMs: HOUR_MS, cogDeg: 0, sogKn: 30, isSuspect: false };

  expect(estimatePositionAt(fix, 0).lat).toBeCloseTo(24);
});

test('the ship’s present motion does not apply to yesterday’s sight', () => {
  const fix = { ...SHIP, timeMs: 24 * HOUR_MS, cogDeg: 0, sogKn: 30, isSuspect: false };

  expect(getFixMotion(fix, 0)).toBeNull();
});

test.each([
  [-7, false],
  [-1, true],
  [1, false],
])('a fix %d hours from now is recent: %s', (hourCount, expected) => {
  expect(isFixRecent(hourCount * HOUR_MS, 0)).toBe(expected);
});
