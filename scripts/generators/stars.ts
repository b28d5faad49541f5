import { starSchema } from '../../src/domain/celestial/star';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('stars.json', readContentRecords('stars', starSchema));
}
