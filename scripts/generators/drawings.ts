import { drawingSchema } from '../../src/domain/drawings/drawing';
import { compressChunks } from '../../src/domain/recordChunks';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

/** Each drawing is a chunk of its own, because a page shows only one or two. */
export function generateFiles(): void {
  const chunks = compressChunks(readContentRecords('drawings', drawingSchema), id => id);
  writeGeneratedJson('drawing-chunks.json', chunks);
}
