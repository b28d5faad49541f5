import { hullRecordSchema } from '../../src/domain/lights/hull';
import { vesselRecordSchema } from '../../src/domain/lights/vessel';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('hulls.json', readContentRecords('hulls', hullRecordSchema));
  writeGeneratedJson('vessels.json', readContentRecords('vessels', vesselRecordSchema));
}
