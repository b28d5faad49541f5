import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False until the system has answered. */
export function useIsScreenReaderOn(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription?.remove();
  }, []);
  return isOn;
}
