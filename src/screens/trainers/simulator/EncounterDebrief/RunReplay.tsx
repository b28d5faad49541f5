import { useCallback, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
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
import { Timeline } from './Timeline';
import { TrackPlot } from './TrackPlot';

const REPLAY_DURATION_S = 10;
const REPLAY_INTERVAL_MS = 100;

export interface ReplayController {
  seekTime(timeS: number): void;
}

interface RunReplayProps {
  ref: Ref<ReplayController>;
  area: PictureArea;
  run: Run;
  modelRun: Run | undefined;
  debrief: Debrief;
  header: ReactNode;
}

/** The plot above its timeline. It opens at the closest approach. */
export function RunReplay({
  ref,
  area: { width, insets },
  run,
  modelRun,
  debrief,
  header,
}: RunReplayProps) {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  const backgroundColor = PLAN_VIEW_COLORS[useTheme().name].edge;
  const [plotHeight = 0, measurePlot] = useMeasuredHeight();
  const [closestIndex] = useState(() => findClosestFrameIndex(run));
  const [frameIndex, setFrameIndex] = useState(closestIndex);
  const [isStarted, setIsStarted] = useState(false);
  const lastIndex = run.frames.length - 1;
  const isPlaying = useTicker(isStarted && frameIndex < lastIndex, REPLAY_INTERVAL_MS, durationS =>
    setFrameIndex(index =>
      Math.min(index + Math.ceil((lastIndex * durationS) / REPLAY_DURATION_S), lastIndex),
    ),
  );

  const seekTime = useCallback((timeS: number) => {
    setIsStarted(false);
    setFrameIndex(timeS / STEP_S);
  }, []);
  useImperativeHandle(ref, () => ({ seekTime }), [seekTime]);

  function togglePlayback() {
    if (!isPlaying && (frameIndex === closestIndex || frameIndex === lastIndex)) setFrameIndex(0);
    setIsStarted(!isPlaying);
  }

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
            frameIndex={frameIndex}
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
            onPress={togglePlayback}
          />
          <AppText role="timer" variant="caption" weight="semibold" isCompact>
            {formatRunTime(frameIndex * STEP_S)}
          </AppText>
        </View>
        <Timeline run={run} debrief={debrief} timeS={frameIndex * STEP_S} onSeek={seekTime} />
      </LeftToRight>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingHorizontal: SPACING.lg },
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    backgroundColor: colors.slate,
  },
}));
