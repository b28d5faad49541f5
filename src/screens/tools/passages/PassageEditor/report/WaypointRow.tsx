import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Card } from '../../../../../components/common/Card';
import { IconButton } from '../../../../../components/common/IconButton';
import { Touchable } from '../../../../../components/common/Touchable';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import { findLandfall } from '../../../../../domain/passages/landCrossing';
import type { Waypoint } from '../../../../../domain/passages/passage';
import { computeEtaMs } from '../../../../../domain/passages/schedule';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { SPACING } from '../../../../../styles/metrics';
import { EtaColumn } from '../../shared/EtaColumn';
import { LegConditions } from '../../shared/LegConditions';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { WaypointSummary } from '../../shared/WaypointSummary';
import type { PassageReport } from '../usePassageReport';

interface WaypointRowProps {
  report: PassageReport;
  waypoint: Waypoint;
  index: number;
  nowMs: number;
  onEdit(): void;
  onReorder(newIndex: number): void;
  onDelete(): void;
}

/** A waypoint, with the leg that ends at it. */
export function WaypointRow({
  report,
  waypoint,
  index,
  nowMs,
  onEdit,
  onReorder,
  onDelete,
}: WaypointRowProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatWaypointName, formatDayTime } = usePassageFormats();
  const speedUnits = useUnits('speed');
  const { plan } = report;
  const name = formatWaypointName(waypoint, index);
  const leg = report.legs[index - 1];
  const assessment = report.assessments[index - 1];
  const landfall = findLandfall(leg, report.landIntervals[index - 1]);
  const etaMs = computeEtaMs(plan?.departAtMs ?? nowMs, report.scheduledLegs[index - 1]);
  const isLast = index === report.waypoints.length - 1;
  const stayMs = plan && leg && !isLast ? waypoint.stayMs : undefined;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onEdit()} style={styles.summary}>
        <WaypointSummary
          waypoint={waypoint}
          index={index}
          leg={leg}
          time={
            plan && (
              <EtaColumn kind={leg ? 'eta' : 'etd'} timeMs={etaMs} referenceMs={plan.departAtMs} />
            )
          }
        >
          {leg && waypoint.speedKn !== undefined && (
            <AppText variant="caption" color="primary">
              {t('atSpeed', { speed: speedUnits.formatLimitText(waypoint.speedKn) })}
            </AppText>
          )}
          {stayMs !== undefined && (
            <AppText variant="caption" color="primary">
              {t('stay', {
                duration: formatTimeSpan(stayMs, language),
                time: formatDayTime(etaMs + stayMs),
              })}
            </AppText>
          )}
          {landfall && (
            <AppText variant="caption" color="danger">
              {t('land.position', { position: formatPosition(landfall.position) })}
            </AppText>
          )}
          {assessment && (
            <LegConditions
              formats={report.formats}
              assessment={assessment}
              crossesLand={landfall !== null}
              isPast={etaMs < nowMs}
            />
          )}
        </WaypointSummary>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t('moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onReorder(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown', { name })}
          isDisabled={isLast}
          onPress={() => onReorder(index + 1)}
        />
        <IconButton icon="pencil-outline" label={t('editWaypoint', { name })} onPress={onEdit} />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('deleteWaypoint', { name })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
