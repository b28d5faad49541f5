import { deviceLifecycle } from '../../src/services/lifecycle/deviceLifecycle';
import { LocationTracker } from '../../src/services/location/LocationTracker';
import { createLogger } from '../../src/services/logger/createLogger';
import { PendingDownloads } from '../../src/services/server/PendingDownloads';
import type { Services } from '../../src/services/Services';
import { ShipDataLink } from '../../src/services/shipData/ShipDataLink';
import { createBrowserAlarm } from '../standIns/browserAlarm';
import { browserAudio } from '../standIns/browserAudio';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { browserFiles } from '../standIns/browserFiles';
import { BrowserGradient } from '../standIns/BrowserGradient';
import { createBrowserServerTransport } from '../standIns/browserServerTransport';
import { createFakeLogFile } from '../standIns/fakeLogFile';
import { createFakeNetwork } from '../standIns/fakeNetwork';
import { createFakeNotifications } from '../standIns/fakeNotifications';
import { createFakeSatellites } from '../standIns/fakeSatellites';
import { createFakeStorage } from '../standIns/fakeStorage';
import { createFakeWatchRuntime } from '../standIns/fakeWatchRuntime';
import { createSimulatedGateway } from '../standIns/simulatedGateway';
import { createSimulatedLocation } from '../standIns/simulatedLocation';

export function createPreviewServices() {
  const location = createSimulatedLocation();
  const gateway = createSimulatedGateway(location);
  const logger = createLogger(createFakeLogFile(sessionStorage));
  const network = createFakeNetwork();
  return {
    alarm: createBrowserAlarm(),
    audio: browserAudio,
    files: browserFiles,
    gateway,
    haptics: { playFeedback() {} },
    keepAwake: { setEnabled() {} },
    lifecycle: deviceLifecycle,
    locale: { getLanguageCodes: () => navigator.languages.map(tag => tag.replace(/-.*/, '')) },
    location,
    locationTracker: new LocationTracker(location, logger),
    logger,
    network,
    notifications: createFakeNotifications(),
    pendingDownloads: new PendingDownloads(),
    satellites: createFakeSatellites(),
    server: createBrowserServerTransport(
      network,
      document.documentElement.dataset.serverUrl ?? null,
    ),
    shipData: new ShipDataLink(gateway, logger),
    storage: createFakeStorage(localStorage),
    watchRuntime: createFakeWatchRuntime(),
    DateTimePicker: BrowserDateTimePicker,
    Gradient: BrowserGradient,
  } satisfies Services & { gateway: typeof gateway; location: typeof location };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
