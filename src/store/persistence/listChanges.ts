import { buildShardKey, type StorageFormat } from './storageFormat';

export interface StorageChange {
  key: string;
  format: StorageFormat;
  /** Undefined if the key is to be removed. */
  data: unknown;
}

type Values = Record<string, unknown>;

function listChangedShards(format: StorageFormat, previous: Values, next: Values): StorageChange[] {
  const changedIds = Object.keys(next).filter(shardId => next[shardId] !== previous[shardId]);
  const removedIds = Object.keys(previous).filter(shardId => !(shardId in next));
  return [...changedIds, ...removedIds].map(shardId => ({
    key: buildShardKey(format.sliceName, shardId),
    format,
    data: next[shardId],
  }));
}

/** Compares two root states by reference, which is enough because reducers are immutable. */
export function listChanges(
  formats: readonly StorageFormat[],
  previousState: Values,
  nextState: Values,
): StorageChange[] {
  return formats.flatMap(format => {
    const previous = previousState[format.sliceName];
    const next = nextState[format.sliceName];
    if (next === previous) return [];
    if (format.layout === 'single') return { key: format.sliceName, format, data: next };
    return listChangedShards(format, previous as Values, next as Values);
  });
}
