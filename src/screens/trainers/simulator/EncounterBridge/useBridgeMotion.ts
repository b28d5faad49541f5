import { useEffect, useMemo, useState } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getRelativeBearingDeg } from '../../../../domain/encounters/geometry';
import type { BridgeState, BridgeStore } from './bridgeStore';
import {
  createPose,
  getAngleBetweenDeg,
  getReferenceDeg,
  interpolatePose,
  type Pose,
} from './pose';

export const TICK_INTERVAL_MS = 250;
const TURN_VIEW_DURATION_MS = 350;
const MAX_INITIAL_OFFSET_DEG = 22;

export type BridgeMotion = ReturnType<typeof useBridgeMotion>;

/** The view opens between the bow and a selected target in sight, with that target well inside it. */
function getInitialDirection({ frame, sightings, selectedIndex }: BridgeState) {
  const target = frame.targets[selectedIndex ?? -1];
  if (!target || sightings.length === 0) return { trackedIndex: undefined, offsetDeg: 0 };
  const bearingDeg = getRelativeBearingDeg(frame.own, target);
  return {
    trackedIndex: selectedIndex,
    offsetDeg: -Math.sign(bearingDeg) * Math.min(Math.abs(bearingDeg) / 2, MAX_INITIAL_OFFSET_DEG),
  };
}

function moveToPose(
  keyframes: SharedValue<{ start: Pose; end: Pose }>,
  timeS: SharedValue<number>,
  end: Pose,
): void {
  'worklet';
  keyframes.set({ start: keyframes.get().end, end });
  timeS.set(withTiming(end.timeS, { duration: TICK_INTERVAL_MS, easing: Easing.linear }));
}

/** Moves the ships from each tick to the next, and turns the view, on the UI thread. */
export function useBridgeMotion(store: BridgeStore) {
  const [initial] = useState(() => ({
    pose: createPose(store.getState().frame),
    ...getInitialDirection(store.getState()),
  }));
  const keyframes = useSharedValue({ start: initial.pose, end: initial.pose });
  const timeS = useSharedValue(initial.pose.timeS);
  // The view is `offsetDeg` from the bearing of the tracked target, or else from the bow.
  const trackedIndex = useSharedValue(initial.trackedIndex);
  const offsetDeg = useSharedValue(initial.offsetDeg);
  const pose = useDerivedValue(() =>
    interpolatePose(keyframes.get().start, keyframes.get().end, timeS.get()),
  );
  const lookDeg = useDerivedValue(
    () => getReferenceDeg(pose.get(), trackedIndex.get()) + offsetDeg.get(),
  );

  useEffect(() => {
    let shownTimeS = store.getState().frame.timeS;
    return store.subscribe(() => {
      const { frame } = store.getState();
      if (frame.timeS !== shownTimeS) scheduleOnUI(moveToPose, keyframes, timeS, createPose(frame));
      shownTimeS = frame.timeS;
    });
  }, [store, keyframes, timeS]);

  return useMemo(() => {
    /** Centres the view on a target and follows it, or on the bow without `targetIndex`. */
    function turnView(targetIndex: number | undefined) {
      offsetDeg.set(getAngleBetweenDeg(getReferenceDeg(pose.get(), targetIndex), lookDeg.get()));
      trackedIndex.set(targetIndex);
      offsetDeg.set(withTiming(0, { duration: TURN_VIEW_DURATION_MS }));
    }
    return { pose, lookDeg, offsetDeg, trackedIndex, turnView };
  }, [pose, lookDeg, offsetDeg, trackedIndex]);
}
