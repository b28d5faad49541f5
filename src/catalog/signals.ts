import type { Signal } from '../domain/sounds/signal';
import { createCatalog } from './createCatalog';

export const signalCatalog = createCatalog<Signal>('signal', () =>
  require('../../generated/signals.json'),
);

/** Returns the bundler's asset id for a signal's `audioFile`. */
export function getAudioAssetId(audioFile: string): number {
  return require('../../generated/signal-audio.js')[audioFile];
}
