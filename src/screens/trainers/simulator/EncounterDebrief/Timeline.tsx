import { Fragment, use } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { getItemAt } from '../../../../domain/arrays';
import type { Debrief, TargetReport } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S } from '../../../../domain/encounters/order';
import { NO_RISK_RULING } from '../../../../domain/encounters/rules/ruling';
import type { Run } from '../../../../domain/encounters/simulation';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../../styles/colors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { DragTrack, TRACK_INSET, type TrackScale } from '../shared/DragTrack';
import { formatRunTime } from '../shared/formatReadings';
import { getOrderColor, MARKER_SIZE, OrderMarker } from './OrderMarker';
import { ReplayFrameContext } from './replayFrame';

const AXIS_Y = 32;
const THUMB_SIZE = 16;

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
  targetNumber,
  getX,
}: {
  report: TargetReport;
  /** Undefined for the only target. */
  targetNumber: number | undefined;
  getX(timeS: number): number;
}) {
  const { t } = useTranslation('debrief');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const styles = useStyles();
  const { duty, citation } = target.engagement?.ruling ?? NO_RISK_RULING;
  const tone = findings.some(finding => finding.verdict === 'fail') ? 'danger' : 'success';
  const startX = getX(target.engagement?.startTimeS ?? 0);
  const title = `${t(`shortDuty.${duty}`)} · ${localizeCitation(citation, language)}`;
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
        {targetNumber ? t('targetFinding', { number: targetNumber, title }) : title}
      </AppText>
    </View>
  );
}

function TimeCursor({ getX }: { getX(timeS: number): number }) {
  const styles = useStyles();
  const x = getX(use(ReplayFrameContext) * STEP_S);
  return (
    <>
      <View style={[styles.axis, styles.elapsedAxis, { width: x - TRACK_INSET }]} />
      <View style={[styles.thumb, { left: x - THUMB_SIZE / 2 }]} />
    </>
  );
}

interface TimeScaleProps extends TrackScale {
  run: Run;
  debrief: Debrief;
}

function TimeScale({ run: { orders }, debrief, width, getX }: TimeScaleProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { targetReports } = debrief;
  const engagedReports = targetReports.filter(report => report.target.engagement);
  const shownReports = engagedReports.length > 0 ? engagedReports : targetReports.slice(0, 1);
  const markerPositions = spreadMarkers(
    orders.map(order => getX(order.timeS)),
    width - TRACK_INSET,
  );
  return (
    <View style={styles.scale}>
      <View style={[styles.axis, styles.wholeAxis]} />
      {orders.map((order, index) => {
        const backgroundColor = colors[getOrderColor(order, debrief)];
        const center = { x: getItemAt(markerPositions, index), y: MARKER_SIZE / 2 };
        return (
          <Fragment key={index}>
            <View style={[styles.orderTick, { left: getX(order.timeS) - 1, backgroundColor }]} />
            <OrderMarker order={order} debrief={debrief} center={center} />
          </Fragment>
        );
      })}
      {shownReports.map((report, index) => (
        <DutyBar
          key={index}
          report={report}
          targetNumber={targetReports.length > 1 ? targetReports.indexOf(report) + 1 : undefined}
          getX={getX}
        />
      ))}
      <TimeCursor getX={getX} />
    </View>
  );
}

interface TimelineProps {
  run: Run;
  debrief: Debrief;
  onSeek(timeS: number): void;
}

/** Each order above the time axis, and each duty below it. Dragging it moves the replay. */
export function Timeline({ run, debrief, onSeek }: TimelineProps) {
  const { t } = useTranslation('simulator');
  const timeS = use(ReplayFrameContext) * STEP_S;
  const renderScale = (scale: TrackScale) => <TimeScale run={run} debrief={debrief} {...scale} />;
  return (
    <DragTrack
      label={t('time')}
      value={timeS}
      valueText={formatRunTime(timeS)}
      min={0}
      max={(run.frames.length - 1) * STEP_S}
      step={STEP_S}
      onValueChange={onSeek}
      renderScale={renderScale}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  scale: { gap: 3, paddingTop: AXIS_Y + SPACING.md },
  axis: { position: 'absolute', left: TRACK_INSET, top: AXIS_Y - 2, height: 4, borderRadius: 2 },
  wholeAxis: { right: TRACK_INSET, backgroundColor: colors.track },
  elapsedAxis: { backgroundColor: colors.primary },
  orderTick: { position: 'absolute', top: MARKER_SIZE, width: 2, height: 16 },
  duty: {
    alignItems: 'flex-start',
    marginHorizontal: TRACK_INSET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: colors.card,
  },
  dutySpan: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 2, borderRadius: 4 },
  thumb: {
    position: 'absolute',
    top: AXIS_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
