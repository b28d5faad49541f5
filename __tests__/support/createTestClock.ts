/** A server clock that moves only when a test advances it. */
export function createTestClock(startMs = Date.UTC(2027, 0, 8, 8)) {
  const timers = new Set();
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    getTimerCount: () => timers.size,
    startTimer(delayMs, onTimeout) {
      const timer = { dueMs: nowMs + delayMs, onTimeout };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /**
     * Sets the time and then runs the due timers, so a repeating timer runs once per call.
     * Otherwise a heartbeat would time out before a real socket could deliver its pong.
     */
    advanceTime(durationMs) {
      nowMs += durationMs;
      const dueTimers = [...timers].filter(timer => timer.dueMs <= nowMs);
      for (const timer of dueTimers.sort((left, right) => left.dueMs - right.dueMs)) {
        if (timers.delete(timer)) timer.onTimeout();
      }
    },
  };
}
