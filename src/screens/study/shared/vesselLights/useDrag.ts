import { usePanGesture } from 'react-native-gesture-handler';
import type { Point } from '../../../../components/diagrams/polarGeometry';

const DRAG_THRESHOLD = 8;

/** Starts only if the finger first moves sideways, so that a vertical drag moves the sheet. */
export function useSidewaysDrag(onUpdate: (touch: Point & { changeX: number }) => void) {
  return usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate,
  });
}

/** Calls `onUpdate` from the first touch. */
export function useImmediateDrag(onUpdate: (touch: Point) => void) {
  return usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: onUpdate,
    onUpdate,
  });
}
