import { clearTimeout, setTimeout } from 'node:timers';

export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getNowMs(): number;
  startTimer(delayMs: number, onTimeout: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(delayMs, onTimeout) {
    // A pending timer must not keep the process alive after shutdown.
    const timer = setTimeout(onTimeout, delayMs).unref();
    return () => clearTimeout(timer);
  },
};
