import { useMemo, useRef } from 'react';
import { usePinchGesture, type PinchGestureConfig } from 'react-native-gesture-handler';
import { findNearestRangeScale } from '../../../../domain/radar/radarSettings';
import { useAppStore } from '../../../../hooks/useStore';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';

/** Returns the pinch that steps through the range scales. */
export function useRangePinch(isEnabled: boolean) {
  const store = useAppStore();
  const startRangeNmRef = useRef(0);
  // A stable configuration keeps each update from reconfiguring the native handler.
  const config = useMemo((): PinchGestureConfig => {
    const readRangeNm = () => store.getState().preferences.radar.rangeNm;
    return {
      testID: 'range-pinch',
      enabled: isEnabled,
      disableReanimated: true,
      onActivate() {
        startRangeNmRef.current = readRangeNm();
      },
      onUpdate({ scale }) {
        const rangeNm = findNearestRangeScale(startRangeNmRef.current / scale);
        if (rangeNm !== readRangeNm()) store.dispatch(updatePreferences({ radar: { rangeNm } }));
      },
    };
  }, [isEnabled, store]);
  return usePinchGesture(config);
}
