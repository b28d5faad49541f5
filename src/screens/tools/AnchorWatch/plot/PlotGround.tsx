import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useTextScale } from '../../../../components/common/useTextScale';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import type { AnchorCircle } from '../../../../domain/anchor/anchorWatch';
import type { TrackPoint } from '../../../../domain/anchor/swingTrack';
import { UNIT_FACTORS } from '../../../../domain/units/convertUnits';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../styles/colors';
import { useTheme } from '../../../../styles/theme';
import { AlarmCircle } from './AlarmCircle';
import { findAgeMark } from './findAgeMark';
import { findRingInterval, type Projection } from './plotGeometry';
import { TrackPaths } from './TrackPaths';
import { getTrackProjector } from './trackSamples';

/** A range ring any closer to the anchor or the alarm circle has no room for its label. */
const MIN_RING_CLEARANCE = 30;
const RING_LABEL_OFFSET = 10;
const AGE_FORMAT = { maxUnitCount: 1, grammaticalCase: 'genitive' } as const;

interface PlotGroundProps extends Projection, AnchorCircle {
  tone: Tone;
  track: TrackPoint[] | undefined;
  /** With it, the track is labelled with its age. */
  nowMs: number | undefined;
}

/** The part of the plot that most fixes leave unchanged: the circle, the rings and the track. */
export const PlotGround = memo(function PlotGround(props: PlotGroundProps) {
  const { size, pointsPerM, lat, lon, radiusM, tone, track, nowMs } = props;
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const { unit, formatLength } = useLengthUnit();
  const textScale = useTextScale();
  const center = { x: size / 2, y: size / 2 };
  const points = track?.map(getTrackProjector(lat, lon, size, pointsPerM));

  const unitLengthM = UNIT_FACTORS.depth[unit];
  const intervalM = findRingInterval(radiusM / unitLengthM) * unitLengthM;
  const ringRadiiM = [intervalM, 2 * intervalM].filter(
    ringRadiusM =>
      Math.min(ringRadiusM, radiusM - ringRadiusM) * pointsPerM >= MIN_RING_CLEARANCE * textScale,
  );
  const labels = ringRadiiM.map((ringRadiusM): DiagramLabel => ({
    x: center.x,
    y: center.y - ringRadiusM * pointsPerM - RING_LABEL_OFFSET * textScale,
    text: formatLength(ringRadiusM),
    color: colors.muted,
    isOptional: true,
  }));

  const radius = radiusM * pointsPerM;
  const badgeCenter = { x: center.x, y: center.y - radius };
  const handleCenter = { x: center.x + radius, y: center.y };
  const vesselPoint = points?.[points.length - 1] ?? center;
  const obstacles = [center, vesselPoint, badgeCenter, handleCenter, ...labels];
  const ageMark =
    points && nowMs ? findAgeMark(points, nowMs, { obstacles, center, radius, textScale }) : null;
  if (ageMark) {
    const text = t('plot.age', { age: formatTimeSpan(ageMark.ageMs, language, AGE_FORMAT) });
    labels.push({ ...ageMark.labelCenter, text, color: colors.headerHighlight, isOptional: true });
  }

  return (
    <Diagram width={size} height={size} displayWidth={size} labels={labels}>
      <AlarmCircle size={size} pointsPerM={pointsPerM} radiusM={radiusM} tone={tone} />
      {ringRadiiM.map(ringRadiusM => (
        <Circle
          key={ringRadiusM}
          cx={center.x}
          cy={center.y}
          r={ringRadiusM * pointsPerM}
          fill="none"
          stroke={colors.muted}
          strokeOpacity={0.3}
        />
      ))}
      {points && <TrackPaths points={points} />}
      {ageMark && (
        <Circle cx={ageMark.point.x} cy={ageMark.point.y} r={2} fill={colors.headerHighlight} />
      )}
    </Diagram>
  );
});
