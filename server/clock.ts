export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getNowMs(): number;
  startTimer(delayMs: number, onTimeout: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(delayMs, onTimeout) {
    // The type check also loads React Native's declaration of setTimeout, which returns a number.
    const timer = setTimeout(onTimeout, delayMs) as unknown as NodeJS.Timeout;
    // A pending timer must not keep the process alive after shutdown.
    timer.unref();
    return () => clearTimeout(timer);
  },
};
