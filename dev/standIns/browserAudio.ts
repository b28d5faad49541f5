import type { AudioClip, AudioPlayer } from '../../src/services/audio/AudioPlayer';
import { getAssetUrl } from '../preview/getAssetUrl';

async function loadClip(blob: Blob): Promise<AudioClip> {
  const audio = new Audio(URL.createObjectURL(blob));
  await new Promise((resolve, reject) => {
    audio.oncanplaythrough = resolve;
    audio.onerror = reject;
  });
  return {
    play(onEnd) {
      audio.onended = () => onEnd(true);
      audio.play().catch(() => onEnd(false));
    },
    release() {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}

export const browserAudio: AudioPlayer = {
  loadAsset: async assetId => loadClip(await (await fetch(getAssetUrl(assetId))).blob()),
  loadWav: wavBytes => loadClip(new Blob([wavBytes], { type: 'audio/wav' })),
};
