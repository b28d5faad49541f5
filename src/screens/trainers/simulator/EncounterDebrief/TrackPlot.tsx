import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Pill } from '../../../../components/common/Pill';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../components/diagrams/VesselPlan';
import { createRange, getItemAt } from '../../../../domain/arrays';
import type { Run } from '../../../../domain/encounters/simulation';
import { STANDARDS, type Standard } from '../../../../domain/encounters/standards';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { formatRangeNm } from '../shared/formatReadings';
import { GradientBand } from '../shared/scene/gradientShapes';
import { WaterwayGroup } from '../shared/scene/WaterwayGroup';
import { findNearestTarget, getTrackPose, projectTracks, type Track } from './projectTracks';

const GRID_SPACINGS_NM = [5, 2, 1, 0.5, 0.2];
const MIN_GRID_SPACING_NM = 0.1;
const MAX_GRID_SPACING = 90;
const SHIP_LENGTH = 24;
const SHIP_LABEL_DISTANCE = 16;
const RANGE_LABEL_SIZE = { width: 110, height: 36 };
const MODEL_DASHES = '5 5';

function getRangeTone(rangeNm: number, { passingNm, minPassingNm }: Standard) {
  if (rangeNm < minPassingNm) return 'danger';
  return rangeNm < passingNm ? 'warning' : 'success';
}

/** Centres the label between two ships or, if they are too close for that, above or below them. */
function getRangeLabelPosition(start: Point, end: Point, plotWidth: number) {
  const { width, height } = RANGE_LABEL_SIZE;
  const left = Math.max(0, Math.min((start.x + end.x - width) / 2, plotWidth - width));
  if (Math.abs(start.x - end.x) > width || Math.abs(start.y - end.y) > height + SHIP_LENGTH)
    return { left, top: (start.y + end.y - height) / 2 };
  const upperTop = Math.min(start.y, end.y) - SHIP_LENGTH / 2 - height;
  return { left, top: upperTop >= 0 ? upperTop : Math.max(start.y, end.y) + SHIP_LENGTH / 2 };
}

function buildGridPath(width: number, height: number, spacing: number): string {
  return createRange(Math.ceil(Math.max(width, height) / spacing))
    .map(
      index =>
        `M${width - SPACING.lg - index * spacing} 0V${height}M0 ${height - index * spacing}H${width}`,
    )
    .join('');
}

interface TrackGroupProps {
  track: Track;
  frameIndex: number;
  color: string;
  hullColor?: string;
}

/** Bright as far as `frameIndex`, and faint after it. */
function TrackGroup({ track, frameIndex, color, hullColor = color }: TrackGroupProps) {
  const start = getTrackPose(track, 0);
  return (
    <>
      <G fill="none" stroke={color} strokeLinecap="round" strokeWidth={2}>
        <Circle cx={start.x} cy={start.y} r={3.5} />
        <Path d={track.path} strokeOpacity={0.3} />
        <Path d={buildLinePath(track.poses.slice(0, frameIndex + 1))} strokeWidth={3} />
      </G>
      <VesselPlan {...getTrackPose(track, frameIndex)} color={hullColor} length={SHIP_LENGTH} />
    </>
  );
}

const LegendItem = memo(function LegendItem({
  label,
  color,
  dashes,
}: {
  label: string;
  color: string;
  dashes?: string;
}) {
  return (
    <View style={layout.tightRow}>
      <Svg width={15} height={4}>
        <Path d="M0 2H15" stroke={color} strokeWidth={2.5} strokeDasharray={dashes} />
      </Svg>
      <AppText variant="micro" isCompact style={{ color }}>
        {label}
      </AppText>
    </View>
  );
});

interface TrackPlotProps {
  width: number;
  height: number;
  run: Run;
  modelRun: Run | undefined;
  frameIndex: number;
}

