import { useEffect, useState } from 'react';
import { SECOND_MS } from '../domain/time';
import type { OperationName } from '../services/logger/Logger';
import { useIsScreenActive } from './useIsScreenActive';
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
  const [value, setValue] = useState<Value | null>();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    function handleError(error: unknown) {
      logger.logError(operation, error);
      setValue(null);
    }
    const pollValue = () => void readValue().then(setValue, handleError);
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    pollValue();
    return () => clearInterval(timer);
  }, [isActive, logger, operation, readValue]);

  return value;
}
