import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { createFix } from '../../domain/location/fix';
import { deviceLifecycle } from '../lifecycle/deviceLifecycle';
import type { FixObserver, LocationPermission, LocationProvider } from './LocationProvider';

/** The library's defaults are the network provider and one fix for each 100 m moved. */
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const RECENT_TIMESTAMP_COUNT = 10;

async function queryAndroidPermission(query: typeof checkMultiple): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await query([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') return 'granted';
  if (statuses[ACCESS_COARSE_LOCATION] === 'granted') return 'approximate';
  return statuses[ACCESS_FINE_LOCATION] === 'denied' ? 'denied' : 'blocked';
}

/** iOS also reports `blocked` while Location Services are off. */
async function queryIosPermission(query: typeof check): Promise<LocationPermission> {
  const status = await query(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status !== 'granted') return status === 'denied' ? 'denied' : 'blocked';
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

function watchFixes({ onFix, onSwitchedOff }: FixObserver): () => void {
  const startMs = performance.now();
  let recentTimestamps: number[] = [];
  let isCachePossible = Platform.OS === 'ios';
  const watchId = Geolocation.watchPosition(
    ({ coords, timestamp }) => {
      // Core Location starts a watch with its cached location, which can be of any age.
      if (isCachePossible && Date.now() - timestamp > performance.now() - startMs) return;
      isCachePossible = false;
      // A receiver that has lost its signal can keep delivering its last reading.
      if (recentTimestamps.includes(timestamp)) return;
      recentTimestamps = [...recentTimestamps, timestamp].slice(-RECENT_TIMESTAMP_COUNT);
      const fix = createFix(coords, Date.now());
      if (fix) onFix(fix);
    },
    error => {
      // On iOS the same code only means that there is no fix yet.
      if (Platform.OS === 'android' && error.code === error.POSITION_UNAVAILABLE) onSwitchedOff();
    },
    WATCH_OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
}

/** Relies on the library's patch in patches/, which docs/position.md explains. */
export function createDeviceLocation(): LocationProvider {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  const isAndroid = Platform.OS === 'android';
  return {
    checkPermission: () =>
      isAndroid ? queryAndroidPermission(checkMultiple) : queryIosPermission(check),
    requestPermission: () =>
      isAndroid ? queryAndroidPermission(requestMultiple) : queryIosPermission(request),
    addPermissionListener: deviceLifecycle.addForegroundListener,
    watchFixes,
    openSettings: page =>
      isAndroid && page === 'location'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
