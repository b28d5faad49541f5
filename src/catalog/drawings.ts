import type { Drawing } from '../domain/drawings/drawing';
import type { RecordChunks } from '../domain/recordChunks';
import { createChunkedCatalog } from './createChunkedCatalog';

function loadChunks(): RecordChunks {
  return require('../../generated/drawing-chunks.json');
}

export const drawingCatalog = createChunkedCatalog<Drawing>('drawing', loadChunks, id => id);

/** A rule's drawings have the ids `rule-12`, `rule-12-2` and so on. */
export function listRuleDrawings(ruleId: string): Drawing[] {
  return Object.keys(loadChunks().chunksById)
    .filter(id => id === ruleId || id.startsWith(`${ruleId}-`))
    .map(drawingCatalog.getById);
}
