import { fromByteArray } from 'base64-js';
import { Vibration } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type Sound from 'react-native-sound';
import { renderAlarmWav } from '../../domain/anchor/renderAlarmWav';
import { SECOND_MS } from '../../domain/time';
import { nativeAlarmControl } from '../../native/NativeAlarmControlAndroid';
import { applyTimeout } from '../applyTimeout';
import { activateAudioSession, loadSound, queryIsPlaying } from '../audio/deviceAudioSession';
import type { Logger } from '../logger/Logger';
import type { Alarm } from './Alarm';

const SOUND_TIMEOUT_MS = 5 * SECOND_MS;
const VIBRATION_DURATION_MS = 700;
const LOOP_FOREVER = -1;

/** The library implements this method but omits it from its type declarations. */
type SoundWithVolume = Sound & { getSystemVolume(callback: (volume: number) => void): void };

/** The file is written only if it does not load, so that a full disk cannot truncate a valid one. */
async function loadAlarmSound(logger: Logger): Promise<Sound> {
  // The system can purge the cache directory while the watch is armed.
  const filePath = `${Dirs.DocumentDir}/alarm-v1.wav`;
  const loadFile = () => loadSound(encodeURI(`file://${filePath}`), 'Alarm');
  const sound = await loadFile().catch(async error => {
    // The file is missing on first use, which is not a fault.
    if (await FileSystem.exists(filePath)) logger.logError('alarm.loadSound', error);
    await FileSystem.writeFile(filePath, fromByteArray(renderAlarmWav()), 'base64');
    return loadFile();
  });
  return sound.setNumberOfLoops(LOOP_FOREVER);
}

export function createDeviceAlarm(logger: Logger): Alarm {
  let soundPromise: Promise<Sound> | undefined;
  let isSounding = false;

  function releaseSound(): void {
    soundPromise
      ?.then(sound => sound.release())
      .catch(error => logger.logError('alarm.releaseSound', error));
    soundPromise = undefined;
  }

  /** A player does not recover from an error, so the call after a failure loads a new one. */
  async function runWithSound<Result>(operation: (sound: Sound) => Promise<Result>) {
    const usedPromise = (soundPromise ??= loadAlarmSound(logger));
    try {
      return await applyTimeout(usedPromise.then(operation), SOUND_TIMEOUT_MS);
    } catch (error) {
      if (soundPromise === usedPromise) releaseSound();
      throw error;
    }
  }

  async function ensurePlaying(sound: Sound): Promise<void> {
    if ((await queryIsPlaying(sound)) || !isSounding) return;
    sound.play();
    if (!(await queryIsPlaying(sound)) && isSounding) throw new Error('Alarm playback failed');
  }

  function readVolume(sound: Sound): Promise<number> {
    if (nativeAlarmControl) return nativeAlarmControl.getAlarmVolume();
    return new Promise(resolve => (sound as SoundWithVolume).getSystemVolume(resolve));
  }

  return {
    setArmed(isArmed) {
      nativeAlarmControl?.setWakeLockHeld(isArmed);
      if (isArmed) activateAudioSession();
    },
    checkVolume: () => runWithSound(readVolume),
    ensureSounding() {
      isSounding = true;
      if (nativeAlarmControl) nativeAlarmControl.playVibration(VIBRATION_DURATION_MS);
      else Vibration.vibrate();
      return runWithSound(ensurePlaying);
    },
    stopSounding() {
      isSounding = false;
      // On iOS the library would restart a merely stopped player at the end of a phone call.
      releaseSound();
    },
  };
}
