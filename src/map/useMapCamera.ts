import { useCallback, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position } from '../domain/geodesy/position';
import { projectPosition, unwrapX } from '../domain/map/mercator';
import {
  fitViewport,
  panViewport,
  zoomViewport,
  type Size,
  type Viewport,
} from '../domain/map/viewport';
import { useMapObstacles } from './useMapObstacles';

export const ZOOM_STEP = 2;
export const TRANSITION_MS = 300;
const COARSE_STEP = 48;
const COARSE_ZOOM_STEP = 0.2;

/** The Arabian Gulf and the Gulf of Oman. */
const DEFAULT_AREA: Position[] = [
  { lat: 28.5, lon: 50.4 },
  { lat: 23.4, lon: 57.8 },
];

export type MapCamera = ReturnType<typeof useMapCamera>;

export function animateViewport(target: Viewport, durationMs: number): Viewport {
  'worklet';
  return withTiming({ ...target }, { duration: durationMs, easing: Easing.out(Easing.cubic) });
}

function exceedsCoarseStep(current: Viewport, previous: Viewport): boolean {
  'worklet';
  return (
    current.width !== previous.width ||
    current.height !== previous.height ||
    Math.abs(Math.log2(current.resolution / previous.resolution)) > COARSE_ZOOM_STEP ||
    Math.hypot(current.x - previous.x, current.y - previous.y) > COARSE_STEP * current.resolution
  );
}

/**
 * Keeps `positions` fitted below `topInset` until the user operates the map. An empty list shows
 * the Gulf. `viewport` changes on the UI thread at every frame. `coarseViewport` is React state that
 * follows it in steps, and is null before layout.
 */
export function useMapCamera(positions: readonly Position[], topInset = 0, padding?: number) {
  const [size, setSize] = useState<Size | null>(null);
  const [coarseViewport, setCoarseViewport] = useState<Viewport | null>(null);
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, resolution: 1, width: 0, height: 0 });
  const publishedViewport = useSharedValue<Viewport | null>(null);
  const isUserControlled = useSharedValue(false);

  const obstacles = useMapObstacles();

  const fit =
    size && fitViewport(positions.length > 0 ? positions : DEFAULT_AREA, size, topInset, padding);
  const { x = 0, y = 0, resolution = 1 } = fit ?? {};
  useEffect(() => {
    if (!size) return;
    viewport.set({ ...(isUserControlled.get() ? viewport.get() : { x, y, resolution }), ...size });
  }, [isUserControlled, resolution, size, viewport, x, y]);

  useAnimatedReaction(
    () => viewport.get(),
    current => {
      const previous = publishedViewport.get();
      if (current.width === 0 || (previous && !exceedsCoarseStep(current, previous))) return;
      publishedViewport.set({ ...current });
      scheduleOnRN(setCoarseViewport, { ...current });
    },
  );

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report a size of 0.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  const moveCamera = useCallback(
    (target: Viewport) => {
      isUserControlled.set(true);
      viewport.set(animateViewport(target, TRANSITION_MS));
    },
    [isUserControlled, viewport],
  );

  function zoomBy(scale: number) {
    const current = viewport.get();
    const focus = { x: current.width / 2, y: (current.height + topInset) / 2 };
    moveCamera(zoomViewport(current, scale, focus));
  }

  /** Also zooms in, if the map is coarser than `maxResolution`. */
  const centerOn = useCallback(
    (position: Position, maxResolution = Infinity) => {
      const current = viewport.get();
      const point = projectPosition(position);
      const centered = {
        ...current,
        x: unwrapX(point.x, current.x),
        y: point.y,
        resolution: Math.min(current.resolution, maxResolution),
      };
      moveCamera(panViewport(centered, { x: 0, y: topInset / 2 }));
    },
    [moveCamera, topInset, viewport],
  );

  /** Fits `positions` again, and keeps them fitted. */
  function resumeFitting() {
    isUserControlled.set(false);
    if (fit) viewport.set(fit);
  }

  return {
    viewport,
    coarseViewport,
    size,
    isUserControlled,
    obstacles,
    onLayout,
    zoomBy,
    centerOn,
    resumeFitting,
  };
}
