import { signalSchema } from '../../src/domain/sounds/signal';
import { renderSignalWav } from '../audio/renderSignalWav';
import { readContentRecords, writeGeneratedFile, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const signals = readContentRecords('signals', signalSchema);
  writeGeneratedJson('signals.json', signals);

  const patternsByFile = new Map(signals.map(signal => [signal.audioFile, signal.pattern]));
  for (const { id, audioFile, pattern } of signals) {
    if (patternsByFile.get(audioFile) !== pattern) {
      throw new Error(`Signal "${id}" shares audioFile "${audioFile}" with a different pattern`);
    }
  }
  for (const [audioFile, pattern] of patternsByFile) {
    writeGeneratedFile(`audio/${audioFile}`, renderSignalWav(pattern));
  }
  // Metro bundles only the assets that a `require` names literally.
  const entries = [...patternsByFile.keys()].map(
    audioFile => `  '${audioFile}': require('./audio/${audioFile}'),\n`,
  );
  writeGeneratedFile('signal-audio.js', `module.exports = {\n${entries.join('')}};\n`);
}
