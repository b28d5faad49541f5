import { useEffect } from 'react';
import { useServices } from './useServices';

/** The native flag is global, so one caller must not clear it while another needs it. */
let referenceCount = 0;

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    referenceCount++;
    keepAwake.setEnabled(true);
    return () => {
      referenceCount--;
      keepAwake.setEnabled(referenceCount > 0);
    };
  }, [isEnabled, keepAwake]);
}
