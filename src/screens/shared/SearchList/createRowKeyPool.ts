import { createRange, getItemAt } from '../../../domain/arrays';

/**
 * Returns a function that gives each of `ids` a distinct React key. An id keeps its key from the previous
 * call, and a new id takes the key of one that has left, whose row is then updated and not replaced.
 */
export function createRowKeyPool(): (ids: string[]) => number[] {
  let previousIds: string[] = [];
  let previousKeys: number[] = [];
  return ids => {
    const keptKeys = ids.map(id => previousKeys[previousIds.indexOf(id)]);
    const freeKeys = [...new Set([...previousKeys, ...createRange(ids.length)])].filter(
      key => !keptKeys.includes(key),
    );
    previousIds = ids;
    let freeIndex = 0;
    previousKeys = keptKeys.map(key => key ?? getItemAt(freeKeys, freeIndex++));
    return previousKeys;
  };
}
