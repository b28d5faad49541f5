import { drawingSchema } from '../../src/domain/drawings/drawing';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('drawings.json', readContentRecords('drawings', drawingSchema));
}
