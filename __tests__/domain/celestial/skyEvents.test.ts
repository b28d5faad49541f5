import { Observer, SearchAltitude, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { getCelestialBody } from '../../../src/catalog/stars';
import { computeSkyPosition } from '../../../src/domain/celestial/computeSkyPosition';
import { createSkyTrack } from '../../../src/domain/celestial/createSkyTrack';
import { findZeroCrossings } from '../../../src/domain/celestial/findZeroCrossings';
import {
  findAltitudeCrossings,
  findMeridianPassages,
  findRiseSetEvents,
} from '../../../src/domain/celestial/skyEvents';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

const DUBAI = { lat: 25.25, lon: 55.27 };
const DOVER = { lat: 51.11, lon: 1.32 };
const START_MS = Date.parse('2027-01-08T00:00+04:00');
const ENGINE_BODIES = { sun: 'Sun', moon: 'Moon' };
const DIRECTIONS = { rise: 1, set: -1 };

const anyBody = fc.constantFrom('sun', 'moon');
const anyKind = fc.constantFrom('rise', 'set');
const anyTimeMs = fc.integer({ min: Date.UTC(1950, 0), max: Date.UTC(2050, 0) });
const anyNavigablePosition = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

function createDayRange(startMs, dayCount = 1) {
  return { startMs, endMs: startMs + dayCount * DAY_MS };
}

function expectFirstCrossing(crossings, kind, expectedTime) {
  const timeMs = crossings.find(crossing => crossing.kind === kind)?.timeMs;
  if (!expectedTime) expect(timeMs).toBeUndefined();
  else expect(Math.abs(timeMs - expectedTime.date)).toBeLessThan(2 * SECOND_MS);
}

test('a track is within 1″ of the ephemeris', () => {
  assertProperty(
    fc.property(anyBody, positionArbitrary, anyTimeMs, (body, position, timeMs) => {
      const { altitudeDeg } = createSkyTrack(body, position).getPoint(timeMs);
      const expectedDeg = computeSkyPosition(body, position, timeMs).altitudeDeg;
      expect(Math.abs(altitudeDeg - expectedDeg)).toBeLessThan(1 / 3600);
    }),
  );
});

describe("against astronomy-engine's own searches", () => {
  test('risings and settings are within 2 seconds', () => {
    assertProperty(
      fc.property(
        anyBody,
        anyKind,
        anyNavigablePosition,
        anyTimeMs,
        (body, kind, position, startMs) => {
          const observer = new Observer(position.lat, position.lon, 0);
          expectFirstCrossing(
            findRiseSetEvents(createSkyTrack(body, position), createDayRange(startMs)),
            kind,
            SearchRiseSet(ENGINE_BODIES[body], observer, DIRECTIONS[kind], new Date(startMs), 1),
          );
        },
      ),
    );
  });

  test('the limits of nautical twilight are within 2 seconds', () => {
    assertProperty(
      fc.property(anyKind, anyNavigablePosition, anyTimeMs, (kind, position, startMs) => {
        const observer = new Observer(position.lat, position.lon, 0);
        expectFirstCrossing(
          findAltitudeCrossings(createSkyTrack('sun', position), -12, createDayRange(startMs)),
          kind,
          SearchAltitude('Sun', observer, DIRECTIONS[kind], new Date(startMs), 1, -12),
        );
      }),
    );
  });

  test('meridian passages are within a second', () => {
    assertProperty(
      fc.property(anyBody, anyNavigablePosition, anyTimeMs, (body, position, startMs) => {
        const observer = new Observer(position.lat, position.lon, 0);
        const expected = SearchHourAngle(ENGINE_BODIES[body], observer, 0, new Date(startMs));
        const [timeMs] = findMeridianPassages(
          createSkyTrack(body, position),
          createDayRange(startMs, 2),
        );
        expect(Math.abs(timeMs - expected.time.date)).toBeLessThan(SECOND_MS);
      }),
    );
  });
});

test('an excursion of two minutes between two whole hours is found', () => {
  const peakMs = START_MS + 740 * MINUTE_MS;
  const getCosine = elapsedMs => Math.cos((2 * Math.PI * elapsedMs) / DAY_MS);

  const crossings = findZeroCrossings(
    timeMs => getCosine(timeMs - peakMs) - getCosine(MINUTE_MS),
    createDayRange(START_MS),
  );

  expect(crossings).toEqual([
    { kind: 'rise', timeMs: expect.closeTo(peakMs - MINUTE_MS, -3) },
    { kind: 'set', timeMs: expect.closeTo(peakMs + MINUTE_MS, -3) },
  ]);
});

test('risings and settings alternate through a week', () => {
  const events = findRiseSetEvents(createSkyTrack('sun', DUBAI), createDayRange(START_MS, 7));

  expect(events.map(({ kind }) => kind)).toEqual(Array(7).fill(['rise', 'set']).flat());
});

test('a circumpolar star neither rises nor sets', () => {
  const track = createSkyTrack(getCelestialBody('kochab'), DOVER);

  expect(findRiseSetEvents(track, createDayRange(START_MS))).toEqual([]);
});
