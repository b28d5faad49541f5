import { getItemAt } from '../arrays';
import type { RandomSource } from '../random';
import { roundDecimal } from '../text/formatNumbers';

/** The step of an angle that is drawn in whole minutes. */
export const ARCMIN_DEG = 1 / 60;

/** Returns the nearest multiple of `step`, without floating-point residue. */
export function roundToStep(value: number, step: number): number {
  return roundDecimal(Math.round(value / step) * step, 9);
}

/** Draws the round figures that a paper prints. */
export function createSampler(random: RandomSource) {
  /** Both limits are inclusive. */
  function drawNumber(min: number, max: number, step = 1): number {
    const valueCount = Math.round((max - min) / step) + 1;
    return roundDecimal(min + step * Math.floor(random() * valueCount), 9);
  }
  return {
    drawNumber,
    drawSign: () => (random() < 0.5 ? -1 : 1),
    drawItem: <const Item>(items: readonly Item[]) =>
      getItemAt(items, drawNumber(0, items.length - 1)),
  };
}

export type Sampler = ReturnType<typeof createSampler>;
