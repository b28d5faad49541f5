import { Image } from 'react-native';
import Sound from 'react-native-sound';
import type { AudioClip, AudioPlayer } from './AudioPlayer';

function loadClip(uri: string): Promise<AudioClip> {
  return new Promise((resolve, reject) => {
    // Without the empty base path, the library takes the callback for a directory name.
    const sound = new Sound(uri, '', error => {
      if (error) reject(new Error(`Cannot load sound ${uri}: ${JSON.stringify(error)}`));
      else resolve({ play: onEnd => sound.play(onEnd), release: () => sound.release() });
    });
  });
}

export const deviceAudio: AudioPlayer = {
  loadAsset: assetId => loadClip(Image.resolveAssetSource(assetId).uri),
};
