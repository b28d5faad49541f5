import { createFix } from '../../../src/domain/location/fix';

const READING = { latitude: 25, longitude: 55, accuracy: 4, speed: 1852 / 360, heading: 0 };

test('speed is converted to knots and a course of north is kept', () => {
  expect(createFix(READING, 0)).toMatchObject({ sogKn: expect.closeTo(10, 9), cogDeg: 0 });
});

test.each([-1, null, NaN])('a speed and course of %s are unknown', value => {
  const fix = createFix({ ...READING, speed: value, heading: value }, 0);
  expect(fix).toMatchObject({ sogKn: null, cogDeg: null });
});

test('a stationary receiver has a speed and no course', () => {
  const fix = createFix({ ...READING, speed: 0, heading: 123 }, 0);
  expect(fix).toMatchObject({ sogKn: 0, cogDeg: null });
});

test.each([{ accuracy: -1 }, { latitude: 91 }])('a reading with %j is discarded', changes => {
  expect(createFix({ ...READING, ...changes }, 0)).toBeNull();
});
