import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns up to `count` of `items` in random order, without replacement. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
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
  count: number,
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return items
    .map(item => ({ item, key: random() ** (1 / getWeight(item)) }))
    .sort((left, right) => right.key - left.key)
    .slice(0, count)
    .map(({ item }) => item);
}
