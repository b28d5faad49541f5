import dayjs from 'dayjs';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { removeDirectionalControls } from '../../../src/domain/text/digits';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { restoreSlices } from '../../../src/store/backup/backupStatusSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { FORECAST_NOTIFICATION_ID } from '../../../src/store/weather/forecastNotification';
import { createTestLifecycle } from '../../support/createTestLifecycle';
import { createTestServices } from '../../support/createTestServices';
import { createWeatherServices, MUSCAT } from '../../support/weather';

const LOCATION = { ...MUSCAT, port: { nameEn: 'Muscat', nameAr: 'مسقط' } };
const BODY_WITHOUT_FIGURES = 'Tap to see the wind and the sea state.';
const RESPONSE_DELAY_MS = 3000;

let services;
let store;

const getLocalTimeMs = text => dayjs(text).valueOf();
const getPendingNotification = () =>
  services.notifications.state.pending.get(FORECAST_NOTIFICATION_ID);

async function dispatchAction(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

/** The midday wind in knots equals the day of the month, which identifies the date of the figures. */
async function enableForecast(serviceOverrides = {}) {
  const feedServices = createWeatherServices(timeMs => {
    const date = new Date(timeMs);
    return { windKn: Math.abs(date.getHours() - 12) <= 3 ? date.getDate() : 7 };
  });
  services = createTestServices({ ...feedServices, ...serviceOverrides });
  store = await openAppStore(services);
  await dispatchAction(
    updatePreferences({ dailyForecast: { isEnabled: true, location: LOCATION } }),
  );
}

function delayNextResponse() {
  const serveRequest = services.server.fetch.getMockImplementation();
  services.server.fetch.mockImplementationOnce(async (url, init) => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return serveRequest(url, init);
  });
}

async function enterForegroundAt(localTime) {
  jest.setSystemTime(getLocalTimeMs(localTime));
  services.lifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers({ now: getLocalTimeMs('2027-01-08T12:00') }));

test('the text is a dated outlook for three days from the delivery', async () => {
  await enableForecast();

  expect(getPendingNotification()).toMatchObject({
    timeMs: getLocalTimeMs('2027-01-09T06:00'),
    title: 'Daily forecast · Muscat',
    body: [
      'Sat 9 Jan: Force 3, up to 9 kn. Gusts 26 kn. Waves up to 1.4 m.',
      'Sun 10 Jan: Force 3, up to 10 kn. Gusts 26 kn. Waves up to 1.4 m.',
      'Mon 11 Jan: Force 3–4, up to 11 kn. Gusts 26 kn. Waves up to 1.4 m.',
      'Updated 8 Jan, 12:00.',
    ].join('\n'),
  });
});

test('inside a region, the notification requests no point forecast', async () => {
  await enableForecast();

  expect(services.server.fetch.mock.calls.map(([, init]) => init.body)).toEqual([
    '{"region":"gulf"}',
  ]);
});

test('a delivery settles only after the rewrite with a new forecast', async () => {
  await enableForecast();
  jest.setSystemTime(getLocalTimeMs('2027-01-09T06:00'));
  delayNextResponse();

  const result = services.notifications
    .deliverNotification(FORECAST_NOTIFICATION_ID)
    .then(getPendingNotification);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(await result).toMatchObject({
    body: expect.stringMatching(/^Sun 10 Jan: Force 3, up to 10 kn.*Updated 9 Jan/s),
  });
});

test('a superseded delivery waits for the later rewrite', async () => {
  await enableForecast();
  jest.setSystemTime(getLocalTimeMs('2027-01-09T06:00'));
  delayNextResponse();

  const result = services.notifications
    .deliverNotification(FORECAST_NOTIFICATION_ID)
    .then(getPendingNotification);
  services.lifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect((await result).body).toContain('Updated 9 Jan');
});

test('offline, a return to the foreground takes the next date from the cache', async () => {
  await enableForecast();
  services.network.setConnected(false);

  await enterForegroundAt('2027-01-11T09:00');

  expect(getPendingNotification()).toMatchObject({
    body: expect.stringMatching(/^Tue 12 Jan: Force 3–4, up to 12 kn.*Updated 8 Jan/s),
  });
});

