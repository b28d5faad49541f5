import { createDeviceAlarm } from './alarm/deviceAlarm';
import { createDeviceWatchRuntime } from './alarm/deviceWatchRuntime';
import { createDeviceAudio } from './audio/deviceAudio';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { deviceFiles } from './files/deviceFiles';
import { DeviceGradient } from './gradient/DeviceGradient';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceKeepAwake } from './keepAwake/deviceKeepAwake';
import { deviceLifecycle } from './lifecycle/deviceLifecycle';
import { deviceLocale } from './locale/deviceLocale';
import { createDeviceLocation } from './location/deviceLocation';
import { LocationTracker } from './location/LocationTracker';
import { createLogger } from './logger/createLogger';
import { installErrorHandlers } from './logger/deviceErrorHandlers';
import { deviceLogFile } from './logger/deviceLogFile';
import { createDeviceNetwork } from './network/deviceNetwork';
import { deviceNotifications } from './notifications/deviceNotifications';
import { deviceSatellites } from './satellites/deviceSatellites';
import { deviceServerTransport } from './server/deviceServerTransport';
import { PendingDownloads } from './server/PendingDownloads';
import type { Services } from './Services';
import { deviceTcp } from './shipData/deviceTcp';
import { ShipDataLink } from './shipData/ShipDataLink';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Services {
  const logger = createLogger(deviceLogFile);
  installErrorHandlers(logger);
  return {
    alarm: createDeviceAlarm(logger),
    audio: createDeviceAudio(logger),
    files: deviceFiles,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    lifecycle: deviceLifecycle,
    locale: deviceLocale,
    locationTracker: new LocationTracker(createDeviceLocation(), logger),
    logger,
    network: createDeviceNetwork(),
    notifications: deviceNotifications,
    pendingDownloads: new PendingDownloads(),
    satellites: deviceSatellites,
    server: deviceServerTransport,
    shipData: new ShipDataLink(deviceTcp, logger),
    storage: deviceStorage,
    watchRuntime: createDeviceWatchRuntime(),
    DateTimePicker: DeviceDateTimePicker,
    Gradient: DeviceGradient,
  };
}
