import { buoySchema } from '../../src/domain/buoys/buoy';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('buoys.json', readContentRecords('buoys', buoySchema));
}
