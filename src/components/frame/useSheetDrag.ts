import { useEffect, useRef, useState } from 'react';
import { useNativeGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsMotionReduced } from '../common/useIsMotionReduced';

const SNAP_DURATION_MS = 240;
/** A released sheet snaps to the end nearest to where its velocity would take it in this time. */
const PROJECTION_S = 0.2;
const ACTIVATION_DISTANCE = 8;
const UNREACHABLE_DISTANCE = 10_000;
const UPWARD_OFFSET: [number, number] = [-ACTIVATION_DISTANCE, UNREACHABLE_DISTANCE];
const DOWNWARD_OFFSET: [number, number] = [-UNREACHABLE_DISTANCE, ACTIVATION_DISTANCE];
const BIDIRECTIONAL_OFFSET: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];

interface SheetDragOptions {
  /** The expanded height less the resting height. */
  travelHeight: number;
  isExpanded: boolean;
  /** False while a drag on the content should scroll it. */
  isContentDraggable: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

function animateSnap(isExpanded: boolean, duration: number, setIsLifted: (value: boolean) => void) {
  'worklet';
  const easing = Easing.out(Easing.cubic);
  return withTiming<number>(Number(isExpanded), { duration, easing }, isFinished => {
    'worklet';
    if (isFinished && !isExpanded) scheduleOnRN(setIsLifted, false);
  });
}

/** Returns a sheet's gestures and its `expansion`, from 0 at rest to 1. All run on the UI thread. */
export function useSheetDrag({
  travelHeight,
  isExpanded,
  isContentDraggable,
  onExpandedChange,
}: SheetDragOptions) {
  const expansion = useSharedValue(Number(isExpanded));
  // From the start of a drag or an expansion until the sheet has come back to rest.
  const [isLifted, setIsLifted] = useState(isExpanded);
  if (isExpanded && !isLifted) setIsLifted(true);
  const duration = useIsMotionReduced() ? 0 : SNAP_DURATION_MS;

  const wasExpandedRef = useRef(isExpanded);
  useEffect(() => {
    if (wasExpandedRef.current !== isExpanded)
      expansion.set(animateSnap(isExpanded, duration, setIsLifted));
    wasExpandedRef.current = isExpanded;
  }, [duration, expansion, isExpanded]);

  const onActivate = () => {
    'worklet';
    cancelAnimation(expansion);
    scheduleOnRN(setIsLifted, true);
  };
  const onUpdate = ({ changeY }: { changeY: number }) => {
    'worklet';
    expansion.set(clamp(expansion.get() - changeY / travelHeight, 0, 1));
  };
  const onDeactivate = ({ velocityY }: { velocityY: number }) => {
    'worklet';
    const shouldExpand = expansion.get() - (velocityY * PROJECTION_S) / travelHeight > 0.5;
    expansion.set(animateSnap(shouldExpand, duration, setIsLifted));
    scheduleOnRN(onExpandedChange, shouldExpand);
  };

  const handleGesture = usePanGesture({
    enabled: travelHeight > 0,
    activeOffsetY: BIDIRECTIONAL_OFFSET,
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const contentGesture = usePanGesture({
    enabled: isContentDraggable,
    activeOffsetY: isExpanded ? DOWNWARD_OFFSET : UPWARD_OFFSET,
    failOffsetY: isExpanded ? UPWARD_OFFSET : DOWNWARD_OFFSET,
    failOffsetX: BIDIRECTIONAL_OFFSET,
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const scrollGesture = useNativeGesture({
    requireToFail: contentGesture,
    disableReanimated: true,
  });

  return { expansion, isLifted, handleGesture, contentGesture, scrollGesture };
}
