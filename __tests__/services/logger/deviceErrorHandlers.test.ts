import { createFakeLogFile } from '../../../dev/standIns/fakeLogFile';
import { createLogger } from '../../../src/services/logger/createLogger';
import { installErrorHandlers } from '../../../src/services/logger/deviceErrorHandlers';

const ERROR = new TypeError('undefined is not a function');

beforeEach(() => jest.useFakeTimers());

/** Defines the globals that React Native and Hermes have in a release build. */
function installWithFile(file, defaultHandler = jest.fn()) {
  const runtime = { logger: createLogger(file) };
  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: {
      getGlobalHandler: () => defaultHandler,
      setGlobalHandler: handler => (runtime.reportError = handler),
    },
    HermesInternal: { enablePromiseRejectionTracker: tracker => (runtime.tracker = tracker) },
  });
  installErrorHandlers(runtime.logger);
  return runtime;
}

test('a fatal error is in the file before the app ends', async () => {
  const values = {};
  let textAtExit;
  const runtime = installWithFile(createFakeLogFile(values), () => (textAtExit = values.errorLog));
  await runtime.reportError(ERROR, true);
  expect(JSON.parse(textAtExit)).toMatchObject([{ operation: 'app.uncaughtError' }]);
});

test('a write that hangs delays the default handler by only a second', async () => {
  const defaultHandler = jest.fn();
  const file = { ...createFakeLogFile(), writeText: () => new Promise(() => {}) };
  installWithFile(file, defaultHandler).reportError(ERROR, true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an unhandled rejection is logged', () => {
  const { logger, tracker } = installWithFile(createFakeLogFile());
  tracker.onUnhandled(0, ERROR);
  expect(logger.getEntries()).toMatchObject([{ operation: 'app.unhandledRejection' }]);
});
