import { useCallback, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { SECOND_MS } from '../domain/time';
import type { OperationName } from '../services/logger/Logger';
import { useActiveSubscription } from './useActiveSubscription';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Polls a system setting that has no change event, while the screen is active. Returns undefined
 * before the first result, and null while `readValue` rejects. `readValue` must be stable.
 */
export function usePolledValue<Value>(
  operation: OperationName,
  readValue: () => Promise<Value>,
): Value | null | undefined {
  const { logger } = useServices();
  const valueRef = useRef<Value | null>(undefined);

  const startPolling = useCallback(
    (onChange: () => void) => {
      function storeValue(value: Value | null) {
        if (shallowEqual(value, valueRef.current)) return;
        valueRef.current = value;
        onChange();
      }
      function handleError(error: unknown) {
        logger.logError(operation, error);
        storeValue(null);
      }
      const pollValue = () => void readValue().then(storeValue, handleError);
      const timer = setInterval(pollValue, POLL_INTERVAL_MS);
      pollValue();
      return () => clearInterval(timer);
    },
    [logger, operation, readValue],
  );

  return useSyncExternalStore(useActiveSubscription(startPolling), () => valueRef.current);
}
