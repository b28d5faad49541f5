import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import type { Position } from '../geodesy/position';

/** The first and last calendar years of the bundled World Magnetic Model. */
export const MAGNETIC_MODEL_YEARS = { min: MODEL_EPOCH, max: MODEL_VALID_UNTIL - 1 };

const MODEL_START_MS = Date.UTC(MODEL_EPOCH, 0);
const MODEL_END_MS = Date.UTC(MODEL_VALID_UNTIL, 0);

export function isMagneticModelValid(timeMs: number): boolean {
  return timeMs >= MODEL_START_MS && timeMs < MODEL_END_MS;
}

/** East is positive. Outside the model's years, `timeMs` is clamped to them. */
export function computeVariationDeg({ lat, lon }: Position, timeMs: number): number {
  const clampedMs = Math.min(Math.max(timeMs, MODEL_START_MS), MODEL_END_MS - 1);
  const fraction = (clampedMs - MODEL_START_MS) / (MODEL_END_MS - MODEL_START_MS);
  return magvar(lat, lon, 0, MODEL_EPOCH + fraction * (MODEL_VALID_UNTIL - MODEL_EPOCH));
}
