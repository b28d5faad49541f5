// Stand-ins for the native halves of our modules and of the libraries that the anchor watch uses.

/** A Turbo Module's event property. */
function createEventEmitter() {
  const listeners = new Set();
  function addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  addListener.emit = event => [...listeners].forEach(listener => listener(event));
  return addListener;
}

function createMethods(methodNames) {
  const names = ['addListener', 'removeListeners', ...methodNames];
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));
}

function createNotifeeModule() {
  return {
    ...createMethods([
      'cancelAllNotificationsWithIds',
      'cancelDisplayedNotification',
      'cancelNotification',
      'createChannel',
      'createTriggerNotification',
      'displayNotification',
      'getInitialNotification',
      'isChannelBlocked',
      'setNotificationCategories',
    ]),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({})),
  };
}

function createSoundModule() {
  const playingKeys = new Set();
  return {
    ...createMethods(['setActive', 'setCategory', 'setLooping', 'setNumberOfLoops']),
    playingKeys,
    getDirectories: () => ({}),
    prepare: jest.fn((_uri, _key, _options, onLoad) => void Promise.resolve(null).then(onLoad)),
    getCurrentTime: (key, callback) => callback(0, playingKeys.has(key)),
    getSystemVolume: callback => callback(0.75),
    play: jest.fn(key => playingKeys.add(key)),
    release: key => playingKeys.delete(key),
  };
}

function createGeolocationModule() {
  const geolocation = {
    ...createMethods(['setConfiguration']),
    /** Null while the receiver is off. */
    options: null,
    startObserving: options => (geolocation.options = options),
    stopObserving: () => (geolocation.options = null),
  };
  return geolocation;
}

function createTickerModule() {
  const ticker = {
    isRunning: false,
    sleepDurationMs: 0,
    getMonotonicMs: () => performance.now() + ticker.sleepDurationMs,
    startTicks: () => (ticker.isRunning = true),
    stopTicks: () => (ticker.isRunning = false),
    onTick: createEventEmitter(),
  };
  return ticker;
}

/** Like the real service, it reports each change of state after the call has returned. */
function createWatchServiceModule() {
  let lastRunId;
  function setRunning(isRunning) {
    service.isRunning = isRunning;
    void Promise.resolve({ runId: lastRunId, isRunning }).then(service.onServiceState.emit);
  }
  const service = {
    canStart: true,
    isRunning: false,
    watchdog: null,
    async startService(runId) {
      lastRunId = runId;
      setRunning(service.canStart);
    },
    stopService: () => setRunning(false),
    async scheduleWatchdog(content, timeoutMs) {
      service.watchdog = { ...content, dueMs: performance.now() + timeoutMs };
    },
    cancelWatchdog: () => (service.watchdog = null),
    onServiceState: createEventEmitter(),
    onNotificationPress: createEventEmitter(),
  };
  return service;
}

/** Resets Jest's modules, so that the next `require` sees `platformName` and these stand-ins. */
export function installNativeModules(platformName) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const modules = {
    AlarmControl: {
      ...createMethods(['createAlarmChannel', 'playVibration', 'setWakeLockHeld']),
      getAlarmVolume: async () => 0.8,
      getRestrictions: jest.fn(async () => ({})),
    },
    NotifeeApiModule: createNotifeeModule(),
    RNCGeolocation: createGeolocationModule(),
    RNSound: createSoundModule(),
    Ticker: createTickerModule(),
    WatchService: createWatchServiceModule(),
  };
  Platform.OS = platformName;
  Object.assign(NativeModules, modules);
  return modules;
}
