import { buildShardKey, type StorageEntry, type StorageFormat } from './storageFormat';

type Values = Record<string, unknown>;

function listChangedShards(format: StorageFormat, previous: Values, next: Values): StorageEntry[] {
  const changedIds = Object.keys(next).filter(shardId => next[shardId] !== previous[shardId]);
  const removedIds = Object.keys(previous).filter(shardId => !(shardId in next));
  return [...changedIds, ...removedIds].map(shardId => ({
    key: buildShardKey(format.sliceName, shardId),
    format,
    data: next[shardId],
  }));
}

/**
 * Compares two root states by reference, which is enough because reducers are immutable. The `data`
 * of a removed entry is undefined.
 */
export function listChanges(
  formats: readonly StorageFormat[],
  previousState: Values,
  nextState: Values,
): StorageEntry[] {
  const changedFormats = formats.filter(
    ({ sliceName }) => nextState[sliceName] !== previousState[sliceName],
  );
  return changedFormats.flatMap(format => {
    const previous = previousState[format.sliceName];
    const next = nextState[format.sliceName];
    if (format.layout === 'single') return { key: format.sliceName, format, data: next };
    return listChangedShards(format, previous as Values, next as Values);
  });
}
