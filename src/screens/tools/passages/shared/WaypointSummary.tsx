import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import type { Leg } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { LegStyle } from '../../../../styles/routeColors';
import { NumberBadge } from './NumberBadge';
import { usePassageFormats } from './usePassageFormats';

interface WaypointSummaryProps {
  waypoint: Waypoint;
  index: number;
  /** The leg that ends at the waypoint. */
  leg: Leg | undefined;
  legStyle?: LegStyle;
  /** An `EtaColumn`. */
  time: ReactNode;
  /** Further lines. */
  children: ReactNode;
}

export function WaypointSummary({
  waypoint,
  index,
  leg,
  legStyle,
  time,
  children,
}: WaypointSummaryProps) {
  const { formatWaypointName, formatLeg } = usePassageFormats();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <NumberBadge index={index} legStyle={legStyle} />
      <View style={layout.fill}>
        <View style={!isTextLarge && styles.row}>
          <View style={!isTextLarge && layout.fill}>
            <AppText variant="subheading">{formatWaypointName(waypoint, index)}</AppText>
            <AppText variant="caption" color="muted">
              {formatPosition(waypoint)}
            </AppText>
            {leg && <AppText variant="label">{formatLeg(leg)}</AppText>}
          </View>
          {time}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
});
