import { createRange } from '../../../../../domain/arrays';
import { createSeededRandom } from '../../../../../domain/random';

/** Returns a lens that is centred on (`x`, `y`). */
export function buildWaveletPath(x: number, y: number, length: number, thickness: number): string {
  const [half, whole, bulge] = [length / 2, length, thickness].map(value => value.toFixed(1));
  return `M${(x - length / 2).toFixed(1)} ${y.toFixed(1)}q${half} -${bulge} ${whole} 0q-${half} ${bulge} -${whole} 0`;
}

/** Returns wavelets in perspective: small and dense at the horizon, which is at y = 0. */
export function buildSeaPath(
  seed: number,
  width: number,
  height: number,
  waveletCount: number,
): string {
  const random = createSeededRandom(seed);
  const wavelets = createRange(waveletCount).map(() => {
    const yFraction = random() ** 1.7;
    const length = (6 + 38 * yFraction) * (0.5 + random());
    return buildWaveletPath(random() * width, 2 + yFraction * height, length, 0.5 + 2 * yFraction);
  });
  return wavelets.join('');
}

/** Returns a light's broken reflection, which widens downwards from the origin. */
export function buildGlitterPath(width: number, height: number, waveletCount: number): string {
  const random = createSeededRandom(waveletCount);
  const wavelets = createRange(waveletCount).map(index => {
    const yFraction = (index / waveletCount) ** 1.4;
    const x = (random() - random()) * width * (0.25 + 0.4 * yFraction);
    return buildWaveletPath(x, 1 + yFraction * height, 4 + 11 * random(), 0.7 + yFraction);
  });
  return wavelets.join('');
}

export function buildStarPath(width: number, height: number): string {
  const random = createSeededRandom(1);
  return createRange(Math.round(width / 7))
    .map(() => `M${Math.round(random() * width)} ${Math.round(random() * height)}h0.1`)
    .join('');
}
