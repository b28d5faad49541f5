import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import type { AnchorCircle } from '../../../../domain/anchor/anchorWatch';
import type { TrackPoint } from '../../../../domain/anchor/swingTrack';
import { computeBearingDeg, computeDistanceM } from '../../../../domain/geodesy/greatCircle';
import type { Position } from '../../../../domain/geodesy/position';
import type { Fix } from '../../../../domain/location/fix';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { UNIT_FACTORS } from '../../../../domain/units/convertUnits';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { TONE_COLORS, type Tone } from '../../../../styles/colors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { findAgeMark } from './findAgeMark';
import { buildTickPath, createProjection, findRingInterval, projectPosition } from './plotGeometry';
import { TrackPaths } from './TrackPaths';
import { VesselMark } from './VesselMark';

const ANCHOR_PATH = 'M0 -4a2.2 2.2 0 1 1 .01 0v12.5m-3.5-9.5h7m-10.5 4a7.2 7.2 0 0 0 14 0';
const ANCHOR_DISC_RADIUS = 15;
const BADGE_HEIGHT = 24;
/** A range ring any closer to the anchor or the alarm circle has no room for its label. */
const MIN_RING_CLEARANCE = 26;
const AGE_FORMAT = { maxUnitCount: 1, grammaticalCase: 'genitive' } as const;

interface SwingPlotProps {
  /** The side of the square plot. */
  size: number;
  circle: AnchorCircle;
  /** A radius that is being chosen. It is drawn at the scale of `circle`. */
  draftRadiusM?: number | null;
  fix: Fix | null;
  track?: TrackPoint[];
  /** With it, the track is labelled with its age. */
  nowMs?: number;
  tone: Tone;
  isStale?: boolean;
}

/** The alarm circle around the anchor, north up, with range rings, the vessel and its track. */
export function SwingPlot({
  size,
  circle,
  draftRadiusM,
  fix,
  track,
  nowMs,
  tone,
  isStale,
}: SwingPlotProps) {
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const { unit, formatLength } = useLengthUnit();
  const glowId = useSvgId();
  const distanceM = fix ? computeDistanceM(circle, fix) : 0;
  const projection = createProjection(size, circle.radiusM, distanceM);
  const { center, pointsPerM } = projection;
  const centerProps = { cx: center.x, cy: center.y };
  const shownRadiusM = draftRadiusM ?? circle.radiusM;
  const radius = Math.min(shownRadiusM * pointsPerM, center.x - 2);
  const { foreground, background } = TONE_COLORS[tone];
  const ringColor = colors[foreground];

  const unitLengthM = UNIT_FACTORS.depth[unit];
  const intervalM = findRingInterval(circle.radiusM / unitLengthM) * unitLengthM;
  const ringRadiiM = [intervalM, 2 * intervalM].filter(
    ringRadiusM =>
      Math.min(ringRadiusM, circle.radiusM - ringRadiusM) * pointsPerM >= MIN_RING_CLEARANCE,
  );
  const labels = ringRadiiM.map((ringRadiusM): DiagramLabel => ({
    x: center.x,
    y: center.y - ringRadiusM * pointsPerM - 8,
    text: formatLength(ringRadiusM),
    color: colors.muted,
    isOptional: true,
  }));

  const projectPoint = (position: Position) => projectPosition(projection, circle, position);
  const badgeCenter = { x: center.x, y: center.y - radius };
  const handleCenter = { x: center.x + radius, y: center.y };
  const obstacles = [center, badgeCenter, handleCenter, projectPoint(fix ?? circle), ...labels];
  const ageMark = track && nowMs ? findAgeMark(track, nowMs, projectPoint, obstacles) : null;
  if (ageMark) {
    const text = t('plot.age', { age: formatTimeSpan(ageMark.ageMs, language, AGE_FORMAT) });
    labels.push({ ...ageMark.labelCenter, text, color: colors.headerHighlight, isOptional: true });
  }

  const sentences: string[] = [t('plot', { radius: formatLength(circle.radiusM) })];
  if (fix) {
    const bearing = formatBearing(computeBearingDeg(fix, circle));
    sentences.push(
      t('plot.vessel', { distance: formatLength(distanceM, circle.radiusM), bearing }),
    );
  }

  return (
    <View style={[styles.plot, { width: size }]}>
      <Diagram width={size} height={size} description={sentences.join(' ')} labels={labels}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.6} stopColor={ringColor} stopOpacity={0} />
            <Stop offset={1} stopColor={ringColor} stopOpacity={0.16} />
          </RadialGradient>
        </Defs>
        <Circle
          {...centerProps}
          r={radius}
          fill={`url(#${glowId})`}
          stroke={ringColor}
          strokeWidth={2}
        />
        <Path d={buildTickPath(center, radius)} stroke={ringColor} strokeOpacity={0.6} />
        {ringRadiiM.map(ringRadiusM => (
          <Circle
            key={ringRadiusM}
            {...centerProps}
            r={ringRadiusM * pointsPerM}
            fill="none"
            stroke={colors.muted}
            strokeOpacity={0.3}
          />
        ))}
        {track && (
          <TrackPaths
            track={track}
            lat={circle.lat}
            lon={circle.lon}
            size={size}
            pointsPerM={pointsPerM}
          />
        )}
        {ageMark && (
          <Circle cx={ageMark.point.x} cy={ageMark.point.y} r={2} fill={colors.headerHighlight} />
        )}
        {fix && <VesselMark projection={projection} anchor={circle} fix={fix} isStale={isStale} />}
        <Circle {...centerProps} r={ANCHOR_DISC_RADIUS} fill={colors.card} stroke={colors.track} />
        <Path
          d={ANCHOR_PATH}
          transform={`translate(${center.x} ${center.y})`}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Diagram>
      <View
        aria-hidden
        style={[
          styles.badge,
          {
            top: Math.max(
              0,
              center.y - Math.max(radius, 2 * ANCHOR_DISC_RADIUS) - BADGE_HEIGHT / 2,
            ),
            borderColor: ringColor,
            backgroundColor: colors[background],
          },
        ]}
      >
        <AppText variant="caption" weight="semibold" color={foreground} isCompact>
          {t('plot.radius', { radius: formatLength(shownRadiusM) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', alignItems: 'center' },
  badge: {
    position: 'absolute',
    justifyContent: 'center',
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
