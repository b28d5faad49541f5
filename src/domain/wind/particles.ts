import type { Bounds } from '../map/mercator';
import type { RandomSource } from '../random';
import type { WeatherRaster } from '../weather/weatherRaster';

const MIN_LIFETIME_MS = 600;
const LIFETIME_RANGE_MS = 2400;

/** Parallel arrays. Coordinates are Mercator, so particles stay fixed to a moving map. */
export interface Particles {
  xs: Float64Array;
  ys: Float64Array;
  /** Where each particle's newest trail segment starts. */
  startXs: Float64Array;
  startYs: Float64Array;
  expiryTimesMs: Float64Array;
}

interface ParticleStep {
  /** The number of particles in use, from index 0. */
  particleCount: number;
  timeMs: number;
  /** The Mercator distance that a 1 kn wind moves a particle in this step. */
  distancePerKn: number;
  visibleBounds: Bounds;
}

export function createParticles(capacity: number): Particles {
  'worklet';
  return {
    xs: new Float64Array(capacity),
    ys: new Float64Array(capacity),
    startXs: new Float64Array(capacity),
    startYs: new Float64Array(capacity),
    expiryTimesMs: new Float64Array(capacity),
  };
}

/**
 * Moves each particle downwind. One that has expired or left the view restarts at a random point.
 * In unknown wind its coordinates become NaN, and it restarts in the next step. The loop runs on
 * the UI thread without a JIT compiler, so it allocates nothing and inlines its interpolation.
 */
export function advanceParticles(
  { xs, ys, startXs, startYs, expiryTimesMs }: Particles,
  raster: WeatherRaster,
  { particleCount, timeMs, distancePerKn, visibleBounds }: ParticleStep,
  random: RandomSource,
): void {
  'worklet';
  const { u, v, cellSize, columnCount, left: originX, top: originY } = raster;
  const left = Math.max(visibleBounds.left, raster.left);
  const top = Math.max(visibleBounds.top, raster.top);
  const right = Math.min(visibleBounds.right, raster.right);
  const bottom = Math.min(visibleBounds.bottom, raster.bottom);

  for (let index = 0; index < particleCount; index++) {
    const x = xs[index] ?? NaN;
    const y = ys[index] ?? NaN;
    if (timeMs < (expiryTimesMs[index] ?? 0) && x >= left && x < right && y >= top && y < bottom) {
      const column = (x - originX) / cellSize;
      const row = (y - originY) / cellSize;
      const upper = (row | 0) * columnCount + (column | 0);
      const lower = upper + columnCount;
      const eastWeight = column - (column | 0);
      const westWeight = 1 - eastWeight;
      const lowerWeight = (row - (row | 0)) * distancePerKn;
      const upperWeight = distancePerKn - lowerWeight;
      const upperU = (u[upper] ?? NaN) * westWeight + (u[upper + 1] ?? NaN) * eastWeight;
      const lowerU = (u[lower] ?? NaN) * westWeight + (u[lower + 1] ?? NaN) * eastWeight;
      const upperV = (v[upper] ?? NaN) * westWeight + (v[upper + 1] ?? NaN) * eastWeight;
      const lowerV = (v[lower] ?? NaN) * westWeight + (v[lower + 1] ?? NaN) * eastWeight;
      xs[index] = x + upperU * upperWeight + lowerU * lowerWeight;
      ys[index] = y - upperV * upperWeight - lowerV * lowerWeight;
    } else {
      startXs[index] = xs[index] = left + random() * (right - left);
      startYs[index] = ys[index] = top + random() * (bottom - top);
      expiryTimesMs[index] = timeMs + MIN_LIFETIME_MS + random() * LIFETIME_RANGE_MS;
    }
  }
}
