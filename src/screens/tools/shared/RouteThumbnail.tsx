import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Badge } from '../../../components/common/Badge';
import { buildLinePath } from '../../../components/diagrams/buildLinePath';
import { buildCirclePath } from '../../../components/diagrams/polarGeometry';
import { getItemAt } from '../../../domain/arrays';
import type { Position } from '../../../domain/geodesy/position';
import { computeBounds, projectPolyline } from '../../../domain/map/mercator';
import { fitBounds, toScreenPoint, type Size } from '../../../domain/map/viewport';
import { computeLegs } from '../../../domain/passages/legs';
import type { Waypoint } from '../../../domain/passages/passage';
import { listTrackPositions } from '../../../map/route/routeLayout';
import { MAP_PALETTES } from '../../../styles/mapColors';
import { RADIUS } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { ChartThumbnail } from './ChartThumbnail';

const SIZE = 64;
const ROUTE_MARGINS = { left: 10, top: 10, right: 10, bottom: 10 };
const END_RADIUS = 3;
/** The stroke of a circle this small fills the ring around it, so that one path draws both ends. */
const DOT_CORE_RADIUS = 1;
const MAX_POINT_COUNT = 40;
const CHORD_COUNT = 12;

function fitRoute(waypoints: readonly Position[], size: Size) {
  const stride = Math.ceil(waypoints.length / MAX_POINT_COUNT);
  const positions = waypoints.filter(
    (_, index) => index % stride === 0 || index === waypoints.length - 1,
  );
  const points = projectPolyline(positions);
  const viewport = fitBounds(computeBounds(points), size, ROUTE_MARGINS);
  return { viewport, points: points.map(point => toScreenPoint(viewport, point)) };
}

interface RouteChartProps extends Size {
  /** At least one. */
  positions: readonly Position[];
  isDashed?: boolean;
}

/** The route on its chart, north up, from a ring to a dot. */
export function RouteChart({ positions, isDashed, width, height }: RouteChartProps) {
  const { name: themeName, colors } = useTheme();
  const { coastTint, water } = MAP_PALETTES[themeName];
  const { viewport, points } = useMemo(
    () => fitRoute(positions, { width, height }),
    [positions, width, height],
  );
  // Without a coastline, the night chart's land is too dark to tell from its sea.
  const landColor = themeName === 'night' ? colors.track : undefined;
  const strokeProps = { stroke: colors.primary, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  const start = getItemAt(points, 0);
  const end = getItemAt(points, points.length - 1);
  const endsPath =
    buildCirclePath(start, END_RADIUS) +
    buildCirclePath(end, END_RADIUS) +
    buildCirclePath(end, DOT_CORE_RADIUS);
  return (
    <ChartThumbnail viewport={viewport} seaColor={coastTint ?? water} landColor={landColor}>
      <Path
        d={buildLinePath(points)}
        {...strokeProps}
        fill="none"
        strokeDasharray={isDashed ? '3 3' : undefined}
      />
      <Path d={endsPath} {...strokeProps} fill={colors.page} />
    </ChartThumbnail>
  );
}

interface RouteThumbnailProps {
  waypoints: readonly Waypoint[];
  size?: number;
}

export function RouteThumbnail({ waypoints, size = SIZE }: RouteThumbnailProps) {
  const positions = useMemo(
    () =>
      waypoints.slice(1).some(({ isGreatCircle }) => isGreatCircle)
        ? listTrackPositions(computeLegs(waypoints), CHORD_COUNT)
        : waypoints,
    [waypoints],
  );
  if (waypoints.length === 0) return <Badge icon="map-marker-path" size={size} />;
  return (
    <View aria-hidden style={styles.frame}>
      <RouteChart positions={positions} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.md },
});
