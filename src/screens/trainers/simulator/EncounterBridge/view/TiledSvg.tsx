import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface TiledSvgProps {
  tileWidth: number;
  height: number;
  /** The part of the drawing that is stretched over one tile. The default is the tile's own size. */
  viewBox?: string;
  children: ReactNode;
}

/**
 * Two copies of a pattern, which cover the view when moved left by up to `tileWidth`. Each has its
 * own canvas, because Android draws a canvas into one texture of limited width.
 */
export function TiledSvg({ tileWidth, height, viewBox, children }: TiledSvgProps) {
  const tile = (
    <Svg width={tileWidth} height={height} viewBox={viewBox} preserveAspectRatio="none">
      {children}
    </Svg>
  );
  return (
    <View style={{ flexDirection: 'row', width: 2 * tileWidth }}>
      {tile}
      {tile}
    </View>
  );
}
