import type { SkPaint, SkPath } from '@shopify/react-native-skia';
import type { SkiaApi } from '../../components/diagrams/skia';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { RandomSource } from '../../domain/random';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { adaptParticleCount, MAX_PARTICLE_COUNT } from '../../domain/wind/particleCount';
import { advanceParticles, createParticles, type Particles } from '../../domain/wind/particles';
import { applyViewportTransform, buildPath, drawHairlines, type MapFrame } from '../drawing';

/** A 20 kn wind moves a particle 50 pixels a second at every zoom. */
const PIXELS_PER_KN_MS = 0.0025;
const SEGMENT_MS = 100;
const TRAIL_MS = 1400;
const MAX_OPACITY = 0.7;
const FADE_EXPONENT = 1.6;

/** One short segment of every particle's trail, in the screen coordinates of `viewport`. */
interface SegmentBatch {
  path: SkPath;
  viewport: Viewport;
  startMs: number;
  endMs: number;
}

/** Created and mutated on the UI runtime only. */
export interface Trails {
  particles: Particles;
  particleCount: number;
  timeMs: number;
  /** Oldest first. A frame rebuilds only the last. */
  batches: SegmentBatch[];
}

interface TrailStep {
  skia: SkiaApi;
  raster: WeatherRaster;
  viewport: Viewport;
  frameMs: number;
  random: RandomSource;
}

export function createTrails(): Trails {
  'worklet';
  return {
    particles: createParticles(MAX_PARTICLE_COUNT),
    particleCount: MAX_PARTICLE_COUNT,
    timeMs: 0,
    batches: [],
  };
}

function buildSegmentPath(
  skia: SkiaApi,
  { particles, particleCount }: Trails,
  viewport: Viewport,
): SkPath {
  'worklet';
  const { xs, ys, startXs, startYs } = particles;
  const { left, top } = getViewportBounds(viewport);
  const scale = 1 / viewport.resolution;
  return buildPath(skia, builder => {
    for (let index = 0; index < particleCount; index++) {
      const x = xs[index] ?? NaN;
      if (Number.isNaN(x)) continue;
      const startX = startXs[index] ?? NaN;
      builder.moveTo((startX - left) * scale, ((startYs[index] ?? NaN) - top) * scale);
      builder.lineTo((x - left) * scale, ((ys[index] ?? NaN) - top) * scale);
    }
  });
}

/** Removes the last batch if it can still be extended, and returns the start of the next one. */
function openBatch({ particles, batches, timeMs }: Trails): number {
  'worklet';
  const lastBatch = batches[batches.length - 1];
  if (lastBatch && timeMs - lastBatch.startMs < SEGMENT_MS) {
    batches.pop()?.path.dispose();
    return lastBatch.startMs;
  }
  particles.startXs.set(particles.xs);
  particles.startYs.set(particles.ys);
  return timeMs;
}

export function advanceTrails(
  trails: Trails,
  { skia, raster, viewport, frameMs, random }: TrailStep,
): void {
  'worklet';
  const startMs = openBatch(trails);
  const stepMs = Math.min(frameMs, SEGMENT_MS);
  trails.timeMs += stepMs;
  trails.particleCount = adaptParticleCount(trails.particleCount, frameMs, viewport);

  const { particles, batches, particleCount, timeMs } = trails;
  const distancePerKn = stepMs * PIXELS_PER_KN_MS * viewport.resolution;
  const visibleBounds = getViewportBounds(viewport);
  advanceParticles(
    particles,
    raster,
    { particleCount, timeMs, distancePerKn, visibleBounds },
    random,
  );

  const path = buildSegmentPath(skia, trails, viewport);
  batches.push({ path, viewport: { ...viewport }, startMs, endMs: timeMs });
  while (batches[0] && timeMs - batches[0].endMs >= TRAIL_MS) batches.shift()?.path.dispose();
}

export function drawTrails(frame: MapFrame, { batches, timeMs }: Trails, paint: SkPaint): void {
  'worklet';
  for (const { path, viewport, endMs } of batches) {
    paint.setAlphaf(MAX_OPACITY * (1 - (timeMs - endMs) / TRAIL_MS) ** FADE_EXPONENT);
    frame.canvas.save();
    drawHairlines(frame, path, paint, applyViewportTransform(frame, viewport));
    frame.canvas.restore();
  }
}
