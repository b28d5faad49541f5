import { distressSignalSchema } from '../../src/domain/distress/distressSignal';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const signals = readContentRecords('distress-signals', distressSignalSchema);
  writeGeneratedJson('distress-signals.json', signals);
}
