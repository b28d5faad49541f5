import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { basemap } from '../../../catalog/basemap';
import { computeLandRings } from '../../../domain/map/landOutline';
import type { Viewport } from '../../../domain/map/viewport';
import { MAP_PALETTES } from '../../../styles/mapColors';
import { RADIUS } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';

interface ChartThumbnailProps {
  /** Memoize it. Its size is the thumbnail's. */
  viewport: Viewport;
  seaColor: string;
  /** SVG elements, in the screen coordinates of `viewport`. */
  children: ReactNode;
}

/** A small, static chart. It decorates a row or a tile that has the facts. */
export function ChartThumbnail({ viewport, seaColor, children }: ChartThumbnailProps) {
  const palette = MAP_PALETTES[useTheme().name];
  const landPath = useMemo(
    () =>
      computeLandRings(basemap, viewport)
        .map(ring => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
        .join(''),
    [viewport],
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: seaColor }]}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={landPath} fill={palette.land} fillRule="evenodd" />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.md },
});
