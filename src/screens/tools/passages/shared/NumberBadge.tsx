import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { ROUTE_PALETTES, type LegStyle } from '../../../../styles/routeColors';
import { useTheme } from '../../../../styles/theme';

/** A waypoint's number, in the colour of its marker on the chart. It widens to four digits. */
export function NumberBadge({ index, legStyle }: { index: number; legStyle?: LegStyle }) {
  const palette = ROUTE_PALETTES[useTheme().name];
  const backgroundColor = legStyle ? palette.legs[legStyle] : palette.marker;
  return (
    <View style={[layout.centered, styles.badge, { backgroundColor }]}>
      <AppText variant="label" isCompact style={{ color: palette.onMarker }}>
        {String(index + 1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 28, minHeight: 28, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.round },
});
