import { lifeSavingSignalSchema } from '../../src/domain/distress/lifeSavingSignal';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const signals = readContentRecords('life-saving-signals', lifeSavingSignalSchema);
  writeGeneratedJson('life-saving-signals.json', signals);
}
