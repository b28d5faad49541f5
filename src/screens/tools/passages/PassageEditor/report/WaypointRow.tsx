import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Card } from '../../../../../components/common/Card';
import { IconButton } from '../../../../../components/common/IconButton';
import { Touchable } from '../../../../../components/common/Touchable';
import { getItemAt } from '../../../../../domain/arrays';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import { insertWaypoint, removeWaypoint } from '../../../../../domain/passages/editWaypoints';
import { findLandfall } from '../../../../../domain/passages/landCrossing';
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
import type { DraftProps } from '../usePassageEditor';
import type { PassageReport } from '../usePassageReport';

interface WaypointRowProps {
  report: PassageReport;
  index: number;
  nowMs: number;
  onEdit(index: number): void;
  onChange: DraftProps['onChange'];
}

/** A waypoint, with the leg that ends at it. */
export const WaypointRow = memo(function WaypointRow({
  report,
  index,
  nowMs,
  onEdit,
  onChange,
}: WaypointRowProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatWaypointName, formatDayTime } = usePassageFormats();
  const speedUnits = useUnits('speed');
  const { plan, waypoints } = report;
  const waypoint = getItemAt(waypoints, index);
  const name = formatWaypointName(waypoint, index);
  const leg = report.legs[index - 1];
  const assessment = report.assessments[index - 1];
  const landIntervals = report.landIntervals[index - 1];
  const landfall = findLandfall(leg, landIntervals);
  const etaMs = computeEtaMs(plan?.departAtMs ?? nowMs, report.scheduledLegs[index - 1]);
  const isLast = index === waypoints.length - 1;
  const stayMs = plan && leg && !isLast ? waypoint.stayMs : undefined;

  function moveToIndex(newIndex: number) {
    onChange({ waypoints: insertWaypoint(removeWaypoint(waypoints, index), newIndex, waypoint) });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onEdit(index)} style={styles.summary}>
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
              landIntervals={landIntervals}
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
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown', { name })}
          isDisabled={isLast}
          onPress={() => moveToIndex(index + 1)}
        />
        <IconButton
          icon="pencil-outline"
          label={t('editWaypoint', { name })}
          onPress={() => onEdit(index)}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('deleteWaypoint', { name })}
          onPress={() => onChange({ waypoints: removeWaypoint(waypoints, index) })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
