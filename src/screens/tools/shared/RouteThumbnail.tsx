import { useMemo } from 'react';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { Badge } from '../../../components/common/Badge';
import { computeBounds, projectPolyline, type Point } from '../../../domain/map/mercator';
import type { Waypoint } from '../../../domain/passages/passage';
import { RADIUS } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';

const SIZE = 64;
const ROUTE_SIZE = 42;
const END_RADIUS = 3.5;
const MAX_POINT_COUNT = 40;

function fitPoints(waypoints: readonly Waypoint[]): Point[] {
  const stride = Math.ceil(waypoints.length / MAX_POINT_COUNT);
  const points = projectPolyline(
    waypoints.filter((_, index) => index % stride === 0 || index === waypoints.length - 1),
  );
  const { left, top, right, bottom } = computeBounds(points);
  const scale = ROUTE_SIZE / (Math.max(right - left, bottom - top) || 1);
  return points.map(({ x, y }) => ({
    x: SIZE / 2 + (x - (left + right) / 2) * scale,
    y: SIZE / 2 + (y - (top + bottom) / 2) * scale,
  }));
}

interface RouteThumbnailProps {
  waypoints: readonly Waypoint[];
  size?: number;
}

/** The route's outline, north up, from a ring to a dot. It decorates a row that has the facts. */
export function RouteThumbnail({ waypoints, size = SIZE }: RouteThumbnailProps) {
  const { colors } = useTheme();
  const points = useMemo(() => fitPoints(waypoints), [waypoints]);
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return <Badge icon="map-marker-path" size={size} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect width={SIZE} height={SIZE} rx={RADIUS.md} fill={colors.tint} />
      <G stroke={colors.primary} strokeWidth={2} strokeLinejoin="round">
        <Polyline
          points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
        />
        <Circle cx={start.x} cy={start.y} r={END_RADIUS} fill={colors.page} />
        <Circle cx={end.x} cy={end.y} r={END_RADIUS} fill={colors.primary} />
      </G>
    </Svg>
  );
}
