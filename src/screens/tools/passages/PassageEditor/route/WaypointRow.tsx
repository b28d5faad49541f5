import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Card } from '../../../../../components/common/Card';
import { IconButton } from '../../../../../components/common/IconButton';
import { Touchable } from '../../../../../components/common/Touchable';
import { useIsTextLarge } from '../../../../../components/common/useTextScale';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import type { Leg } from '../../../../../domain/passages/legs';
import type { Waypoint } from '../../../../../domain/passages/passage';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { NumberBadge } from '../NumberBadge';

interface WaypointRowProps {
  waypoint: Waypoint;
  index: number;
  /** Undefined for the last waypoint. */
  nextLeg: Leg | undefined;
  onEdit(index: number): void;
  onMove(index: number, newIndex: number, waypoint: Waypoint): void;
  onDelete(index: number): void;
}

export const WaypointRow = memo(function WaypointRow({
  waypoint,
  index,
  nextLeg,
  onEdit,
  onMove,
  onDelete,
}: WaypointRowProps) {
  const { t } = useTranslation('passages');
  const { formatWaypointName, formatRhumbLine } = usePassageFormats();
  const isTextLarge = useIsTextLarge();
  const name = formatWaypointName(waypoint, index);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onEdit(index)}
        style={[layout.tightRow, styles.summary, isTextLarge && styles.fullWidth]}
      >
        <NumberBadge index={index} />
        <View style={layout.fill}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="muted">
            {formatPosition(waypoint)}
          </AppText>
          {nextLeg && (
            <AppText variant="caption" color="primary">
              {t('nextLeg', { leg: formatRhumbLine(nextLeg) })}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t('moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1, waypoint)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown', { name })}
          isDisabled={!nextLeg}
          onPress={() => onMove(index, index + 1, waypoint)}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('deleteWaypoint', { name })}
          onPress={() => onDelete(index)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
  },
  // On a narrow screen, the actions wrap below this width.
  summary: { flexGrow: 1, flexBasis: 180, paddingVertical: SPACING.md, paddingStart: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  actions: { flexDirection: 'row' },
});
