import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { TILE_OVERLAP_WIDTH, type SceneScale } from './sceneScale';

interface SlidingTileProps {
  /** The time at the tile's left edge. */
  startMs: number;
  cursorMs: SharedValue<number>;
  scale: SceneScale;
  picture: ReactNode;
  /** Drawn above the tile's later siblings. */
  overlay: ReactNode;
}

/** Slides one tile under the cursor, on the UI thread. */
export function SlidingTile({ startMs, cursorMs, scale, picture, overlay }: SlidingTileProps) {
  const { cursorX, unitsPerMs, width, height } = scale;
  const pixelRatio = PixelRatio.get();
  const scrollStyle = useAnimatedStyle(() => {
    const left = cursorX + (startMs - cursorMs.get()) * unitsPerMs;
    // An edge between two pixels would show as a seam.
    return { transform: [{ translateX: Math.round(left * pixelRatio) / pixelRatio }] };
  });
  const size = { width: width + TILE_OVERLAP_WIDTH, height };
  return (
    <>
      <Animated.View style={[styles.layer, size, scrollStyle]}>{picture}</Animated.View>
      <Animated.View style={[styles.layer, styles.overlay, size, scrollStyle]}>
        {overlay}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  overlay: { zIndex: 1 },
});
