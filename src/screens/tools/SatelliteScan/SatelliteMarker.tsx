import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import type { Point } from '../../../components/diagrams/polarGeometry';
import type { Constellation, Satellite } from '../../../domain/satellites/satellite';
import { getConstellationColor } from '../../../styles/constellationColors';
import { RADIUS } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';

const ICON_CANVAS_SIZE = 24;
const ICON_CENTER = { x: ICON_CANVAS_SIZE / 2, y: ICON_CANVAS_SIZE / 2 };
const HEXAGON_PATH = 'm-6 0l3-5.2h6l3 5.2l-3 5.2h-6z';

/** Relative to the marker's centre. The regional systems share the hexagon. */
const SHAPE_PATHS: Partial<Record<Constellation, string>> = {
  gps: 'm-5.5 0a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0',
  glonass: 'm-5-5h10v10h-10z',
  galileo: 'm0-6.5l6.2 11h-12.4z',
  beidou: 'm0-6.5l6.5 6.5l-6.5 6.5l-6.5-6.5z',
};

type MarkerKind = Pick<Satellite, 'constellation' | 'status'>;

/** One SVG path, whose shapes give the constellation, and whose fill and outline give the status. */
export function SatelliteMarkers({
  constellation,
  status,
  points,
}: MarkerKind & { points: Point[] }) {
  const shapePath = SHAPE_PATHS[constellation] ?? HEXAGON_PATH;
  const color = getConstellationColor(constellation, useTheme().name);
  return (
    <Path
      d={points.map(({ x, y }) => `M${x} ${y}${shapePath}`).join('')}
      fill={status === 'used' ? color : 'none'}
      stroke={color}
      strokeWidth={1.5}
      strokeLinejoin="round"
      strokeDasharray={status === 'silent' ? '1.5 2.5' : undefined}
    />
  );
}

export const SatelliteIcon = memo(function SatelliteIcon({
  size,
  ...kind
}: MarkerKind & { size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.icon, { width: size, backgroundColor: colors.slate }]}>
      <Diagram width={ICON_CANVAS_SIZE} height={ICON_CANVAS_SIZE}>
        <SatelliteMarkers {...kind} points={[ICON_CENTER]} />
      </Diagram>
    </View>
  );
});

const styles = StyleSheet.create({
  icon: { borderRadius: RADIUS.sm },
});
