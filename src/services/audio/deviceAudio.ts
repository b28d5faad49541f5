import { fromByteArray } from 'base64-js';
import { Image } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { AudioClip, AudioPlayer } from './AudioPlayer';
import { loadSound } from './deviceAudioSession';

/** Each clip has its own file, because a cancelled load can overlap the next one. */
let nextFileIndex = 0;

async function loadClip(uri: string, onRelease?: () => void): Promise<AudioClip> {
  const sound = await loadSound(uri, 'Playback');
  return {
    play: onEnd => sound.play(onEnd),
    release() {
      sound.release();
      onRelease?.();
    },
  };
}

export const deviceAudio: AudioPlayer = {
  loadAsset: assetId => loadClip(Image.resolveAssetSource(assetId).uri),
  async loadWav(wavBytes) {
    const filePath = `${Dirs.CacheDir}/clip-${nextFileIndex++}.wav`;
    await FileSystem.writeFile(filePath, fromByteArray(wavBytes), 'base64');
    // A file that cannot be deleted is overwritten by a later run or purged by the system.
    const deleteFile = () => FileSystem.unlink(filePath).catch(() => undefined);
    return loadClip(encodeURI(`file://${filePath}`), deleteFile);
  },
};
