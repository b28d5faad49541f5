import { Skia } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTextScale } from '../../../../components/common/useTextScale';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { buildCirclePath } from '../../../../components/diagrams/polarGeometry';
import { drawGroupShape } from '../../../../components/diagrams/recordShapes';
import { recordPicture } from '../../../../components/diagrams/skia';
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
import { drawTrack } from './drawTrack';
import { findAgeMark } from './findAgeMark';
import { findRingInterval, type Projection } from './plotGeometry';
import { getTrackSamples } from './trackSamples';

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
  const points =
    track &&
    getTrackSamples(track, lat, lon).map(({ eastM, northM, timeMs }) => ({
      x: center.x + eastM * pointsPerM,
      y: center.y - northM * pointsPerM,
      timeMs,
    }));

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

  const rings = {
    d: ringRadiiM.map(ringRadiusM => buildCirclePath(center, ringRadiusM * pointsPerM)).join(''),
    stroke: colors.muted,
    strokeOpacity: 0.3,
  };
  const ageDots = ageMark
    ? [{ d: buildCirclePath(ageMark.point, 2), fill: colors.headerHighlight }]
    : [];
  const overlay = recordPicture(Skia, canvas => {
    drawGroupShape(Skia, canvas, { shapes: [rings, ...ageDots] });
    if (points) drawTrack(Skia, canvas, points, colors.headerHighlight);
  });

  return (
    <Diagram
      width={size}
      height={size}
      displayWidth={size}
      labels={labels}
      renderCanvas={() => (
        <AlarmCircle
          size={size}
          pointsPerM={pointsPerM}
          radiusM={radiusM}
          tone={tone}
          overlay={overlay}
        />
      )}
    />
  );
});
