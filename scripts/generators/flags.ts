import { flagSchema, flagSignalSchema } from '../../src/domain/flags/flag';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('flags.json', [
    ...readContentRecords('flags', flagSchema),
    ...readContentRecords('flag-signals', flagSignalSchema),
  ]);
}
