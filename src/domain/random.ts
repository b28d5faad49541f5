import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns up to `sampleCount` of `items` in random order, without replacement. */
export function sampleItems<Item>(
  items: readonly Item[],
  sampleCount: number,
  random: RandomSource,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < sampleCount && remainingItems.length > 0) {
    sample.push(...remainingItems.splice(Math.floor(random() * remainingItems.length), 1));
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sampleItems(items, items.length, random);
}

/** Samples without replacement, in proportion to each positive weight (Efraimidis–Spirakis). */
export function sampleWeightedItems<Item>(
  items: readonly Item[],
  sampleCount: number,
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return items
    .map(item => ({ item, key: random() ** (1 / getWeight(item)) }))
    .sort((left, right) => right.key - left.key)
    .slice(0, sampleCount)
    .map(({ item }) => item);
}
