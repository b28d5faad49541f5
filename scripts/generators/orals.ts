import { oralCardSchema } from '../../src/domain/oral/oralCard';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('orals.json', readContentRecords('orals', oralCardSchema));
}
