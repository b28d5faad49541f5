import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position } from '../domain/geodesy/position';
import { packPoints, unpackPoints, unprojectPoint, type Point } from '../domain/map/mercator';
import { fromScreenPoint, toScreenPoint, type Viewport } from '../domain/map/viewport';
import { MIN_TOUCH_SIZE } from '../styles/metrics';

/** A point that can be pressed or dragged: a waypoint, or the middle of a leg. */
export interface MapHandle {
  kind: 'waypoint' | 'leg';
  index: number;
  point: Point;
}

export interface HandleDrag {
  handle: MapHandle;
  position: Position;
}

export interface HandleEvents {
  onPress(handle: MapHandle): void;
  /** Called at each move, and with null when the drag ends. */
  onDragChange(drag: HandleDrag | null): void;
  /** Not called for a drag that the system or a second finger cancels. */
  onDrop(drag: HandleDrag): void;
}

export function packHandles(handles: readonly MapHandle[]) {
  return {
    points: packPoints(handles.map(({ point }) => point)),
    indices: Uint16Array.from(handles, ({ index }) => index),
    legFlags: Uint8Array.from(handles, ({ kind }) => Number(kind === 'leg')),
  };
}

export type PackedHandles = ReturnType<typeof packHandles>;

function unpackHandles({ points, indices, legFlags }: PackedHandles): MapHandle[] {
  'worklet';
  return unpackPoints(points).map((point, handleIndex) => ({
    kind: legFlags[handleIndex] ? 'leg' : 'waypoint',
    index: indices[handleIndex] ?? 0,
    point,
  }));
}

function findHandle(handles: PackedHandles, viewport: Viewport, touch: Point) {
  'worklet';
  let nearest: { handle: MapHandle; offset: Point } | null = null;
  let minDistance = MIN_TOUCH_SIZE / 2;
  for (const handle of unpackHandles(handles)) {
    const { x, y } = toScreenPoint(viewport, handle.point);
    const offset = { x: x - touch.x, y: y - touch.y };
    const distance = Math.hypot(offset.x, offset.y);
    if (distance > minDistance) continue;
    minDistance = distance;
    nearest = { handle, offset };
  }
  return nearest;
}

/** The steps of a handle's gesture. Each that returns true has consumed its event. */
export function useHandleDrag(
  viewport: SharedValue<Viewport>,
  handles: SharedValue<PackedHandles>,
  getEvents: () => HandleEvents | undefined,
) {
  const grab = useSharedValue<ReturnType<typeof findHandle>>(null);
  const latestDrag = useSharedValue<HandleDrag | null>(null);

  function reportDrag(drag: HandleDrag) {
    getEvents()?.onDragChange(drag);
  }

  function reportRelease(drag: HandleDrag | null) {
    if (drag) getEvents()?.onDrop(drag);
    getEvents()?.onDragChange(null);
  }

  function grabHandle(touch: Point) {
    'worklet';
    grab.set(findHandle(handles.get(), viewport.get(), touch));
    latestDrag.set(null);
  }

  function releaseHandle(isCancelled: boolean): boolean {
    'worklet';
    if (!grab.get()) return false;
    grab.set(null);
    scheduleOnRN(reportRelease, isCancelled ? null : latestDrag.get());
    return true;
  }

  function moveHandle(touch: Point, pointerCount: number): boolean {
    'worklet';
    if (pointerCount > 1) releaseHandle(true);
    const currentGrab = grab.get();
    if (!currentGrab) return false;
    const { handle, offset } = currentGrab;
    const screenPoint = { x: touch.x + offset.x, y: touch.y + offset.y };
    const drag = { handle, position: unprojectPoint(fromScreenPoint(viewport.get(), screenPoint)) };
    latestDrag.set(drag);
    scheduleOnRN(reportDrag, drag);
    return true;
  }

  function pressHandle(touch: Point): boolean {
    const match = findHandle(handles.get(), viewport.get(), touch);
    if (match) getEvents()?.onPress(match.handle);
    return match !== null;
  }

  return { grabHandle, moveHandle, releaseHandle, pressHandle };
}
