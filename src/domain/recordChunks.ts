import { strToU8 } from 'fflate';
import { groupItems } from './arrays';
import { compressBytes, compressText } from './text/compression';

const DEFLATE_WINDOW_BYTES = 32_768;

export interface RecordChunks {
  /** A compressed sample of the records, which is the preset dictionary of every chunk. */
  dictionary: string;
  /** The compressed JSON of each chunk. */
  chunksById: Record<string, string>;
}

/** Records are bundled in chunks of ten consecutive ids: "rule-17-004" is in "rule-17-00". */
export function getChunkId(recordId: string): string {
  return recordId.slice(0, -1);
}

function buildDictionary(records: readonly object[]): Uint8Array {
  const stride = Math.ceil(strToU8(JSON.stringify(records)).length / DEFLATE_WINDOW_BYTES);
  const sample = records.filter((_record, index) => index % stride === 0);
  return strToU8(JSON.stringify(sample)).slice(0, DEFLATE_WINDOW_BYTES);
}

export function compressChunks(
  records: readonly { id: string }[],
  getRecordChunkId = getChunkId,
): RecordChunks {
  const dictionary = buildDictionary(records);
  const entries = [...groupItems(records, record => getRecordChunkId(record.id))].map(
    ([chunkId, chunkRecords]) => [chunkId, compressText(JSON.stringify(chunkRecords), dictionary)],
  );
  return { dictionary: compressBytes(dictionary), chunksById: Object.fromEntries(entries) };
}
