import { makeMutable, type SharedValue } from 'react-native-reanimated';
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

interface Grab {
  handle: MapHandle;
  /** From the finger to the handle, in pixels. */
  offset: Point;
  /** Undefined until the first move. */
  position?: Position;
}

function packHandles(handles: readonly MapHandle[]) {
  return {
    points: packPoints(handles.map(({ point }) => point)),
    indices: Uint16Array.from(handles, ({ index }) => index),
    legFlags: Uint8Array.from(handles, ({ kind }) => Number(kind === 'leg')),
  };
}

type PackedHandles = ReturnType<typeof packHandles>;

function unpackHandles({ points, indices, legFlags }: PackedHandles): MapHandle[] {
  'worklet';
  return unpackPoints(points).map((point, handleIndex) => ({
    kind: legFlags[handleIndex] ? 'leg' : 'waypoint',
    index: indices[handleIndex] ?? 0,
    point,
  }));
}

function findHandle(handles: PackedHandles | null, viewport: Viewport, touch: Point) {
  'worklet';
  if (!handles) return null;
  let nearest: Grab | null = null;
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

/** Returns the state that the functions below share between the two threads. */
export function createHandleDragState(
  viewport: SharedValue<Viewport>,
  getEvents: () => HandleEvents | undefined,
) {
  return {
    viewport,
    handles: makeMutable<PackedHandles | null>(null),
    grab: makeMutable<Grab | null>(null),
    reportPress: (handle: MapHandle) => getEvents()?.onPress(handle),
    reportDrag: (drag: HandleDrag) => getEvents()?.onDragChange(drag),
    reportRelease(drag: HandleDrag | null) {
      if (drag) getEvents()?.onDrop(drag);
      getEvents()?.onDragChange(null);
    },
  };
}

export type HandleDragState = ReturnType<typeof createHandleDragState>;

export function setHandles(state: HandleDragState, handles: readonly MapHandle[]): void {
  state.handles.set(packHandles(handles));
}

export function grabHandle({ grab, handles, viewport }: HandleDragState, touch: Point): void {
  'worklet';
  grab.set(findHandle(handles.get(), viewport.get(), touch));
}

/** Returns false if no handle was held. */
export function releaseHandle(
  { grab, reportRelease }: HandleDragState,
  isCancelled: boolean,
): boolean {
  'worklet';
  const currentGrab = grab.get();
  if (!currentGrab) return false;
  const { handle, position } = currentGrab;
  grab.set(null);
  scheduleOnRN(reportRelease, position && !isCancelled ? { handle, position } : null);
  return true;
}

/** Returns false if no handle is held. A second finger cancels the drag. */
export function moveHandle(state: HandleDragState, touch: Point, pointerCount: number): boolean {
  'worklet';
  if (pointerCount > 1) releaseHandle(state, true);
  const currentGrab = state.grab.get();
  if (!currentGrab) return false;
  const { handle, offset } = currentGrab;
  const screenPoint = { x: touch.x + offset.x, y: touch.y + offset.y };
  const position = unprojectPoint(fromScreenPoint(state.viewport.get(), screenPoint));
  state.grab.set({ handle, offset, position });
  scheduleOnRN(state.reportDrag, { handle, position });
  return true;
}

/** Returns false if `touch` is on no handle. */
export function pressHandle(
  { handles, viewport, reportPress }: HandleDragState,
  touch: Point,
): boolean {
  const match = findHandle(handles.get(), viewport.get(), touch);
  if (match) reportPress(match.handle);
  return match !== null;
}
