import { getAudioAssetId } from '../catalog/signals';
import type { Signal } from '../domain/sounds/signal';
import { usePlayback } from './usePlayback';
import { useServices } from './useServices';

export function useSignalPlayback({ id, audioFile }: Signal) {
  const { audio } = useServices();
  return usePlayback(id, () => audio.loadAsset(getAudioAssetId(audioFile)));
}
