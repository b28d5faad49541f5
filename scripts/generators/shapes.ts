import { shapeRecordSchema } from '../../src/domain/shapes/shape';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('shapes.json', readContentRecords('shapes', shapeRecordSchema));
}
