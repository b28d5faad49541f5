import { useMemo } from 'react';
import { ROUTE_PALETTES } from '../../styles/routeColors';
import { useTheme } from '../../styles/theme';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import type { RouteLayout } from './routeLayout';
import {
  createRouteScene,
  drawRouteScene,
  MARKER_FONT_SIZE,
  type RouteAppearance,
} from './routeScene';

/** Legs between numbered waypoints, with their parts on land. Memoize `layout` and `legStyles`. */
export function RouteLayer({
  layout,
  legStyles,
  selectedIndex,
  isUnderWay,
}: RouteAppearance & { layout: RouteLayout }) {
  const { useFont } = loadSkia();
  const { skia } = useMapContext();
  const palette = ROUTE_PALETTES[useTheme().name];
  const font = useFont(
    require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf'),
    MARKER_FONT_SIZE,
  );
  const scene = useMemo(
    () => createRouteScene(skia, layout, { legStyles, selectedIndex, isUnderWay, palette, font }),
    [font, isUnderWay, layout, legStyles, palette, selectedIndex, skia],
  );
  return <MapLayer scene={scene} drawScene={drawRouteScene} />;
}
