import type { AudioPlayer } from '../../src/services/audio/AudioPlayer';
import { getAssetUrl } from '../preview/getAssetUrl';

export const browserAudio: AudioPlayer = {
  async loadAsset(assetId) {
    const audio = new Audio(getAssetUrl(assetId));
    await new Promise((resolve, reject) => {
      audio.oncanplaythrough = resolve;
      audio.onerror = reject;
    });
    return {
      play(onEnd) {
        audio.onended = onEnd;
        void audio.play();
      },
      release: () => audio.pause(),
    };
  },
};
