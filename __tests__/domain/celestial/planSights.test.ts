import { starCatalog } from '../../../src/catalog/stars';
import { computeSkyPosition } from '../../../src/domain/celestial/computeSkyPosition';
import { planSights } from '../../../src/domain/celestial/planning/planSights';
import { formatClockTime } from '../../../src/domain/clockZone';

function planAt(time, position = { lat: 24.5, lon: 58.5 }) {
  return planSights(starCatalog.listAll(), position, Date.parse(time));
}

test.each(['08:00', '13:45', '14:33'])('suggests the same stars, east first, at %s UT', time => {
  const { bestStars } = planAt(`2027-01-19T${time}Z`);

  expect(bestStars.map(({ body }) => body.id)).toEqual(['betelgeuse', 'schedar', 'fomalhaut']);
});

test('draws a twilight to come at its civil limit', () => {
  expect(formatClockTime(planAt('2027-01-19T08:00Z').timeMs, 240)).toBe('18:06');
});

test('moves on to the morning once nautical twilight ends', () => {
  const { twilight } = planAt('2027-01-19T14:35Z');

  expect(twilight).toMatchObject({
    sunEvent: 'rise',
    startMs: twilight.nauticalMs,
    endMs: twilight.horizonMs,
  });
});

test('finds a twilight without a sunrise in polar night', () => {
  const { twilight } = planAt('2026-12-21T00:00Z', { lat: 70, lon: 19 });

  expect(twilight).toMatchObject({ sunEvent: 'rise', horizonMs: null });
});

test('suggests no stars in polar day', () => {
  expect(planAt('2027-06-21T00:00Z', { lat: 78, lon: 15 })).toMatchObject({
    twilight: null,
    bestStars: [],
  });
});

test.each(['1950-03-01', '2027-01-19', '2050-09-01'])(
  'lists every star above the horizon on %s',
  date => {
    const position = { lat: 24.5, lon: 58.5 };
    const { bodies, timeMs } = planAt(date, position);
    const expectedStars = starCatalog
      .listAll()
      .filter(star => computeSkyPosition(star, position, timeMs).altitudeDeg > 0);

    expect(bodies.map(({ body }) => body).filter(body => body.id)).toEqual(expectedStars);
  },
);
