import { useState } from 'react';
import type { OperationName } from '../services/logger/Logger';
import { useServices } from './useServices';

/** For a platform call such as sharing: logs a rejection and sets `hasFailed` until the next run. */
export function useFallibleAction(operation: OperationName) {
  const { logger } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setHasFailed(false);
    try {
      await action();
    } catch (error) {
      logger.logError(operation, error);
      setHasFailed(true);
    }
  }

  return { hasFailed, runAction };
}
