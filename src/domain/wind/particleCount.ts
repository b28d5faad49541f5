import type { Size } from '../map/viewport';

export const MAX_PARTICLE_COUNT = 3000;
const PIXELS_PER_PARTICLE = 170;
/** A display that is limited to 30 frames a second settles here. */
const MIN_COUNT_FRACTION = 0.45;
const SLOW_FRAME_MS = 24;
const DECREASE_FACTOR = 0.97;
const INCREASE_STEP = 2;

function getFullParticleCount({ width, height }: Size): number {
  'worklet';
  return Math.min(MAX_PARTICLE_COUNT, Math.round((width * height) / PIXELS_PER_PARTICLE));
}

/** Removes particles quickly after a slow frame, and restores them gradually. */
export function adaptParticleCount(particleCount: number, frameMs: number, size: Size): number {
  'worklet';
  const fullCount = getFullParticleCount(size);
  const nextCount =
    frameMs > SLOW_FRAME_MS ? particleCount * DECREASE_FACTOR : particleCount + INCREASE_STEP;
  return Math.round(Math.min(fullCount, Math.max(fullCount * MIN_COUNT_FRACTION, nextCount)));
}
