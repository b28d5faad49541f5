export interface Catalog<Item> {
  listAll(): readonly Item[];
  findById(id: string): Item | undefined;
  /** Throws if no record has `id`. */
  getById(id: string): Item;
}

/** Returns a catalog that calls `loadRecords` on first use, so that start-up loads no content. */
export function createCatalog<Item extends { id: string }>(
  kind: string,
  loadRecords: () => Item[],
): Catalog<Item> {
  let records: Item[] | undefined;
  let recordsById: Map<string, Item> | undefined;

  function listAll(): Item[] {
    records ??= loadRecords();
    return records;
  }

  function findById(id: string): Item | undefined {
    recordsById ??= new Map(listAll().map(record => [record.id, record]));
    return recordsById.get(id);
  }

  function getById(id: string): Item {
    const record = findById(id);
    if (!record) throw new Error(`Unknown ${kind} id "${id}"`);
    return record;
  }

  return { listAll, findById, getById };
}
