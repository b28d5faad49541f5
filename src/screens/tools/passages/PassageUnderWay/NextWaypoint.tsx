import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import { Icon } from '../../../../components/common/Icon';
import { usePane } from '../../../../components/frame/pane';
import { getItemAt } from '../../../../domain/arrays';
import { computeSailing, getTotalDistanceNm, type Leg } from '../../../../domain/passages/legs';
import { computeEtaMs } from '../../../../domain/passages/schedule';
import { computeTrackOffset } from '../../../../domain/passages/trackOffset';
import { formatBearing, UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { getLocalDate } from '../../../../domain/time';
import { useOwnPositionSelector } from '../../../../hooks/usePosition';
import { useUnits } from '../../../../hooks/useUnits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { NumberBadge } from '../shared/NumberBadge';
import { usePassageFormats } from '../shared/usePassageFormats';
import { CrossTrackGauge } from './CrossTrackGauge';
import type { PassageProgress } from './ProgressProvider';

/** In a narrower sheet, or on a longer leg, the largest figures would wrap. */
const MIN_LARGE_FIGURE_WIDTH = 375;
const MAX_LARGE_FIGURE_NM = 500;

interface NextWaypointProps {
  progress: PassageProgress;
  leg: Leg;
}

export function NextWaypoint({ progress, leg }: NextWaypointProps) {
  const styles = useStyles();
  const { t } = useTranslation(['following', 'passages']);
  const {
    formatWaypointName,
    formatDistance,
    formatShortDistanceParts,
    formatShortDay,
    formatTime,
    formatDayTime,
  } = usePassageFormats();
  const speedUnits = useUnits('speed');
  const fitsLargeFigure =
    usePane().width >= MIN_LARGE_FIGURE_WIDTH && leg.distanceNm < MAX_LARGE_FIGURE_NM;
  const { legs, legIndex, scheduledLegs, departAtMs, presentSpeedKn } = progress;
  const fix = useOwnPositionSelector(own => own.fix);
  const sailing = fix && computeSailing(fix, leg.end);
  const nextLeg = legs[legIndex + 1];
  const etaMs = computeEtaMs(departAtMs, scheduledLegs[legIndex]);
  const finalEtaMs = computeEtaMs(departAtMs, scheduledLegs.at(-1));
  const distance = formatDistance(
    (sailing?.distanceNm ?? 0) + getTotalDistanceNm(legs) - leg.endNm,
  );
  const isToday = (timeMs: number) => getLocalDate(timeMs) === getLocalDate(progress.nowMs);

  return (
    <>
      <View style={[layout.wrappedRow, styles.spread]}>
        <View style={[layout.tightRow, layout.shrink]}>
          <NumberBadge index={legIndex + 1} legStyle="active" />
          <AppText role="heading" aria-live="polite" variant="heading" style={layout.shrink}>
            {formatWaypointName(leg.end, legIndex + 1)}
          </AppText>
        </View>
        {nextLeg && (
          <AppText variant="caption" color="muted">
            {t('then', {
              course: formatBearing(nextLeg.courseDeg),
              distance: formatDistance(nextLeg.distanceNm),
            })}
          </AppText>
        )}
      </View>
      <FigureRow
        surface="none"
        size={fitsLargeFigure ? 'large' : 'medium'}
        figures={[
          { label: t('bearing'), value: formatBearing(sailing?.courseDeg ?? null) },
          {
            label: t('passages:distance'),
            ...(sailing ? formatShortDistanceParts(sailing.distanceNm) : { value: UNKNOWN_VALUE }),
          },
          {
            label: isToday(etaMs)
              ? t('passages:eta')
              : t('passages:etaOn', { day: formatShortDay(etaMs) }),
            value: sailing ? formatTime(etaMs) : UNKNOWN_VALUE,
          },
        ]}
      />
      {fix && (
        <CrossTrackGauge
          crossTrackNm={computeTrackOffset(leg, fix).crossTrackNm}
          isEstimated={fix.source === 'deadReckoning'}
        />
      )}
      {sailing && (
        <View style={[layout.wrappedRow, styles.spread, styles.destination]}>
          <View style={[layout.tightRow, layout.shrink]}>
            <Icon name="flag-checkered" size={18} color="muted" />
            <AppText variant="label" style={layout.shrink}>
              {t('finalEta', {
                name: formatWaypointName(getItemAt(legs, legs.length - 1).end, legs.length),
                time: isToday(finalEtaMs) ? formatTime(finalEtaMs) : formatDayTime(finalEtaMs),
              })}
            </AppText>
          </View>
          <AppText variant="caption" color="muted">
            {presentSpeedKn
              ? t('toGo', { distance, speed: speedUnits.formatText(presentSpeedKn, 1) })
              : t('toGoAsPlanned', { distance })}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  spread: { justifyContent: 'space-between', rowGap: 0 },
  destination: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));
