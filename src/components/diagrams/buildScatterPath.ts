import { createRange } from '../../domain/arrays';
import { createSeededRandom } from '../../domain/random';

const SCATTER_SEED = 23;

/** Returns `dashCount` horizontal dashes scattered over `band`: stars, or ripples on the sea. */
export function buildScatterPath(
  dashCount: number,
  band: { width: number; topY: number; height: number },
  maxLength: number,
): string {
  const random = createSeededRandom(SCATTER_SEED);
  const dashes = createRange(dashCount).map(() => {
    const x = Math.round(random() * band.width);
    const y = Math.round(band.topY + random() * band.height);
    return `M${x} ${y}h${(maxLength * random()).toFixed(2)}`;
  });
  return dashes.join('');
}
