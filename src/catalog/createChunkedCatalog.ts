import { getChunkId } from '../domain/recordChunks';
import { decompressText } from '../domain/text/compression';
import { createCatalog, type Catalog } from './createCatalog';

/** Reads the output of `compressChunks`. A chunk is decompressed when a record of it is first read. */
export function createChunkedCatalog<Item extends { id: string }>(
  kind: string,
  loadChunks: () => Record<string, string>,
  getRecordChunkId = getChunkId,
): Catalog<Item> {
  const chunkCatalog = createCatalog(`${kind} chunk`, () =>
    Object.entries(loadChunks()).map(([id, compressedText]) => ({
      id,
      records: createCatalog<Item>(kind, () => JSON.parse(decompressText(compressedText))),
    })),
  );
  return {
    listAll: () => chunkCatalog.listAll().flatMap(chunk => chunk.records.listAll()),
    findById: id => chunkCatalog.findById(getRecordChunkId(id))?.records.findById(id),
    getById: id => chunkCatalog.getById(getRecordChunkId(id)).records.getById(id),
  };
}
