import { computeAmplitude } from '../../../src/domain/celestial/amplitude';

test('a setting body with north declination bears north of west', () => {
  expect(computeAmplitude({ latDeg: 51.41, decDeg: 19.673, event: 'set' }).bearingDeg).toBeCloseTo(
    302.7,
    1,
  );
});

test('a bearing on the visible horizon allows for the altitude', () => {
  const sight = { latDeg: 59.783, decDeg: -5.188, event: 'rise', altitudeDeg: -0.7 };

  expect(computeAmplitude(sight).bearingDeg).toBeCloseTo(99.1, 1);
});

test('a circumpolar body has no amplitude', () => {
  expect(computeAmplitude({ latDeg: 75, decDeg: 20, event: 'rise' })).toBeNull();
});