describe('opening the app after the chosen time', () => {
  const getShownNotification = () =>
    services.notifications.state.shown.get(FORECAST_NOTIFICATION_ID);

  async function restartAt(localTime, overrides = {}) {
    await jest.advanceTimersByTimeAsync(1000);
    jest.setSystemTime(getLocalTimeMs(localTime));
    const notifications = createFakeNotifications(services.notifications.state);
    services = createTestServices({ storage: services.storage, notifications, ...overrides });
    await openAppStore(services);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('shows a late delivery at once, and schedules the next', async () => {
    await enableForecast();
    await restartAt('2027-01-09T06:20');

    expect(getShownNotification().body).toMatch(/^Sat 9 Jan/);
    expect(getPendingNotification().timeMs).toBe(getLocalTimeMs('2027-01-10T06:00'));
  });

  test('in the background leaves a late delivery pending', async () => {
    await enableForecast();
    await restartAt('2027-01-09T06:20', { lifecycle: createTestLifecycle(false) });

    expect(getShownNotification()).toBeUndefined();
    expect(getPendingNotification().timeMs).toBe(getLocalTimeMs('2027-01-09T06:00'));
  });

  test('does not repeat a delivery that has arrived', async () => {
    await enableForecast();
    jest.setSystemTime(getLocalTimeMs('2027-01-09T06:00'));
    await services.notifications.deliverNotification(FORECAST_NOTIFICATION_ID);
    await services.notifications.dismissNotification(FORECAST_NOTIFICATION_ID);
    await restartAt('2027-01-09T06:20');

    expect(getShownNotification()).toBeUndefined();
  });

  test('shows nothing on iOS, which delivers on time and does not report it', async () => {
    await enableForecast({
      notifications: { ...createFakeNotifications(), canDeliverLate: false },
    });
    await enterForegroundAt('2027-01-09T06:20');

    expect(getShownNotification()).toBeUndefined();
    expect(getPendingNotification().body).toMatch(/^Sun 10 Jan: Force 3/);
  });
});

test('an expired cache gives no figures', async () => {
  await enableForecast();
  services.network.setConnected(false);

  await enterForegroundAt('2027-01-20T09:00');

  expect(getPendingNotification().body).toBe(BODY_WITHOUT_FIGURES);
});

test('a cached forecast of another area gives no figures', async () => {
  await enableForecast();
  services.network.setConnected(false);

  await dispatchAction(updatePreferences({ dailyForecast: { location: { lat: 51.1, lon: 1.3 } } }));

  expect(getPendingNotification().body).toBe(BODY_WITHOUT_FIGURES);
});

test('a new time applies before the request finishes', async () => {
  await enableForecast();
  delayNextResponse();

  await dispatchAction(updatePreferences({ dailyForecast: { time: '18:00' } }));

  expect(getPendingNotification().timeMs).toBe(getLocalTimeMs('2027-01-08T18:00'));
});

test.each([
  ['time', { time: '05:30' }],
  ['location', { location: { lat: 51.1, lon: 1.3 } }],
  ['cancellation', { isEnabled: false }],
])('a late response does not undo a later %s', async (_name, changes) => {
  await enableForecast();
  delayNextResponse();
  await dispatchAction(updatePreferences({ dailyForecast: { time: '18:00' } }));
  await dispatchAction(updatePreferences({ dailyForecast: changes }));
  const expectedNotification = getPendingNotification();

  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getPendingNotification()).toEqual(expectedNotification);
});

test('the text follows the language', async () => {
  await enableForecast();

  await dispatchAction(updatePreferences({ language: 'ar' }));

  expect(removeDirectionalControls(getPendingNotification().body)).toMatch(
    /^السبت 9 يناير: القوة 3/,
  );
});

test('the text follows the units', async () => {
  await enableForecast();

  await dispatchAction(updatePreferences({ units: { ...DEFAULT_UNITS, speed: 'kmh' } }));

  expect(getPendingNotification().body).toContain('up to 17 km/h');
});

test('restoring a backup reschedules', async () => {
  await enableForecast();

  await dispatchAction(
    restoreSlices({
      preferences: {
        ...store.getState().preferences,
        dailyForecast: { isEnabled: true, time: '20:00', location: LOCATION },
      },
    }),
  );

  expect(getPendingNotification().timeMs).toBe(getLocalTimeMs('2027-01-08T20:00'));
});

test('restoring a backup without the slice cancels', async () => {
  await enableForecast();

  await dispatchAction(restoreSlices({}));

  expect(getPendingNotification()).toBeUndefined();
});

test('start-up restores a trigger that the system has lost', async () => {
  await enableForecast();
  await jest.advanceTimersByTimeAsync(1000);

  services = createTestServices({ storage: services.storage });
  await openAppStore(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(getPendingNotification().body).toMatch(/^Sat 9 Jan/);
});
