import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { buildGradientBand } from '../../../../components/diagrams/vectorShape';
import { VectorShapes } from '../../../../components/diagrams/VectorShapes';
import { createRange } from '../../../../domain/arrays';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S } from '../../../../domain/encounters/order';
import type { Run } from '../../../../domain/encounters/simulation';
import { toRadians } from '../../../../domain/geodesy/angles';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../../../styles/typography';
import { listWaterwayShapes } from '../shared/scene/listWaterwayShapes';
import { OrderMarker } from './OrderMarker';
import { projectTracks, type Track } from './projectTracks';
import { ReplayShips } from './ReplayShips';

const GRID_SPACINGS_NM = [5, 2, 1, 0.5, 0.2];
const MIN_GRID_SPACING_NM = 0.1;
const MAX_GRID_SPACING = 90;
const SHIP_LABEL_OFFSET = { x: 12, y: 19 };
/** The tracks and their labels stay above the legend and the scale. */
const LEGEND_HEIGHT = 16;
const MODEL_DASHES = '5 5';

function buildGridPath(width: number, height: number, spacing: number): string {
  return createRange(Math.ceil(Math.max(width, height) / spacing))
    .map(
      index =>
        `M${width - SPACING.lg - index * spacing} 0V${height}M0 ${height - index * spacing}H${width}`,
    )
    .join('');
}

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

function FaintTrack({ track, color }: { track: Track; color: string }) {
  const { x, y } = track.getPose(0);
  return (
    <>
      <Circle cx={x} cy={y} r={4} fill={color} />
      <Path d={track.path} fill="none" stroke={color} strokeWidth={2} strokeOpacity={0.3} />
    </>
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
  const fontSize = TEXT_VARIANTS.micro.fontSize * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const tracks = projectTracks(run, modelRun, { width, height: height - LEGEND_HEIGHT });
  const { ownTrack, modelTrack, targetTracks, unitsPerNm, getPoint } = tracks;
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
      <Diagram
        width={width}
        height={height}
        description={t('plotDescription')}
        labels={labels.map(label => ({ ...label, fontSize }))}
        isTextSizeFixed
      >
        <VectorShapes
          shapes={[
            buildGradientBand(
              'sea',
              { y: 0, width, height },
              [0, 0.7, 0.4].map(opacity => ({ color: colors.center, opacity })),
            ),
          ]}
        />
        <Path d={buildGridPath(width, height, spacing)} stroke={colors.grid} strokeOpacity={0.16} />
        {waterway && <VectorShapes shapes={listWaterwayShapes(waterway, colors.scale, getPoint)} />}
        <Path
          d={`M${scaleEndX} ${height - 14}v5h${-spacing}v-5`}
          fill="none"
          stroke={colors.scale}
        />
        <Path d="M22 12l5 13l-5 -3l-5 3Z" fill={colors.scale} />
        {modelTrack && (
          <>
            <Path
              d={modelTrack.path}
              fill="none"
              stroke={colors.scale}
              strokeWidth={9}
              strokeOpacity={0.14}
              strokeLinecap="round"
            />
            <Path
              d={modelTrack.path}
              fill="none"
              stroke={colors.scale}
              strokeWidth={1.5}
              strokeDasharray={MODEL_DASHES}
            />
          </>
        )}
        {targetTracks.map((track, index) => (
          <FaintTrack key={index} track={track} color={colors.danger} />
        ))}
        <FaintTrack track={ownTrack} color={colors.ownTrack} />
      </Diagram>
      <ReplayShips width={width} height={height} run={run} tracks={tracks} />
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
        <View style={[layout.tightRow, styles.legend]}>
          <Svg width={15} height={4}>
            <Path
              d="M0 2H15"
              stroke={colors.scale}
              strokeWidth={2.5}
              strokeDasharray={MODEL_DASHES}
            />
          </Svg>
          <AppText variant="micro" isCompact style={{ color: colors.scale }}>
            {t('run.model')}
          </AppText>
        </View>
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: SPACING.lg, bottom: SPACING.xs },
});
