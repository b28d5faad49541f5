export function createTestLifecycle(isInForeground = true) {
  const listeners = new Set();
  return {
    isInForeground: () => isInForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setInForeground(nextIsInForeground) {
      isInForeground = nextIsInForeground;
      if (isInForeground) [...listeners].forEach(listener => listener());
    },
  };
}
