import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { installNativeModules } from './nativeModules';

// These libraries have no part in sounding the alarm, so their JavaScript is replaced too.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../../dev/standIns/fakeStorage').createFakeStorage(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {},
  deactivateKeepAwake() {},
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {},
  FileSystem: { exists: async () => false, writeFile: async () => {} },
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger() {} }));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));

const ANCHOR = { lat: 25.35, lon: 55.1 };

/** Runs index.js with the real device adapters, and returns the controls of its phone. */
export function launchPhone(platformName) {
  const native = installNativeModules(platformName);
  const { AppRegistry, AppState, DeviceEventEmitter } = require('react-native');
  // The library would otherwise add its hooks, which Jest refuses once the tests have started.
  require('@testing-library/react-native/dont-cleanup-after-each');
  const testingLibrary = require('@testing-library/react-native');
  require('./setupNativeLibraries');
  const { PHONE, setWindow } = require('./window');
  const { act, fireEvent, render } = testingLibrary;
  global.WebSocket = jest.fn();
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  global.HermesInternal = { enablePromiseRejectionTracker() {} };
  global.ErrorUtils = { getGlobalHandler() {}, setGlobalHandler() {} };
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  setWindow(PHONE);
  require('../../index');
  const Root = registerComponent.mock.lastCall[1]();

  const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

  /** Delivers a reading `distanceM` east of the anchor, if the receiver is on. */
  async function emitReading(distanceM, timestamp = Date.now()) {
    if (!native.RNCGeolocation.options) return;
    const { lat, lon } = computeDestination(ANCHOR, 90, distanceM);
    const coords = { latitude: lat, longitude: lon, accuracy: 5, speed: -1, heading: -1 };
    await act(async () => DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp }));
  }

  async function pressElement(role, name, eventName = 'press') {
    fireEvent(testingLibrary.screen.getByRole(role, { name }), eventName, { nativeEvent: {} });
    await advanceTime(600);
  }

  async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => DeviceEventEmitter.emit('appState.change', state));
    await advanceTime(0);
  }

  return {
    native,
    emitReading,
    pressElement,
    setAppState,
    queryByText: text => testingLibrary.screen.queryByText(text),
    isSounding: () => native.RNSound.playingKeys.size > 0,

    async openAnchorWatch() {
      render(require('react').createElement(Root));
      await advanceTime(600);
      const welcomeButton = testingLibrary.screen.queryByRole('button', { name: 'Start studying' });
      if (welcomeButton) await pressElement('button', 'Start studying');
      await pressElement('tab', 'Tools');
      await pressElement('button', /^Anchor watch/);
      await emitReading(0);
    },
    unmountApp: () => testingLibrary.cleanup(),

    /** Calls `onSecond` and delivers a native tick after each second. */
    async passSeconds(secondCount, onSecond = () => {}) {
      for (let index = 0; index < secondCount; index++) {
        await advanceTime(1000);
        await onSecond();
        if (native.Ticker.isRunning) await act(async () => native.Ticker.onTick.emit());
      }
      await advanceTime(0);
    },

    /** Like `passSeconds`, but no JavaScript timer fires, as on iOS after the clock is set back. */
    async passSecondsWithoutTimers(secondCount) {
      for (let index = 0; index < secondCount; index++) {
        const monotonicMs = performance.now() + 1000;
        jest.spyOn(performance, 'now').mockReturnValue(monotonicMs);
        jest.setSystemTime(Date.now() + 1000);
        if (native.Ticker.isRunning) await act(async () => native.Ticker.onTick.emit());
      }
      await advanceTime(0);
    },
  };
}
