import type { ComponentType } from 'react';
import type { Alarm } from './alarm/Alarm';
import type { WatchRuntime } from './alarm/WatchRuntime';
import type { AudioPlayer } from './audio/AudioPlayer';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { FileExchange } from './files/FileExchange';
import type { GradientProps } from './gradient/GradientProps';
import type { Haptics } from './haptics/Haptics';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { Locale } from './locale/Locale';
import type { LocationTracker } from './location/LocationTracker';
import type { Logger } from './logger/Logger';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { Notifications } from './notifications/Notifications';
import type { SatelliteReceiver } from './satellites/SatelliteReceiver';
import type { PendingDownloads } from './server/PendingDownloads';
import type { ServerTransport } from './server/ServerTransport';
import type { ShipDataLink } from './shipData/ShipDataLink';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything that the app needs from the platform. An entry point hands it to `App`. */
export interface Services {
  alarm: Alarm;
  audio: AudioPlayer;
  files: FileExchange;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  locale: Locale;
  locationTracker: LocationTracker;
  logger: Logger;
  network: NetworkMonitor;
  notifications: Notifications;
  pendingDownloads: PendingDownloads;
  satellites: SatelliteReceiver;
  server: ServerTransport;
  shipData: ShipDataLink;
  storage: KeyValueStorage;
  watchRuntime: WatchRuntime;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
}
