import { use, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { getSidePadding } from '../../../../components/frame/pane';
import { useMeasuredHeight } from '../../../../components/frame/useMeasuredHeight';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S } from '../../../../domain/encounters/order';
import type { Run } from '../../../../domain/encounters/simulation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { formatRunTime } from '../shared/formatReadings';
import { useTicker } from '../shared/useTicker';
import { findClosestFrameIndex } from './projectTracks';
import { ReplayFrameContext } from './replayFrame';
import { Timeline } from './Timeline';
import { TrackPlot } from './TrackPlot';

const REPLAY_DURATION_S = 10;
export const REPLAY_INTERVAL_MS = 100;

export interface ReplayController {
  seekTime(timeS: number): void;
}

interface ReplayProps {
  area: PictureArea;
  run: Run;
  modelRun: Run | undefined;
  debrief: Debrief;
  header: ReactNode;
}

interface ReplayLayoutProps extends ReplayProps {
  isPlaying: boolean;
  onToggle(): void;
  onSeek(timeS: number): void;
}

function ReplayTime() {
  return (
    <AppText role="timer" variant="caption" weight="semibold" isCompact>
      {formatRunTime(use(ReplayFrameContext) * STEP_S)}
    </AppText>
  );
}

function ReplayLayout({
  area: { width, insets },
  run,
  modelRun,
  debrief,
  header,
  isPlaying,
  onToggle,
  onSeek,
}: ReplayLayoutProps) {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  const backgroundColor = PLAN_VIEW_COLORS[useTheme().name].edge;
  const [plotHeight = 0, measurePlot] = useMeasuredHeight();
  return (
    <View
      style={[layout.fill, getSidePadding(insets), { paddingTop: insets.top, backgroundColor }]}
    >
      <View style={styles.header}>{header}</View>
      <View onLayout={measurePlot} style={layout.fill}>
        {plotHeight > 0 && (
          <TrackPlot
            width={width - insets.left - insets.right}
            height={plotHeight}
            run={run}
            modelRun={modelRun}
            debrief={debrief}
          />
        )}
      </View>
      <LeftToRight style={[styles.timeline, { paddingBottom: insets.bottom + SPACING.sm }]}>
        <View style={layout.centered}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'replay')}
            color="onPrimary"
            background="primary"
            onPress={onToggle}
          />
          <ReplayTime />
        </View>
        <Timeline run={run} debrief={debrief} onSeek={onSeek} />
      </LeftToRight>
    </View>
  );
}

/** The plot above its timeline. It opens at the closest approach. */
export function RunReplay({ ref, ...props }: ReplayProps & { ref: Ref<ReplayController> }) {
  const [closestIndex] = useState(() => findClosestFrameIndex(props.run, props.debrief));
  const [frameIndex, setFrameIndex] = useState(closestIndex);
  const [isStarted, setIsStarted] = useState(false);
  const lastIndex = props.run.frames.length - 1;
  const isPlaying = useTicker(isStarted && frameIndex < lastIndex, REPLAY_INTERVAL_MS, durationS =>
    setFrameIndex(index =>
      Math.min(index + Math.ceil((lastIndex * durationS) / REPLAY_DURATION_S), lastIndex),
    ),
  );

  function seekTime(timeS: number) {
    setIsStarted(false);
    setFrameIndex(timeS / STEP_S);
  }
  useImperativeHandle(ref, () => ({ seekTime }));

  function togglePlayback() {
    if (!isPlaying)
      setFrameIndex(index => (index === closestIndex || index === lastIndex ? 0 : index));
    setIsStarted(!isPlaying);
  }

  return (
    <ReplayFrameContext value={frameIndex}>
      <ReplayLayout {...props} isPlaying={isPlaying} onToggle={togglePlayback} onSeek={seekTime} />
    </ReplayFrameContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingHorizontal: SPACING.lg },
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    backgroundColor: colors.slate,
  },
}));
