import { useMemo } from 'react';
import type { Position } from '../../domain/geodesy/position';
import { useTheme } from '../../styles/theme';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import { createRouteScene, drawRouteScene, MARKER_FONT_SIZE, type LegStyle } from './routeScene';

interface RouteLayerProps {
  waypoints: readonly Position[];
  /** One for each leg. Memoize both arrays. */
  legStyles: readonly LegStyle[];
}

/** Rhumb-line legs between numbered waypoints. */
export function RouteLayer({ waypoints, legStyles }: RouteLayerProps) {
  const { useFont } = loadSkia();
  const { skia } = useMapContext();
  const { colors } = useTheme();
  const font = useFont(
    require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf'),
    MARKER_FONT_SIZE,
  );
  const scene = useMemo(
    () => createRouteScene(skia, { waypoints, legStyles, colors, font }),
    [colors, font, legStyles, skia, waypoints],
  );
  return <MapLayer scene={scene} drawScene={drawRouteScene} />;
}
