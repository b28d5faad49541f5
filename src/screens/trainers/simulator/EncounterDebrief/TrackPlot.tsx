import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S } from '../../../../domain/encounters/order';
import type { Run } from '../../../../domain/encounters/simulation';
import { toRadians } from '../../../../domain/geodesy/angles';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { LEGEND_LINE, listPlotShapes } from './listPlotShapes';
import { OrderMarker } from './OrderMarker';
import { projectTracks, type Track } from './projectTracks';
import { RangeLabel, ReplayCanvas } from './ReplayShips';

const GRID_SPACINGS_NM = [5, 2, 1, 0.5, 0.2];
const MIN_GRID_SPACING_NM = 0.1;
const MAX_GRID_SPACING = 90;
const SHIP_LABEL_OFFSET = { x: 12, y: 19 };
/** The tracks and their labels stay above the legend and the scale. */
const LEGEND_HEIGHT = 16;
const LABEL_SIZE = { width: 120, height: 22 };

/** Labels a track astern of its start. */
function createTrackLabel(track: Track, text: string, color: string) {
  const { x, y, headingDeg } = track.getPose(0);
  const headingRad = toRadians(headingDeg);
  return {
    x: x - SHIP_LABEL_OFFSET.x * Math.sin(headingRad),
    y: y + (Math.cos(headingRad) > 0 ? SHIP_LABEL_OFFSET.y : -SHIP_LABEL_OFFSET.y),
    text,
    color,
  };
}

/** Centred on (`x`, `y`). */
function PlotLabel({ x, y, text, color }: ReturnType<typeof createTrackLabel>) {
  const style = { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height / 2, color };
  return (
    <AppText variant="micro" weight="semibold" isCentered isCompact style={[styles.label, style]}>
      {text}
    </AppText>
  );
}

interface TrackPlotProps {
  width: number;
  height: number;
  run: Run;
  modelRun: Run | undefined;
  debrief: Debrief;
}

/** Every ship's true track, north up, with own ship's manoeuvres and the model answer as a ghost. */
export function TrackPlot({ width, height, run, modelRun, debrief }: TrackPlotProps) {
  const { t } = useTranslation('debrief');
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const tracks = projectTracks(run, modelRun, { width, height: height - LEGEND_HEIGHT });
  const { ownTrack, modelTrack, targetTracks, unitsPerNm } = tracks;
  const { waterway } = run.setup;
  const spacingNm =
    GRID_SPACINGS_NM.find(lengthNm => lengthNm * unitsPerNm <= MAX_GRID_SPACING) ??
    MIN_GRID_SPACING_NM;
  const spacing = spacingNm * unitsPerNm;
  const scaleEndX = width - SPACING.lg;
  const labels = [
    createTrackLabel(ownTrack, t('you'), colors.ownTrack),
    ...targetTracks.map((track, index) =>
      createTrackLabel(
        track,
        targetTracks.length > 1 ? String(index + 1) : t('target'),
        colors.danger,
      ),
    ),
    {
      x: scaleEndX - spacing / 2,
      y: height - 22,
      color: colors.scale,
      text: t('distance', { distance: spacingNm }),
    },
    { x: 22, y: 36, color: colors.scale, text: 'N' },
  ];

  return (
    <LeftToRight style={StyleSheet.absoluteFill}>
      <View accessible role="img" aria-label={t('plotDescription')} style={StyleSheet.absoluteFill}>
        <ReplayCanvas
          run={run}
          tracks={tracks}
          backdropShapes={listPlotShapes({
            width,
            height,
            gridSpacing: spacing,
            tracks,
            waterway,
            colors,
          })}
        />
        {labels.map((label, index) => (
          <PlotLabel key={index} {...label} />
        ))}
      </View>
      <RangeLabel run={run} tracks={tracks} plotSize={{ width, height }} />
      {run.orders
        .filter(order => !('signalId' in order))
        .map((order, index) => (
          <OrderMarker
            key={index}
            order={order}
            debrief={debrief}
            center={ownTrack.getPose(order.timeS / STEP_S)}
          />
        ))}
      {modelTrack && (
        <AppText variant="micro" isCompact style={[styles.legend, { color: colors.scale }]}>
          {t('run.model')}
        </AppText>
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_SIZE.width, lineHeight: LABEL_SIZE.height },
  legend: {
    position: 'absolute',
    left: LEGEND_LINE.left + LEGEND_LINE.width + SPACING.sm,
    bottom: SPACING.xs,
  },
});
