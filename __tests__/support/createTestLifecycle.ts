export function createTestLifecycle(isInForeground = true) {
  const listeners = new Set();

  function addChangeListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    isInForeground: () => isInForeground,
    addForegroundListener: listener => addChangeListener(() => isInForeground && listener()),
    isVisible: () => isInForeground,
    addChangeListener,
    setInForeground(nextIsInForeground) {
      isInForeground = nextIsInForeground;
      [...listeners].forEach(listener => listener());
    },
  };
}
