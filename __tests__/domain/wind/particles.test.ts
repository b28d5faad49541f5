import { projectPosition } from '../../../src/domain/map/mercator';
import { getViewportBounds } from '../../../src/domain/map/viewport';
import { createSeededRandom } from '../../../src/domain/random';
import { adaptParticleCount } from '../../../src/domain/wind/particleCount';
import { advanceParticles, createParticles } from '../../../src/domain/wind/particles';
import { createWindRaster } from '../../support/wind';

const SIZE = { width: 390, height: 700 };
const PARTICLE_COUNT = 50;
const DISTANCE_PER_KN = 1e-6;

/** Spawns particles around the 180th meridian, and returns their movements at `timeMs`. */
function measureMovements(wind, timeMs) {
  const visibleBounds = getViewportBounds({
    ...projectPosition({ lat: 10, lon: 180 }),
    ...SIZE,
    resolution: 2 ** -14,
  });
  const raster = createWindRaster('world', () => wind, visibleBounds);
  const particles = createParticles(PARTICLE_COUNT);
  const step = { particleCount: PARTICLE_COUNT, distancePerKn: DISTANCE_PER_KN, visibleBounds };
  advanceParticles(particles, raster, { ...step, timeMs: 0 }, createSeededRandom(1));
  advanceParticles(particles, raster, { ...step, timeMs }, createSeededRandom(2));
  return Array.from(particles.xs, (x, index) => ({
    east: (x - particles.startXs[index]) / DISTANCE_PER_KN,
    south: (particles.ys[index] - particles.startYs[index]) / DISTANCE_PER_KN,
  }));
}

test.each([
  ['a north wind moves particles south', [0, -10], 16, 0, 10],
  ['a west wind moves particles east', [25, 0], 16, 25, 0],
  ['an expired particle restarts without a trail', [25, 0], 10_000, 0, 0],
])('%s', (_name, wind, timeMs, east, south) => {
  const expected = { east: expect.closeTo(east), south: expect.closeTo(south) };
  expect(measureMovements(wind, timeMs)).toEqual(Array(PARTICLE_COUNT).fill(expected));
});

function adaptOverFrames(particleCount, frameMs, size) {
  return Array(2000)
    .fill(frameMs)
    .reduce(current => adaptParticleCount(current, frameMs, size), particleCount);
}

test('slow frames reduce the particle count to a floor', () => {
  expect(adaptOverFrames(3000, 40, SIZE)).toBe(723);
});

test('fast frames restore the particle count', () => {
  expect(adaptOverFrames(723, 16, SIZE)).toBe(1606);
});

test('a tablet has at most 3,000 particles', () => {
  expect(adaptOverFrames(3000, 8, { width: 1024, height: 1366 })).toBe(3000);
});
