import { groupItems } from './arrays';
import { compressText } from './text/compression';

/** Records are bundled in chunks of ten consecutive ids: "rule-17-004" is in "rule-17-00". */
export function getChunkId(recordId: string): string {
  return recordId.slice(0, -1);
}

/** Returns the compressed JSON of each chunk of `records`, by chunk id. */
export function compressChunks(
  records: readonly { id: string }[],
  getRecordChunkId = getChunkId,
): Record<string, string> {
  return Object.fromEntries(
    [...groupItems(records, record => getRecordChunkId(record.id))].map(
      ([chunkId, chunkRecords]) => [chunkId, compressText(JSON.stringify(chunkRecords))],
    ),
  );
}
