import { useMemo } from 'react';
import { ROUTE_PALETTES } from '../../styles/routeColors';
import { useTheme } from '../../styles/theme';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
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
  const { skia, fonts } = useMapContext();
  const palette = ROUTE_PALETTES[useTheme().name];
  const font = useMemo(() => fonts && skia.Font(fonts.semibold, MARKER_FONT_SIZE), [fonts, skia]);
  const scene = useMemo(
    () => createRouteScene(skia, layout, { legStyles, selectedIndex, isUnderWay, palette, font }),
    [font, isUnderWay, layout, legStyles, palette, selectedIndex, skia],
  );
  useMapLayer('route', scene, drawRouteScene);
  return null;
}
