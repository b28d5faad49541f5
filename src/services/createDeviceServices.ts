import { deviceAudio } from './audio/deviceAudio';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { deviceFiles } from './files/deviceFiles';
import { DeviceGradient } from './gradient/DeviceGradient';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceKeepAwake } from './keepAwake/deviceKeepAwake';
import { deviceLocale } from './locale/deviceLocale';
import { createDeviceLocation } from './location/deviceLocation';
import { createDeviceNetwork } from './network/deviceNetwork';
import { deviceServerTransport } from './server/deviceServerTransport';
import type { Services } from './Services';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Services {
  return {
    audio: deviceAudio,
    files: deviceFiles,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    locale: deviceLocale,
    location: createDeviceLocation(),
    network: createDeviceNetwork(),
    server: deviceServerTransport,
    storage: deviceStorage,
    DateTimePicker: DeviceDateTimePicker,
    Gradient: DeviceGradient,
  };
}
