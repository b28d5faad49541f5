import { useMemo } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import { Badge } from '../../../components/common/Badge';
import { getItemAt } from '../../../domain/arrays';
import { projectPolyline } from '../../../domain/map/mercator';
import { fitViewport, toScreenPoint } from '../../../domain/map/viewport';
import type { Waypoint } from '../../../domain/passages/passage';
import { MAP_PALETTES } from '../../../styles/mapColors';
import { useTheme } from '../../../styles/theme';
import { ChartThumbnail } from './ChartThumbnail';

const SIZE = 64;
const ROUTE_PADDING = 10;
const END_RADIUS = 3;
const MAX_POINT_COUNT = 40;

/** Returns null if `waypoints` is empty. */
function fitRoute(waypoints: readonly Waypoint[], size: number) {
  if (waypoints.length === 0) return null;
  const stride = Math.ceil(waypoints.length / MAX_POINT_COUNT);
  const positions = waypoints.filter(
    (_, index) => index % stride === 0 || index === waypoints.length - 1,
  );
  const viewport = fitViewport(positions, { width: size, height: size }, 0, ROUTE_PADDING);
  return {
    viewport,
    points: projectPolyline(positions).map(point => toScreenPoint(viewport, point)),
  };
}

interface RouteThumbnailProps {
  waypoints: readonly Waypoint[];
  size?: number;
}

/** The route on its chart, north up, from a ring to a dot. */
export function RouteThumbnail({ waypoints, size = SIZE }: RouteThumbnailProps) {
  const { name: themeName, colors } = useTheme();
  const { coastTint, water } = MAP_PALETTES[themeName];
  const route = useMemo(() => fitRoute(waypoints, size), [waypoints, size]);
  if (!route) return <Badge icon="map-marker-path" size={size} />;
  const { viewport, points } = route;
  const start = getItemAt(points, 0);
  const end = getItemAt(points, points.length - 1);
  return (
    <ChartThumbnail viewport={viewport} seaColor={coastTint ?? water}>
      <G stroke={colors.primary} strokeWidth={2} strokeLinejoin="round">
        <Polyline
          points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
        />
        <Circle cx={start.x} cy={start.y} r={END_RADIUS} fill={colors.page} />
        <Circle cx={end.x} cy={end.y} r={END_RADIUS} fill={colors.primary} />
      </G>
    </ChartThumbnail>
  );
}
