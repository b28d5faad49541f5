import { memo, useEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { layout } from '../styles/layout';
import { packHandles, type MapHandle, type PackedHandles } from './useHandleDrag';
import type { MapCamera } from './useMapCamera';
import { useMapGestures, type MapEvents } from './useMapGestures';

const NO_HANDLES = packHandles([]);

export interface MapTouchAreaProps extends MapEvents {
  camera: MapCamera;
  /** What the map shows, for screen readers. */
  description: string;
  /** The points that report to `handleEvents`. Memoize it. */
  handles?: readonly MapHandle[];
}

interface GestureAreaProps extends Pick<MapTouchAreaProps, 'camera' | 'description'> {
  handles: SharedValue<PackedHandles>;
  eventsRef: RefObject<MapEvents>;
}

/** Its props are stable, because each render sends the gestures' worklets to the UI thread again. */
const GestureArea = memo(function GestureArea({
  camera,
  description,
  handles,
  eventsRef,
}: GestureAreaProps) {
  const { gesture, touchProps } = useMapGestures(camera, handles, eventsRef);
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
  const sharedHandles = useSharedValue(NO_HANDLES);
  const eventsRef = useRef(events);
  useEffect(
    () => sharedHandles.set(handles ? packHandles(handles) : NO_HANDLES),
    [handles, sharedHandles],
  );
  useEffect(() => {
    eventsRef.current = events;
  });
  return (
    <GestureArea
      camera={camera}
      description={description}
      handles={sharedHandles}
      eventsRef={eventsRef}
    />
  );
}
