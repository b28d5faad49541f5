import { oralCardSchema } from '../../src/domain/oral/oralCard';
import { compressChunks } from '../../src/domain/recordChunks';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const cards = readContentRecords('orals', oralCardSchema);
  const summaries = cards.map(({ id, topic }) => ({ id, topic }));
  writeGeneratedJson('oral-chunks.json', compressChunks(cards));
  writeGeneratedJson('oral-summaries.json', summaries);
}
