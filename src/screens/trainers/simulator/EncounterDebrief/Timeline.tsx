import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../components/common/Icon';
import type { Debrief, TargetReport } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S, type Order } from '../../../../domain/encounters/order';
import { NO_RISK_RULING } from '../../../../domain/encounters/rules/ruling';
import type { Run } from '../../../../domain/encounters/simulation';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS, type ColorName } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { DragTrack, TRACK_INSET } from '../shared/DragTrack';
import { formatRunTime } from '../shared/formatReadings';
import { sortBySeverity, VERDICT_STYLES } from './verdictStyles';

const MARKER_SIZE = 20;
const AXIS_Y = 32;
const THUMB_SIZE = 16;

function getOrderIcon(order: Order): IconName {
  if ('turnDeg' in order) return 'ship-wheel';
  return 'speed' in order ? 'speedometer' : 'bullhorn';
}

/** An order takes the colour of a fault or a remark of its own kind and time. */
function getOrderColor(order: Order, { findings }: Debrief): ColorName {
  const isSignal = 'signalId' in order;
  const finding = sortBySeverity(findings).find(
    ({ timeS, criterion, verdict }) =>
      verdict !== 'pass' && timeS === order.timeS && isSignal === (criterion === 'signals'),
  );
  return finding ? VERDICT_STYLES[finding.verdict].tone : 'primary';
}

/** Moves ascending `positions` apart until their markers do not overlap, within `maxX`. */
function spreadMarkers(positions: readonly number[], maxX: number): number[] {
  const spacing = Math.min(MARKER_SIZE + 1, (maxX - TRACK_INSET) / positions.length);
  let previousX = -Infinity;
  return positions.map((x, index) => {
    previousX = Math.min(
      Math.max(x, previousX + spacing),
      maxX - (positions.length - 1 - index) * spacing,
    );
    return previousX;
  });
}

function DutyBar({
  report: { target, findings, closestTimeS },
  getX,
}: {
  report: TargetReport;
  getX(timeS: number): number;
}) {
  const { t } = useTranslation('debrief');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const styles = useStyles();
  const { duty, citation } = target.engagement?.ruling ?? NO_RISK_RULING;
  const tone = findings.some(finding => finding.verdict === 'fail') ? 'danger' : 'success';
  const startX = getX(target.engagement?.startTimeS ?? 0);
  const span = { left: startX - TRACK_INSET, width: getX(closestTimeS) - startX };
  return (
    <View style={styles.duty}>
      <View
        style={[
          styles.dutySpan,
          span,
          { borderColor: colors[tone], backgroundColor: colors[TONE_COLORS[tone].background] },
        ]}
      />
      <AppText variant="micro" weight="semibold" color={tone} isCompact numberOfLines={1}>
        {`${t(`shortDuty.${duty}`)} · ${localizeCitation(citation, language)}`}
      </AppText>
    </View>
  );
}

interface TimelineProps {
  run: Run;
  debrief: Debrief;
  timeS: number;
  onSeek(timeS: number): void;
}

/** Each order above the time axis, and each duty below it. Dragging it moves the replay. */
export function Timeline({ run: { frames, orders }, debrief, timeS, onSeek }: TimelineProps) {
  const { t } = useTranslation('simulator');
  const { colors } = useTheme();
  const styles = useStyles();
  const endTimeS = (frames.length - 1) * STEP_S;
  const engagedReports = debrief.targetReports.filter(report => report.target.engagement);
  const shownReports =
    engagedReports.length > 0 ? engagedReports : debrief.targetReports.slice(0, 1);

  function renderScale(getX: (atTimeS: number) => number) {
    const markerPositions = spreadMarkers(
      orders.map(order => getX(order.timeS)),
      getX(endTimeS),
    );
    return (
      <View style={styles.scale}>
        <View style={[styles.axis, { right: TRACK_INSET, backgroundColor: colors.track }]} />
        <View
          style={[
            styles.axis,
            { width: getX(timeS) - TRACK_INSET, backgroundColor: colors.primary },
          ]}
        />
        {orders.map((order, index) => {
          const backgroundColor = colors[getOrderColor(order, debrief)];
          return (
            <View key={index} style={styles.order}>
              <View style={[styles.orderTick, { left: getX(order.timeS) - 1, backgroundColor }]} />
              <View
                style={[
                  layout.centered,
                  styles.marker,
                  { left: markerPositions[index], backgroundColor },
                ]}
              >
                <Icon name={getOrderIcon(order)} size={14} color="slate" />
              </View>
            </View>
          );
        })}
        {shownReports.map((report, index) => (
          <DutyBar key={index} report={report} getX={getX} />
        ))}
        <View style={[styles.cursor, { left: getX(timeS) }]} />
        <View style={[styles.thumb, { left: getX(timeS) - THUMB_SIZE / 2 }]} />
      </View>
    );
  }

  return (
    <DragTrack
      label={t('time')}
      value={timeS}
      valueText={formatRunTime(timeS)}
      min={0}
      max={endTimeS}
      step={STEP_S}
      onValueChange={onSeek}
      renderScale={renderScale}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  scale: { gap: 3, paddingTop: AXIS_Y + SPACING.md },
  axis: { position: 'absolute', left: TRACK_INSET, top: AXIS_Y - 2, height: 4, borderRadius: 2 },
  order: { position: 'absolute', left: 0, top: 0 },
  orderTick: { position: 'absolute', top: MARKER_SIZE, width: 2, height: 16 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.round,
  },
  duty: {
    alignItems: 'flex-start',
    marginHorizontal: TRACK_INSET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: colors.card,
  },
  dutySpan: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 2, borderRadius: 4 },
  cursor: {
    position: 'absolute',
    top: AXIS_Y,
    bottom: 0,
    width: 1,
    opacity: 0.5,
    backgroundColor: colors.text,
  },
  thumb: {
    position: 'absolute',
    top: AXIS_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