/** Every ship's true track, north up, with the model answer as a ghost. */
export function TrackPlot({ width, height, run, modelRun, frameIndex }: TrackPlotProps) {
  const { t } = useTranslation('debrief');
  const theme = useTheme();
  const colors = PLAN_VIEW_COLORS[theme.name];
  const { ownTrack, modelTrack, targetTracks, unitsPerNm, getPoint } = useMemo(
    () => projectTracks(run, modelRun, { width, height }),
    [run, modelRun, width, height],
  );
  const { waterway, standard } = run.setup;
  const { rangeNm, targetIndex } = findNearestTarget(getItemAt(run.frames, frameIndex));
  const rangeTone = getRangeTone(rangeNm, STANDARDS[standard]);
  const ownPoint = getTrackPose(ownTrack, frameIndex);
  const targetPoint = getTrackPose(getItemAt(targetTracks, targetIndex), frameIndex);
  const spacingNm =
    GRID_SPACINGS_NM.find(lengthNm => lengthNm * unitsPerNm <= MAX_GRID_SPACING) ??
    MIN_GRID_SPACING_NM;
  const spacing = spacingNm * unitsPerNm;
  const scaleEndX = width - SPACING.lg;
  const targetLabels = targetTracks.map((track, index) => {
    const pose = getTrackPose(track, frameIndex);
    return {
      ...getPolarPoint(pose, SHIP_LABEL_DISTANCE, pose.headingDeg + 90),
      color: colors.danger,
      text: String(index + 1),
    };
  });
  const labels = [
    {
      ...getPolarPoint(
        getTrackPose(ownTrack, 0),
        SHIP_LABEL_DISTANCE,
        run.setup.own.courseDeg + 180,
      ),
      color: colors.ownTrack,
      text: t('you'),
    },
    ...(targetLabels.length > 1 ? targetLabels : []),
    {
      x: scaleEndX - spacing / 2,
      y: height - 24,
      color: colors.scale,
      text: t('distance', { distance: spacingNm }),
    },
    { x: 22, y: 36, color: colors.scale, text: 'N' },
  ];

  return (
    <LeftToRight style={StyleSheet.absoluteFill}>
      <Diagram width={width} height={height} description={t('plotDescription')} labels={labels}>
        <GradientBand
          width={width}
          height={height}
          stops={[0, 0.7, 0.4].map(opacity => ({ color: colors.center, opacity }))}
        />
        <Path d={buildGridPath(width, height, spacing)} stroke={colors.grid} strokeOpacity={0.16} />
        {waterway && <WaterwayGroup waterway={waterway} color={colors.scale} getPoint={getPoint} />}
        <Path
          d={`M${scaleEndX} ${height - 14}v5h${-spacing}v-5`}
          fill="none"
          stroke={colors.scale}
        />
        <Path d="M22 12l5 13l-5 -3l-5 3Z" fill={colors.scale} />
        {modelTrack && (
          <>
            <G fill="none" stroke={colors.scale}>
              <Path
                d={modelTrack.path}
                strokeWidth={9}
                strokeOpacity={0.14}
                strokeLinecap="round"
              />
              <Path d={modelTrack.path} strokeWidth={1.5} strokeDasharray={MODEL_DASHES} />
            </G>
            <VesselPlan
              {...getTrackPose(modelTrack, frameIndex)}
              color={colors.scale}
              opacity={0.6}
              length={SHIP_LENGTH}
            />
          </>
        )}
        <Path
          d={buildLinePath([ownPoint, targetPoint])}
          stroke={theme.colors[rangeTone]}
          strokeWidth={1.5}
        />
        {targetTracks.map((track, index) => (
          <TrackGroup key={index} track={track} frameIndex={frameIndex} color={colors.danger} />
        ))}
        <TrackGroup
          track={ownTrack}
          frameIndex={frameIndex}
          color={colors.ownTrack}
          hullColor={colors.ownShip}
        />
      </Diagram>
      <View
        style={[layout.centered, styles.range, getRangeLabelPosition(ownPoint, targetPoint, width)]}
      >
        <Pill tone={rangeTone} label={t('distance', { distance: formatRangeNm(rangeNm) })} />
      </View>
      <View style={styles.legend}>
        {modelTrack && (
          <LegendItem label={t('run.model')} color={colors.scale} dashes={MODEL_DASHES} />
        )}
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  range: { position: 'absolute', ...RANGE_LABEL_SIZE },
  legend: { ...layout.row, position: 'absolute', left: SPACING.lg, bottom: SPACING.xs },
});
