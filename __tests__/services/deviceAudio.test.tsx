// Runs the real JavaScript of react-native-sound against a recording of its native calls.
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    writeFile: jest.fn(async () => {}),
    appendFile: jest.fn(async () => {}),
    unlink: jest.fn(async () => {}),
  },
}));

const ALARM_KEY = 0;
const CLIP_KEY = 1;

/** Starts an alarm, then loads a study clip. A native call that is not listed here throws. */
async function loadClipDuringAlarm(platformName) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platformName;
  NativeModules.RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({}),
    prepare: jest.fn((uri, key, options, onLoad) => void Promise.resolve(null).then(onLoad)),
    setCategory: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
  };
  const { createDeviceAudio } = require('../../src/services/audio/deviceAudio');
  const { loadSound } = require('../../src/services/audio/deviceAudioSession');
  (await loadSound('alarm.wav', 'Alarm')).play();
  const clip = await createDeviceAudio({ logError: jest.fn() }).loadWav(Uint8Array.of(1, 2, 3));
  return { clip, nativeSound: NativeModules.RNSound };
}

async function playClipDuringAlarm(platformName) {
  const { clip, nativeSound } = await loadClipDuringAlarm(platformName);
  clip.play(jest.fn());
  clip.release();
  return nativeSound;
}

test.each([
  ['ends when the system pauses it', false, [[true]]],
  ['continues while the native player plays', true, []],
])('a clip %s', async (_, isPlaying, expectedCalls) => {
  const { clip, nativeSound } = await loadClipDuringAlarm('ios');
  nativeSound.getCurrentTime = (key, callback) => callback(0.2, isPlaying);
  const onEnd = jest.fn();
  clip.play(onEnd);
  await jest.advanceTimersByTimeAsync(500);
  clip.release();
  expect(onEnd.mock.calls).toEqual(expectedCalls);
});

test.each(['android', 'ios'])(
  'on %s, stopping a clip releases only that clip',
  async platformName => {
    const { play, release } = await playClipDuringAlarm(platformName);
    expect(play.mock.calls.map(([key]) => key)).toEqual([ALARM_KEY, CLIP_KEY]);
    expect(release.mock.calls).toEqual([[CLIP_KEY]]);
  },
);

test('on Android, a clip uses the media stream and keeps mixing on', async () => {
  const { setCategory } = await playClipDuringAlarm('android');
  expect(setCategory.mock.calls).toEqual([
    ['Alarm', true],
    ['Playback', true],
  ]);
});

test('on iOS, a clip keeps the category and mixing option of the alarm', async () => {
  const { setCategory } = await playClipDuringAlarm('ios');
  expect(setCategory.mock.calls).toEqual([
    ['Playback', true],
    ['Playback', true],
  ]);
});

test('a rendered clip plays from a cache file that is deleted on release', async () => {
  const { prepare } = await playClipDuringAlarm('android');
  const { FileSystem } = require('react-native-file-access');
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/clip-0.wav', 'AQID', 'base64');
  expect(prepare.mock.lastCall[0]).toBe('file:///cache/clip-0.wav');
  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/clip-0.wav');
});

test('a long clip is written in chunks that concatenate to its bytes', async () => {
  await playClipDuringAlarm('android');
  const { FileSystem } = require('react-native-file-access');
  const expectedBytes = Buffer.alloc(450_001, 'abcdefg');

  await require('../../src/services/audio/deviceAudio')
    .createDeviceAudio({ logError: jest.fn() })
    .loadWav(expectedBytes);

  const chunks = [FileSystem.writeFile.mock.lastCall, ...FileSystem.appendFile.mock.calls].map(
    ([, data]) => Buffer.from(data, 'base64'),
  );
  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).equals(expectedBytes)).toBe(true);
});
