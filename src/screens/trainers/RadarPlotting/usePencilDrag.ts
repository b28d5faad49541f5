import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { measureDistance } from '../../../components/construction/canvasPaths';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { createObservable } from '../../../domain/observable';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { MAGNIFICATION } from './Magnifier';

export interface Drag {
  finger: Point;
  pencil: Point;
}

interface PencilDragOptions {
  isEnabled: boolean;
  /** The end of the line, if it is drawn. */
  handle: Point | undefined;
  onRelease(pencil: Point): void;
}

/** The pencil follows the finger. A drag from `handle` moves it slowly instead, for a fine adjustment. */
export function usePencilDrag({ isEnabled, handle, onRelease }: PencilDragOptions) {
  const [drag] = useState(() => createObservable<Drag | undefined>(undefined));
  const fineStartRef = useRef<Drag>(undefined);

  function locatePencil({ x, y }: Point): Drag {
    const start = fineStartRef.current;
    const pencil = start
      ? {
          x: start.pencil.x + (x - start.finger.x) / MAGNIFICATION,
          y: start.pencil.y + (y - start.finger.y) / MAGNIFICATION,
        }
      : { x, y };
    return { finger: { x, y }, pencil };
  }

  // Each move changes the measurements' text, so the callbacks run on the JavaScript thread.
  const gesture = usePanGesture({
    enabled: isEnabled,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      const isOnHandle = handle && measureDistance(handle, { x, y }) <= MIN_TOUCH_SIZE / 2;
      fineStartRef.current = isOnHandle ? { finger: { x, y }, pencil: handle } : undefined;
      drag.set(locatePencil({ x, y }));
    },
    onUpdate: event => drag.set(locatePencil(event)),
    onFinalize: event => {
      drag.set(undefined);
      onRelease(locatePencil(event).pencil);
    },
  });
  return { gesture, drag };
}
