import { starCatalog } from '../../../src/catalog/stars';
import { createRange } from '../../../src/domain/arrays';
import {
  computeBodyAlmanac,
  computeHourlyAriesGhaDeg,
  computeStarAlmanac,
} from '../../../src/domain/celestial/almanac';

test('the catalog has the 57 numbered stars and Polaris', () => {
  const expectedNumbers = [...createRange(57).map(index => index + 1), null];

  expect(starCatalog.listAll().map(star => star.almanacNumber)).toEqual(expectedNumbers);
});

test('no two stars share an Arabic name', () => {
  expect(new Set(starCatalog.listAll().map(star => star.nameAr)).size).toBe(58);
});

test('the Sun’s row for 12:00 UT agrees with the US Naval Observatory', () => {
  expect(computeBodyAlmanac('sun', '1999-08-20').hours[12]).toMatchObject({
    ghaDeg: expect.closeTo(359.132719, 3),
    decDeg: expect.closeTo(12.498794, 3),
  });
});

test('the GHA of Aries plus the SHA of Rigel is the US Naval Observatory’s GHA', () => {
  const [{ shaDeg }] = computeStarAlmanac([starCatalog.getById('rigel')], '2020-06-03');

  expect((computeHourlyAriesGhaDeg('2020-06-03')[18] + shaDeg) % 360).toBeCloseTo(83.775979, 3);
});

test('the Moon’s v and d at 23:00 lead to the first row of the next day', () => {
  const { ghaDeg, decDeg, vDeg, dDeg } = computeBodyAlmanac('moon', '2027-02-10').hours[23];
  const [expectedHour] = computeBodyAlmanac('moon', '2027-02-11').hours;

  expect((ghaDeg + 14 + 19 / 60 + vDeg) % 360).toBeCloseTo(expectedHour.ghaDeg, 6);
  expect(decDeg + dDeg).toBeCloseTo(expectedHour.decDeg, 6);
});

test('the Moon has no Greenwich passage on one day of January 2027', () => {
  const dates = createRange(31).map(index => `2027-01-${String(index + 1).padStart(2, '0')}`);

  expect(
    dates.filter(date => computeBodyAlmanac('moon', date).meridianPassageMs === null),
  ).toHaveLength(1);
});
