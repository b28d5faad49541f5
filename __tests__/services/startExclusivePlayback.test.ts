import { setImmediate as flushPromises } from 'node:timers/promises';
import { startExclusivePlayback } from '../../src/services/audio/startExclusivePlayback';

const createClip = () => ({ play: jest.fn(), release: jest.fn() });

test('a clip that is replaced while loading is released without playing', async () => {
  const replacedClip = createClip();
  startExclusivePlayback(async () => replacedClip, jest.fn());
  startExclusivePlayback(async () => createClip(), jest.fn());
  await flushPromises();
  expect(replacedClip.play).not.toHaveBeenCalled();
  expect(replacedClip.release).toHaveBeenCalledTimes(1);
});

test('the stop function of an earlier clip leaves the current clip playing', async () => {
  const currentClip = createClip();
  const stopEarlierClip = startExclusivePlayback(async () => createClip(), jest.fn());
  startExclusivePlayback(async () => currentClip, jest.fn());
  await flushPromises();
  stopEarlierClip();
  expect(currentClip.release).not.toHaveBeenCalled();
});

test('an error during playback is reported as a failure', async () => {
  const onStatusChange = jest.fn();
  startExclusivePlayback(
    async () => ({ ...createClip(), play: onEnd => onEnd(false) }),
    onStatusChange,
    jest.fn(),
  );
  await flushPromises();
  expect(onStatusChange.mock.calls.flat()).toEqual(['loading', 'playing', 'failed']);
});

test('a failed load reports its cause', async () => {
  const error = new Error('Cannot load sound');
  const onError = jest.fn();
  startExclusivePlayback(() => Promise.reject(error), jest.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(error);
});
