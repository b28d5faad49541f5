import { SECOND_MS } from '../../domain/time';
import { applyTimeout } from '../applyTimeout';
import type { Logger } from './Logger';

const FLUSH_TIMEOUT_MS = SECOND_MS;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Logs uncaught errors and unhandled rejections. React Native still handles an uncaught error. */
export function installErrorHandlers(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    logger.logError('app.uncaughtError', error);
    // The default handler ends the process on a fatal error, which would lose a pending write.
    await Promise.allSettled([applyTimeout(logger.flushEntries(), FLUSH_TIMEOUT_MS)]);
    defaultHandler(error, isFatal);
  });

  // This replaces React Native's own tracker, which only debug builds have.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_rejectionId, error) {
      logger.logError('app.unhandledRejection', error);
      if (__DEV__) console.error(error);
    },
  });
}
