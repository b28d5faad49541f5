import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import { Icon } from '../../../../components/common/Icon';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { getItemAt } from '../../../../domain/arrays';
import type { OwnFix } from '../../../../domain/location/ownFix';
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

/** Truncates each figure one digit beyond those shown, so that a fix that changes none renders nothing. */
function computeReadings(fix: OwnFix, leg: Leg) {
  const { courseDeg, distanceNm } = computeSailing(fix, leg.end);
  return {
    courseDeg: courseDeg && Math.trunc(courseDeg * 10) / 10,
    distanceNm: Math.trunc(distanceNm * 100) / 100,
    crossTrackNm: Math.trunc(computeTrackOffset(leg, fix).crossTrackNm * 1000) / 1000,
    isEstimated: fix.source === 'deadReckoning',
  };
}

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
  const isTextLarge = useIsTextLarge();
  const fitsLargeFigure =
    usePane().width >= MIN_LARGE_FIGURE_WIDTH &&
    !isTextLarge &&
    leg.distanceNm < MAX_LARGE_FIGURE_NM;
  const { legs, legIndex, scheduledLegs, departAtMs, presentSpeedKn } = progress;
  const sailing = useOwnPositionSelector(({ fix }) => fix && computeReadings(fix, leg));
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
      {sailing && (
        <CrossTrackGauge crossTrackNm={sailing.crossTrackNm} isEstimated={sailing.isEstimated} />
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
