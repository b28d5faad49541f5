import { useMemo, type Dispatch, type SetStateAction } from 'react';
import { usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { toDegrees } from '../../../../domain/geodesy/angles';

const SCENE_DRAG_DEG_PER_POINT = 0.6;
/** A drag turns the vessel if it first moves this far sideways. */
const DRAG_THRESHOLD = 8;

export const SIDEWAYS_DRAG_CONFIG: PanGestureConfig = {
  disableReanimated: true,
  activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
  failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
};

/** Returns the drags that set the bearing. `sectorViewSize` is the side of the square sector view. */
export function useBearingGestures(
  setBearingDeg: Dispatch<SetStateAction<number>>,
  sectorViewSize: number,
) {
  // Stable configurations keep each bearing change from reconfiguring the native handlers.
  const sceneConfig = useMemo(
    (): PanGestureConfig => ({
      ...SIDEWAYS_DRAG_CONFIG,
      onUpdate: ({ changeX }) =>
        setBearingDeg(bearingDeg => bearingDeg + changeX * SCENE_DRAG_DEG_PER_POINT),
    }),
    [setBearingDeg],
  );
  const sectorConfig = useMemo((): PanGestureConfig => {
    const center = sectorViewSize / 2;
    const moveObserver = ({ x, y }: Point) =>
      setBearingDeg(toDegrees(Math.atan2(x - center, center - y)));
    return {
      disableReanimated: true,
      minDistance: 0,
      onBegin: moveObserver,
      onUpdate: moveObserver,
    };
  }, [setBearingDeg, sectorViewSize]);

  return { sceneGesture: usePanGesture(sceneConfig), sectorGesture: usePanGesture(sectorConfig) };
}
