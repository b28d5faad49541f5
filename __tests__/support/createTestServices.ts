import { createFakeAlarm } from '../../dev/standIns/fakeAlarm';
import { createFakeGateway } from '../../dev/standIns/fakeGateway';
import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createFakeLogFile } from '../../dev/standIns/fakeLogFile';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { createFakeSatellites } from '../../dev/standIns/fakeSatellites';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { createFakeWatchRuntime } from '../../dev/standIns/fakeWatchRuntime';
import { LocationTracker } from '../../src/services/location/LocationTracker';
import { createLogger } from '../../src/services/logger/createLogger';
import { PendingDownloads } from '../../src/services/server/PendingDownloads';
import { ShipDataLink } from '../../src/services/shipData/ShipDataLink';
import { createTestAudio } from './createTestAudio';
import { createTestLifecycle } from './createTestLifecycle';

/** Returns a phone with empty storage, set to English, in a build that has no server. */
export function createTestServices(overrides = {}) {
  const { location = createFakeLocation(), logger = createLogger(createFakeLogFile()) } = overrides;
  const gateway = createFakeGateway();
  return {
    alarm: createFakeAlarm(),
    audio: createTestAudio(),
    files: {
      shareText: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
      pickTextOrZipFile: jest.fn(async () => ({ ok: false, errorCode: 'cancelled' })),
      pickTextFile: jest.fn(async () => ({ ok: false, errorCode: 'cancelled' })),
    },
    gateway,
    haptics: { playFeedback: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
    lifecycle: createTestLifecycle(),
    locale: { getLanguageCodes: () => ['en'] },
    location,
    locationTracker: new LocationTracker(location, logger),
    logger,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pendingDownloads: new PendingDownloads(),
    satellites: createFakeSatellites(),
    server: { baseUrl: null, fetch: jest.fn(), WebSocket: jest.fn() },
    shipData: new ShipDataLink(gateway, logger),
    storage: createFakeStorage(),
    watchRuntime: createFakeWatchRuntime(),
    // The test renderer shows these as host elements with their props.
    DateTimePicker: 'DateTimePicker',
    Gradient: 'Gradient',
    ...overrides,
  };
}
