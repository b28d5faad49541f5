import { lruMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { basemap } from '../../../catalog/basemap';
import { computeLandRings } from '../../../domain/map/landOutline';
import type { Viewport } from '../../../domain/map/viewport';
import { MAP_PALETTES } from '../../../styles/mapColors';
import { useTheme } from '../../../styles/theme';

const MAX_CACHED_PATH_COUNT = 32;

function buildLandPath(viewport: Viewport): string {
  return computeLandRings(basemap, viewport)
    .map(ring => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
    .join('');
}

/** A row is mounted again whenever its list is opened or scrolled back. */
const getLandPath = lruMemoize(buildLandPath, {
  maxSize: MAX_CACHED_PATH_COUNT,
  equalityCheck: shallowEqual,
});

interface ChartThumbnailProps {
  /** Its size is the thumbnail's. */
  viewport: Viewport;
  seaColor: string;
  /** Defaults to the chart's. */
  landColor?: string;
  /** SVG elements between the sea and the land. */
  underlay?: ReactNode;
  /** SVG elements, in the screen coordinates of `viewport`. */
  children: ReactNode;
}

/** A small, static chart. It decorates a row or a tile that has the facts. */
export function ChartThumbnail({
  viewport,
  seaColor,
  landColor,
  underlay,
  children,
}: ChartThumbnailProps) {
  const palette = MAP_PALETTES[useTheme().name];
  return (
    <Svg width={viewport.width} height={viewport.height} style={{ backgroundColor: seaColor }}>
      {underlay}
      <Path d={getLandPath(viewport)} fill={landColor ?? palette.land} fillRule="evenodd" />
      {children}
    </Svg>
  );
}
