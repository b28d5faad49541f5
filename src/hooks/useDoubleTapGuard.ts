import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns true for `DOUBLE_TAP_TIMEOUT_MS` after mounting and after `actionKey` changes. A control
 * that replaces another is disabled meanwhile, so that the second tap of a double tap is ignored.
 */
export function useDoubleTapGuard(actionKey = ''): boolean {
  const [enabledActionKey, setEnabledActionKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setEnabledActionKey(actionKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [actionKey]);
  return enabledActionKey !== actionKey;
}
