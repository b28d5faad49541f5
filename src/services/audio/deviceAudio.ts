import { fromByteArray } from 'base64-js';
import { Image } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { Logger } from '../logger/Logger';
import type { AudioClip, AudioPlayer } from './AudioPlayer';
import { loadSound, queryIsPlaying } from './deviceAudioSession';

/** Base64 for a whole Morse message, of up to 6.8 MB, would block the JavaScript thread. */
const CHUNK_SIZE_BYTES = 200_000;
/** The library does not report a pause by the system, such as for a call, so the player is polled. */
const PAUSE_POLL_INTERVAL_MS = 500;

/** Each clip has its own file, because a cancelled load can overlap the next one. */
let nextFileIndex = 0;

async function writeFileInChunks(filePath: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = fromByteArray(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    if (offset === 0) await FileSystem.writeFile(filePath, chunk, 'base64');
    else await FileSystem.appendFile(filePath, chunk, 'base64');
  }
}

async function loadClip(uri: string, onRelease?: () => void): Promise<AudioClip> {
  const sound = await loadSound(uri, 'Playback');
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  return {
    play(onEnd) {
      sound.play(onEnd);
      pollTimer = setInterval(async () => {
        if (!(await queryIsPlaying(sound))) onEnd(true);
      }, PAUSE_POLL_INTERVAL_MS);
    },
    release() {
      clearInterval(pollTimer);
      sound.release();
      onRelease?.();
    },
  };
}

export function createDeviceAudio(logger: Logger): AudioPlayer {
  return {
    loadAsset: assetId => loadClip(Image.resolveAssetSource(assetId).uri),
    async loadWav(wavBytes) {
      const filePath = `${Dirs.CacheDir}/clip-${nextFileIndex++}.wav`;
      await writeFileInChunks(filePath, wavBytes);
      // A file that cannot be deleted is overwritten by a later run or purged by the system.
      const deleteFile = () =>
        FileSystem.unlink(filePath).catch(error => logger.logError('audio.deleteClip', error));
      return loadClip(encodeURI(`file://${filePath}`), deleteFile);
    },
  };
}
