import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, makeMutable, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position } from '../domain/geodesy/position';
import { fitAroundObstacles, type FitRequest } from '../domain/map/fitAroundObstacles';
import { projectPosition, unprojectPoint, unwrapX, type Point } from '../domain/map/mercator';
import {
  FIT_PADDING,
  fromScreenPoint,
  panViewport,
  resizeViewport,
  toScreenPoint,
  zoomViewport,
  type Size,
  type Viewport,
} from '../domain/map/viewport';
import { createObservable } from '../domain/observable';
import { createMapObstacles } from './createMapObstacles';

export const ZOOM_STEP = 2;
export const TRANSITION_MS = 300;
export const COARSE_STEP = 48;
const COARSE_ZOOM_STEP = 0.2;

/** The Arabian Gulf and the Gulf of Oman. */
const DEFAULT_AREA: Position[] = [
  { lat: 28.5, lon: 50.4 },
  { lat: 23.4, lon: 57.8 },
];

export type MapCamera = ReturnType<typeof createMapCamera>;

export function animateViewport(target: Viewport, durationMs: number): Viewport {
  'worklet';
  return withTiming({ ...target }, { duration: durationMs, easing: Easing.out(Easing.cubic) });
}

/** While this is false, no edge of `current` is more than `COARSE_STEP` outside `previous`. */
export function exceedsCoarseStep(current: Viewport, previous: Viewport): boolean {
  'worklet';
  const panDistance = Math.hypot(current.x - previous.x, current.y - previous.y);
  const halfLength = Math.max(current.width, current.height) / 2;
  const zoomOutDistance = Math.max(0, current.resolution - previous.resolution) * halfLength;
  return (
    current.width !== previous.width ||
    current.height !== previous.height ||
    Math.abs(Math.log2(current.resolution / previous.resolution)) > COARSE_ZOOM_STEP ||
    panDistance + zoomOutDistance > COARSE_STEP * previous.resolution
  );
}

function createMapCamera() {
  const viewport = makeMutable<Viewport>({ x: 0, y: 0, resolution: 1, width: 0, height: 0 });
  const publishedViewport = makeMutable<Viewport | null>(null);
  const coarseViewport = createObservable<Viewport | null>(null);
  const obstacles = createMapObstacles();
  let isUserControlled = false;
  let size: Size | null = null;
  let transition: { target: Viewport; endMs: number } | undefined;
  let tappedPoint: Point | undefined;
  let fit: FitRequest & { avoidsObstacles?: boolean } = {
    positions: DEFAULT_AREA,
    topInset: 0,
    padding: FIT_PADDING,
  };

  /** Publishes `target` from this thread, so that the layers need not wait for the UI thread. */
  function jumpTo(target: Viewport): void {
    const previous = coarseViewport.get();
    const shouldPublish = !previous || exceedsCoarseStep(target, previous);
    if (shouldPublish) publishedViewport.set(target);
    // An animation writes to the object that it starts from.
    viewport.set({ ...target });
    if (shouldPublish) coarseViewport.set(target);
  }

  function applyFit(): void {
    if (size)
      jumpTo(fitAroundObstacles(fit, size, fit.avoidsObstacles ? obstacles.rects.get() : []));
  }

  function setFit(nextFit: typeof fit): void {
    fit = nextFit;
    if (!isUserControlled) applyFit();
  }

  obstacles.rects.subscribe(() => fit.avoidsObstacles && setFit(fit));

  /** A tap can enlarge the sheet, so the next resize keeps the returned position in view. */
  function recordTap(screenPoint: Point): Position {
    tappedPoint = fromScreenPoint(viewport.get(), screenPoint);
    return unprojectPoint(tappedPoint);
  }

  function resizeCamera(nextSize: Size): void {
    const current = viewport.get();
    const focus = tappedPoint && toScreenPoint(current, tappedPoint);
    tappedPoint = undefined;
    jumpTo(resizeViewport(current, nextSize, focus));
    // The jump has cancelled any animation.
    if (transition && Date.now() < transition.endMs)
      moveCamera({ ...transition.target, ...nextSize });
  }

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report a size of 0.
    if (width === 0 || height === 0) return;
    const hasViewport = size !== null;
    size = { width, height };
    if (hasViewport && isUserControlled) resizeCamera(size);
    else applyFit();
    obstacles.measureViews();
  }

  function stopFitting(): void {
    isUserControlled = true;
  }

  function moveCamera(target: Viewport): void {
    transition = { target, endMs: Date.now() + TRANSITION_MS };
    stopFitting();
    viewport.set(animateViewport(target, TRANSITION_MS));
  }

  function zoomBy(scale: number, focus?: Point): void {
    const current = viewport.get();
    const center = { x: current.width / 2, y: (current.height + fit.topInset) / 2 };
    moveCamera(zoomViewport(current, scale, focus ?? center));
  }

  /** Also zooms in, if the map is coarser than `maxResolution`. */
  function centerOn(position: Position, maxResolution = Infinity): void {
    const current = viewport.get();
    const point = projectPosition(position);
    const centered = {
      ...current,
      x: unwrapX(point.x, current.x),
      y: point.y,
      resolution: Math.min(current.resolution, maxResolution),
    };
    moveCamera(panViewport(centered, { x: 0, y: fit.topInset / 2 }));
  }

  /** Fits the positions again, and keeps them fitted. */
  function resumeFitting(): void {
    isUserControlled = false;
    applyFit();
  }

  return {
    viewport,
    publishedViewport,
    coarseViewport,
    obstacles,
    setFit,
    onLayout,
    recordTap,
    zoomBy,
    centerOn,
    stopFitting,
    resumeFitting,
  };
}

/**
 * Returns a camera that keeps its identity, and never renders its owner. `viewport` changes on the UI
 * thread at every frame. `coarseViewport` follows it in steps, and is null before layout.
 */
export function useMapCamera(): MapCamera {
  const [camera] = useState(createMapCamera);
  const { viewport, publishedViewport } = camera;
  const setCoarseViewport = camera.coarseViewport.set;

  useAnimatedReaction(
    () => viewport.get(),
    current => {
      const previous = publishedViewport.get();
      if (current.width === 0 || (previous && !exceedsCoarseStep(current, previous))) return;
      publishedViewport.set({ ...current });
      scheduleOnRN(setCoarseViewport, { ...current });
    },
  );

  return camera;
}

/**
 * Keeps the memoized `positions` fitted below `topInset` until the user operates the map. An empty
 * list shows the Gulf. With `avoidsObstacles`, they also keep clear of each `MapObstacle`.
 */
export function useCameraFit(
  camera: MapCamera,
  positions: readonly Position[],
  topInset: number,
  { padding = FIT_PADDING, avoidsObstacles = false } = {},
): void {
  useEffect(() => {
    const area =
      positions.length > 0 ? { positions, avoidsObstacles } : { positions: DEFAULT_AREA };
    camera.setFit({ ...area, topInset, padding });
  }, [avoidsObstacles, camera, padding, positions, topInset]);
}
