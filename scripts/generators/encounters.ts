import { scenarioSchema } from '../../src/domain/encounters/scenario';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('encounters.json', readContentRecords('encounters', scenarioSchema));
}
