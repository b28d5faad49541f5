// Starts from index.js, with the real device adapters over stand-ins for the native modules.
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { launchPhone } from '../support/launchPhone';

let phone;

/** Each test starts with an armed watch on a locked phone. */
function setUpLockedPhone(platformName) {
  beforeAll(() => {
    phone = launchPhone(platformName);
  });

  beforeEach(async () => {
    await phone.openAnchorWatch();
    await phone.pressElement('button', 'Arm watch');
    await phone.setAppState('background');
  });

  afterEach(async () => {
    await phone.setAppState('active');
    if (phone.queryByText('Silence alarm')) await phone.pressElement('button', 'Silence alarm');
    if (phone.queryByText('Hold to disarm')) await disarmWatch();
    phone.unmountApp();
  });
}

async function disarmWatch() {
  await phone.setAppState('active');
  await phone.pressElement('button', 'Hold to disarm', 'longPress');
}

function getAlarmTitle() {
  return phone.native.NotifeeApiModule.displayNotification.mock.lastCall[0].title;
}

describe.each(['android', 'ios'])('on a locked %s phone', platformName => {
  setUpLockedPhone(platformName);

  test('the receiver reports every accurate fix', () => {
    expect(phone.native.RNCGeolocation.options).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  test('the third fix outside the circle sounds', async () => {
    await phone.passSeconds(70, () => phone.emitReading(30));
    await phone.passSeconds(2, () => phone.emitReading(80));
    expect(phone.isSounding()).toBe(false);
    await phone.passSeconds(1, () => phone.emitReading(80));
    expect(phone.isSounding()).toBe(true);
    expect(getAlarmTitle()).toBe('Anchor dragging');
  });

  test('one reading that is delivered again and again loses the position', async () => {
    const timestamp = Date.now() + 1;
    await phone.passSeconds(61, () => phone.emitReading(0, timestamp));
    expect(phone.isSounding()).toBe(true);
    expect(getAlarmTitle()).toBe('Position lost');
  });

  test.each([-1, 1])('moving the clock %d h keeps the loss at 60 s', async hourCount => {
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await phone.passSecondsWithoutTimers(59);
    expect(phone.isSounding()).toBe(false);
    await phone.passSecondsWithoutTimers(1);
    expect(phone.isSounding()).toBe(true);
  });

  test('a process that resumes after "stopped" was due sounds, although fixes return', async () => {
    phone.native.Ticker.sleepDurationMs += 2 * MINUTE_MS;
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await phone.passSeconds(1, () => phone.emitReading(0));
    expect(phone.isSounding()).toBe(true);
    expect(getAlarmTitle()).toBe('The phone stopped the watch');
  });

  test('a drag sounds after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - HOUR_MS);
    await phone.passSeconds(3, () => phone.emitReading(80));
    expect(phone.isSounding()).toBe(true);
  });

  test('an interrupted sound restarts without a JavaScript timer', async () => {
    await phone.passSeconds(3, () => phone.emitReading(80));
    phone.native.RNSound.playingKeys.clear();
    await phone.passSecondsWithoutTimers(1);
    expect(phone.isSounding()).toBe(true);
  });

  test('disarming stops the ticks, the service and the watchdog', async () => {
    await disarmWatch();
    await phone.setAppState('background');
    expect(phone.native).toMatchObject({
      RNCGeolocation: { options: null },
      Ticker: { isRunning: false },
      WatchService: { isRunning: false, watchdog: null },
    });
    expect(phone.isSounding()).toBe(false);
  });

  test('"Check this phone" sounds after 2 minutes and counts the fixes', async () => {
    await disarmWatch();
    await phone.pressElement('button', /^Check this phone/);
    await phone.pressElement('button', 'Start the check');
    await phone.setAppState('background');
    await phone.passSeconds(120, () => phone.emitReading(0));
    expect(phone.isSounding()).toBe(true);
    await phone.setAppState('active');
    await phone.pressElement('button', 'Silence alarm');
    expect(phone.queryByText('120')).not.toBeNull();
  });
});

describe('the Android service', () => {
  setUpLockedPhone('android');

  async function endService() {
    phone.native.WatchService.stopService();
    await phone.passSeconds(0);
  }

  test('sounds at once when the system ends it', async () => {
    await endService();
    expect(phone.isSounding()).toBe(true);
    expect(getAlarmTitle()).toBe('The phone stopped the watch');
  });

  test('postpones the watchdog only while it runs', async () => {
    const { WatchService } = phone.native;
    await phone.passSeconds(100, () => phone.emitReading(0));
    expect(WatchService.watchdog.dueMs).toBeGreaterThan(performance.now());
    await endService();
    await phone.passSeconds(91);
    expect(WatchService.watchdog.dueMs).toBeLessThan(performance.now());
  });

  test('restarts when the app is opened, which reports the unmonitored time', async () => {
    await endService();
    await phone.passSeconds(40);
    await phone.setAppState('active');
    await phone.pressElement('button', 'Silence alarm');
    await phone.passSeconds(1);
    expect(phone.native.WatchService.isRunning).toBe(true);
    expect(phone.queryByText('Unmonitored for 42 s')).not.toBeNull();
  });
});

describe('the iOS watchdog', () => {
  setUpLockedPhone('ios');

  function listSeries() {
    return phone.native.NotifeeApiModule.createTriggerNotification.mock.calls.slice(-10);
  }

  test('is ten notifications, 30 s apart, with the long sound', () => {
    const series = listSeries();
    expect(new Set(series.map(([{ id }]) => id)).size).toBe(10);
    series.forEach(([{ title, ios }, { timestamp }], index) => {
      expect(title).toBe('Anchor watch has stopped');
      expect(ios).toMatchObject({ sound: 'watch-stopped.wav', interruptionLevel: 'timeSensitive' });
      expect(timestamp - series[0][1].timestamp).toBe(index * 30_000);
    });
  });

  test('follows a change of the clock within a second', async () => {
    jest.setSystemTime(Date.now() - HOUR_MS);
    await phone.passSecondsWithoutTimers(1);
    expect(listSeries()[0][1].timestamp).toBe(Date.now() + 90_000);
  });

  test('is cancelled whole by disarming', async () => {
    const { cancelNotification } = phone.native.NotifeeApiModule;
    cancelNotification.mockClear();
    await disarmWatch();
    const expectedIds = listSeries().map(([{ id }]) => id);
    expect(cancelNotification.mock.calls.flat()).toEqual(expect.arrayContaining(expectedIds));
  });
});
