import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

interface FakeStorage extends KeyValueStorage {
  values: Record<string, string>;
  /** While false, every write rejects, as on a full device. */
  setWritable(isWritable: boolean): void;
}

/** Keeps its data in `values`: a plain object in tests, `localStorage` in the preview. */
export function createFakeStorage(values: Record<string, string> = {}): FakeStorage {
  let isWritable = true;

  function assertWritable(): void {
    if (!isWritable) throw new Error('Storage is not writable');
  }

  return {
    values,
    setWritable(nextIsWritable) {
      isWritable = nextIsWritable;
    },
    getAllKeys: async () => Object.keys(values),
    getItem: async key => values[key] ?? null,
    async setMany(entries) {
      assertWritable();
      Object.assign(values, entries);
    },
    async removeMany(keys) {
      assertWritable();
      for (const key of keys) delete values[key];
    },
  };
}
