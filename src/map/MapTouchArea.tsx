import { memo, useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../styles/layout';
import {
  createHandleDragState,
  setHandles,
  type HandleDragState,
  type MapHandle,
} from './handleDrag';
import type { MapCamera } from './useMapCamera';
import { useMapGestures, type MapEvents } from './useMapGestures';

export interface MapTouchAreaProps extends MapEvents {
  camera: MapCamera;
  /** What the map shows, for screen readers. */
  description: string;
  /** The points that report to `handleEvents`. Memoize it, and pass it from the first render. */
  handles?: readonly MapHandle[];
}

interface GestureAreaProps extends Pick<MapTouchAreaProps, 'camera' | 'description'> {
  dragState: HandleDragState | null;
  eventsRef: RefObject<MapEvents>;
}

/** Its props are stable, because each render sends the gestures' worklets to the UI thread again. */
const GestureArea = memo(function GestureArea({
  camera,
  description,
  dragState,
  eventsRef,
}: GestureAreaProps) {
  const { gesture, touchProps } = useMapGestures(camera, dragState, eventsRef);
  return (
    <View {...touchProps} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={description}
          collapsable={false}
          style={layout.fill}
        />
      </GestureDetector>
    </View>
  );
});

/** Covers the map's canvas, and takes its gestures. */
export function MapTouchArea({ camera, description, handles, ...events }: MapTouchAreaProps) {
  const eventsRef = useRef(events);
  const getHandleEvents = () => eventsRef.current.handleEvents;
  const [dragState] = useState(() =>
    handles ? createHandleDragState(camera.viewport, getHandleEvents) : null,
  );
  useEffect(() => {
    if (dragState && handles) setHandles(dragState, handles);
  }, [dragState, handles]);
  useEffect(() => {
    eventsRef.current = events;
  });
  return (
    <GestureArea
      camera={camera}
      description={description}
      dragState={dragState}
      eventsRef={eventsRef}
    />
  );
}
