import type { RefObject } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useGestureGuard } from '../components/common/tapGuard';
import { useIsMotionReduced } from '../components/common/useIsMotionReduced';
import type { Position } from '../domain/geodesy/position';
import type { Point } from '../domain/map/mercator';
import { panViewport, zoomViewport } from '../domain/map/viewport';
import { SECOND_MS } from '../domain/time';
import { MAX_TAP_DURATION_MS } from '../styles/metrics';
import {
  grabHandle,
  moveHandle,
  pressHandle,
  releaseHandle,
  type HandleDragState,
  type HandleEvents,
} from './handleDrag';
import { animateViewport, ZOOM_STEP, type MapCamera } from './useMapCamera';

const MOMENTUM_MS = 750;
/** A cubic ease-out starts at three times its mean speed, so this continues the finger's speed. */
const MOMENTUM_PER_VELOCITY = MOMENTUM_MS / SECOND_MS / 3;
const MIN_MOMENTUM_VELOCITY = 120;
const MAX_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

export interface MapEvents {
  onPressPosition?(position: Position): void;
  handleEvents?: HandleEvents;
}

/** Pan with momentum, pinch and the drag of a handle, which run on the UI thread, and the taps. */
export function useMapGestures(
  { viewport, stopFitting, zoomBy, recordTap }: MapCamera,
  dragState: HandleDragState | null,
  eventsRef: RefObject<MapEvents>,
) {
  const isMotionReduced = useIsMotionReduced();
  const { touchProps, acceptTouch } = useGestureGuard();

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: event => {
      'worklet';
      scheduleOnRN(stopFitting);
      cancelAnimation(viewport);
      if (dragState) grabHandle(dragState, event);
    },
    onUpdate: event => {
      'worklet';
      if (dragState && moveHandle(dragState, event, event.numberOfPointers)) return;
      viewport.set(panViewport(viewport.get(), { x: event.changeX, y: event.changeY }));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      if (dragState && releaseHandle(dragState, canceled)) return;
      if (isMotionReduced || Math.hypot(velocityX, velocityY) < MIN_MOMENTUM_VELOCITY) return;
      const offset = { x: velocityX * MOMENTUM_PER_VELOCITY, y: velocityY * MOMENTUM_PER_VELOCITY };
      viewport.set(animateViewport(panViewport(viewport.get(), offset), MOMENTUM_MS));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX, y: focalY }));
    },
  });

  function zoomIn(focus: Point) {
    zoomBy(ZOOM_STEP, focus);
  }

  function reportTap(touch: Point) {
    if (!acceptTouch() || (dragState && pressHandle(dragState, touch))) return;
    eventsRef.current.onPressPosition?.(recordTap(touch));
  }

  const doubleTap = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    onActivate: zoomIn,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: reportTap,
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
  return { gesture, touchProps };
}
