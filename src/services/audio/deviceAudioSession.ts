// The category and the mixing flag of react-native-sound are global, so only this module sets them.
// Never call Sound.enable, Sound.enableInSilenceMode or Sound.setActive(false): each changes or
// deactivates the iOS session that the anchor alarm shares.
import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/** The Android stream: media or alarm. iOS has one session for both. */
type AudioCategory = 'Playback' | 'Alarm';

/** With mixing on, Android requests no audio focus, so no sound pauses another. */
const MIX_WITH_OTHERS = true;

/** Android reads the category once, on load, so sounds that are already loaded keep their stream. */
export function loadSound(uri: string, category: AudioCategory): Promise<Sound> {
  // iOS always gets the same values, so its session never changes. Playback ignores the silent switch.
  Sound.setCategory(Platform.OS === 'android' ? category : 'Playback', MIX_WITH_OTHERS);
  return new Promise((resolve, reject) => {
    // Without the empty base path, the library takes the callback for a directory name.
    const sound = new Sound(uri, '', error => {
      if (error) reject(Object.assign(new Error(`Cannot load sound ${uri}`), { cause: error }));
      else resolve(sound);
    });
  });
}

/** Activates the iOS session in the foreground, before a sound has to start in the background. */
export function activateAudioSession(): void {
  Sound.setCategory('Playback', MIX_WITH_OTHERS);
  Sound.setActive(true);
}

/** `Sound.isPlaying` is only a cached flag, which iOS sets even if playback fails to start. */
export function queryIsPlaying(sound: Sound): Promise<boolean> {
  if (!sound.isLoaded()) return Promise.resolve(false);
  return new Promise(resolve => sound.getCurrentTime((_seconds, isPlaying) => resolve(isPlaying)));
}
