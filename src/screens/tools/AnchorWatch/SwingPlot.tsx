import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import { BearingScale } from '../../../components/diagrams/BearingScale';
import { Diagram } from '../../../components/diagrams/Diagram';
import { isOutsideCircle, type AnchorCircle } from '../../../domain/anchor/anchorWatch';
import { computeAnchorOffset, type AnchorOffset } from '../../../domain/anchor/swingTrack';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import type { Fix } from '../../../domain/location/fix';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { TONE_COLORS } from '../../../styles/colors';
import { useTheme } from '../../../styles/theme';

const SIZE = 340;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const SCALE_RADIUS = 139;
/** The alarm circle or the vessel, whichever is further out, is drawn at this radius. */
const PLOT_RADIUS = 126;
const ANCHOR_PATH = `M${CENTER.x} ${CENTER.y - 6}a2.5 2.5 0 1 1 .01 0v16m-4.5-12h9m-13.5 5a9.3 9.3 0 0 0 18 0`;

interface SwingPlotProps {
  circle: AnchorCircle;
  fix: Fix | null;
  track?: AnchorOffset[];
  /** Draws the vessel hollow, as a last known position. */
  isStale?: boolean;
  formatLength(lengthM: number, maxLengthM?: number): string;
}

/** The alarm circle around the anchor, north up, with the vessel, its accuracy and its track. */
export function SwingPlot({ circle, fix, track, isStale, formatLength }: SwingPlotProps) {
  const { t } = useTranslation('anchor');
  const { colors } = useTheme();
  const distanceM = fix ? computeDistanceM(circle, fix) : 0;
  const scale = PLOT_RADIUS / Math.max(circle.radiusM, distanceM);
  const projectOffset = ({ eastM, northM }: AnchorOffset) => ({
    x: CENTER.x + eastM * scale,
    y: CENTER.y - northM * scale,
  });
  const vessel = fix && projectOffset(computeAnchorOffset(circle, fix));
  const trackPoints = track
    ?.map(projectOffset)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  const tone = TONE_COLORS[fix && isOutsideCircle(circle, fix) ? 'danger' : 'primary'];
  const ringProps = { cx: CENTER.x, cy: CENTER.y, stroke: colors[tone.foreground] };
  const radius = circle.radiusM * scale;

  const sentences: string[] = [t('plot', { radius: formatLength(circle.radiusM) })];
  if (fix) {
    const bearing = formatBearing(computeBearingDeg(fix, circle));
    sentences.push(
      t('plot.vessel', { distance: formatLength(distanceM, circle.radiusM), bearing }),
    );
  }

  return (
    <Diagram width={SIZE} height={SIZE} description={sentences.join(' ')}>
      <BearingScale center={CENTER} radius={SCALE_RADIUS} color={colors.muted} />
      <Circle
        {...ringProps}
        r={radius}
        fill={colors[tone.background]}
        fillOpacity={0.6}
        strokeWidth={2}
        strokeDasharray="7 5"
      />
      <Circle {...ringProps} r={radius / 2} fill="none" strokeOpacity={0.18} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {trackPoints && trackPoints.length > 1 && (
          <Polyline
            points={trackPoints.join(' ')}
            stroke={colors.primary}
            strokeOpacity={0.55}
            strokeWidth={1.5}
          />
        )}
        {fix && vessel && (
          <>
            <Line x1={CENTER.x} y1={CENTER.y} x2={vessel.x} y2={vessel.y} stroke={colors.muted} />
            <Circle
              cx={vessel.x}
              cy={vessel.y}
              r={Math.min(fix.accuracyM * scale, PLOT_RADIUS)}
              fill={colors.accent}
              fillOpacity={0.18}
            />
            <Circle
              cx={vessel.x}
              cy={vessel.y}
              r={7}
              fill={isStale ? colors.page : colors.accent}
              stroke={isStale ? colors.muted : colors.page}
              strokeWidth={2}
            />
          </>
        )}
        <Path d={ANCHOR_PATH} stroke={colors.text} strokeWidth={2.2} />
      </G>
    </Diagram>
  );
}
