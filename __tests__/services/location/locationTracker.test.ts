import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { FIX_TIMEOUT_MS, RESTART_DELAY_MS } from '../../../src/services/location/startFixWatch';
import { createTestServices } from '../../support/createTestServices';

beforeEach(() => jest.useFakeTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startTracker(provider = createFakeLocation()) {
  const { locationTracker: tracker, logger } = createTestServices({ location: provider });
  const onFix = jest.fn();
  const unsubscribe = tracker.subscribe({ onFix });
  await flushPromises();
  return { provider, tracker, logger, onFix, unsubscribe };
}

describe('subscription', () => {
  test('delivers each fix exactly once, whatever other subscribers do', async () => {
    const { provider, tracker, onFix } = await startTracker();
    provider.emitFix();
    const unsubscribeScreen = tracker.subscribe({});
    provider.emitFix();
    provider.setPermission('granted');
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    unsubscribeScreen();
    provider.emitFix();
    expect(onFix).toHaveBeenCalledTimes(3);
  });

  test('replays no fix to a new subscriber', async () => {
    const { provider, tracker } = await startTracker();
    provider.emitFix();
    const onFix = jest.fn();
    tracker.subscribe({ onFix });
    await flushPromises();
    expect(onFix).not.toHaveBeenCalled();
  });

  test('keeps the watch while one subscriber remains', async () => {
    const { provider, tracker, unsubscribe } = await startTracker();
    tracker.subscribe({});
    unsubscribe();
    unsubscribe();
    expect(provider.isWatching()).toBe(true);
  });

  test('stops the watch and its timer with the last subscriber', async () => {
    const { provider, unsubscribe } = await startTracker();
    provider.emitFix();
    unsubscribe();
    expect(provider.isWatching()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('starts no watch for a subscriber that left during the permission check', async () => {
    const provider = createFakeLocation();
    createTestServices({ location: provider }).locationTracker.subscribe({})();
    await flushPromises();
    expect(provider.isWatching()).toBe(false);
  });

  test('withdraws the current fix after the timeout', async () => {
    const { provider, tracker } = await startTracker();
    provider.emitFix({ lat: 26 });
    jest.advanceTimersByTime(FIX_TIMEOUT_MS);
    expect(tracker.getSnapshot()).toMatchObject({
      status: 'searching',
      fix: null,
    });
  });
});

describe('permission', () => {
  test('is not requested by subscribing', async () => {
    const { tracker } = await startTracker(createFakeLocation('denied'));
    expect(tracker.getSnapshot().status).toBe('undetermined');
  });

  test.each([
    ['granted', 'searching'],
    ['approximate', 'approximate'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
  ])('the answer %s gives the status %s', async (answer, expectedStatus) => {
    const { provider, tracker } = await startTracker(createFakeLocation('denied'));
    provider.setPromptAnswer(answer);
    await tracker.requestPermission();
    expect(tracker.getSnapshot().status).toBe(expectedStatus);
  });

  test('stays blocked when a check reports only denied, as on Android', async () => {
    const provider = { ...createFakeLocation('denied'), requestPermission: async () => 'blocked' };
    const { tracker } = await startTracker(provider);
    await tracker.requestPermission();
    expect(tracker.getSnapshot().status).toBe('blocked');
  });

  test.each([
    ['blocked', 'granted', true],
    ['granted', 'approximate', false],
  ])('a change from %s to %s sets isWatching to %s', async (initial, changed, expected) => {
    const { provider } = await startTracker(createFakeLocation(initial));
    provider.setPermission(changed);
    await flushPromises();
    expect(provider.isWatching()).toBe(expected);
  });

  test('a failed check leaves a running watch alone', async () => {
    const { provider } = await startTracker();
    provider.checkPermission = () => Promise.reject(new Error('No activity'));
    provider.setPermission('granted');
    await flushPromises();
    expect(provider.isWatching()).toBe(true);
  });
});

describe('location switch', () => {
  test('the status stays off through the retries', async () => {
    const { provider, tracker } = await startTracker();
    const statuses = [];
    tracker.subscribe({ onChange: snapshot => statuses.push(snapshot.status) });
    provider.setSwitchedOn(false);
    await jest.advanceTimersByTimeAsync(10 * RESTART_DELAY_MS);
    expect(statuses).toEqual(['off']);
  });

  test('the search resumes once location is on again', async () => {
    const { provider, tracker } = await startTracker();
    provider.setSwitchedOn(false);
    provider.setSwitchedOn(true);
    await jest.advanceTimersByTimeAsync(2 * RESTART_DELAY_MS);
    expect(tracker.getSnapshot().status).toBe('searching');
  });
});

test.each(['checkPermission', 'requestPermission'])('logs a failure of %s', async methodName => {
  const { provider, tracker, logger } = await startTracker();
  jest.spyOn(provider, methodName).mockRejectedValue(new Error('Module is not linked'));
  await tracker.requestPermission();
  expect(logger.getEntries()).toMatchObject([{ operation: `location.${methodName}` }]);
});
