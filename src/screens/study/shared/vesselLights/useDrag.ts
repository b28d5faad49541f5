import { useMemo } from 'react';
import { usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import type { Point } from '../../../../components/diagrams/polarGeometry';

const DRAG_THRESHOLD = 8;

/** Starts only if the finger first moves sideways, so that a vertical drag moves the sheet. */
export function useSidewaysDrag(onUpdate: (touch: Point & { changeX: number }) => void) {
  const config = useMemo(
    (): PanGestureConfig => ({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate,
    }),
    [onUpdate],
  );
  return usePanGesture(config);
}

/** Calls `onUpdate` from the first touch. */
export function useImmediateDrag(onUpdate: (touch: Point) => void) {
  const config = useMemo(
    (): PanGestureConfig => ({
      disableReanimated: true,
      minDistance: 0,
      onBegin: onUpdate,
      onUpdate,
    }),
    [onUpdate],
  );
  return usePanGesture(config);
}
