import { getChunkId, type RecordChunks } from '../domain/recordChunks';
import { decompressBytes, decompressText } from '../domain/text/compression';
import { createCatalog, type Catalog } from './createCatalog';

/** Reads the output of `compressChunks`. A chunk is decompressed when a record of it is first read. */
export function createChunkedCatalog<Item extends { id: string }>(
  kind: string,
  loadChunks: () => RecordChunks,
  getRecordChunkId = getChunkId,
): Catalog<Item> {
  const chunkCatalog = createCatalog(`${kind} chunk`, () => {
    const chunks = loadChunks();
    const dictionary = decompressBytes(chunks.dictionary);
    return Object.entries(chunks.chunksById).map(([id, text]) => ({
      id,
      records: createCatalog<Item>(kind, () => JSON.parse(decompressText(text, dictionary))),
    }));
  });
  return {
    listAll: () => chunkCatalog.listAll().flatMap(chunk => chunk.records.listAll()),
    findById: id => chunkCatalog.findById(getRecordChunkId(id))?.records.findById(id),
    getById: id => chunkCatalog.getById(getRecordChunkId(id)).records.getById(id),
  };
}
