import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

interface TiledSvgProps {
  tileWidth: number;
  height: number;
  children: ReactNode;
}

/** Two copies of a pattern, which cover the view when moved left by up to `tileWidth`. */
export function TiledSvg({ tileWidth, height, children }: TiledSvgProps) {
  return (
    <Svg width={2 * tileWidth} height={height}>
      {children}
      <G transform={`translate(${tileWidth} 0)`}>{children}</G>
    </Svg>
  );
}
