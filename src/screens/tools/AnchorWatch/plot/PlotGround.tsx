import { Skia } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { useTextScale } from '../../../../components/common/useTextScale';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { buildCirclePath } from '../../../../components/diagrams/polarGeometry';
import { drawGroupShape, recordShapes } from '../../../../components/diagrams/recordShapes';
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

function useRangeRings(size: number, pointsPerM: number, radiusM: number) {
  const { muted: color } = useTheme().colors;
  const { unit, formatLength } = useLengthUnit();
  const textScale = useTextScale();
  return useMemo(() => {
    const center = { x: size / 2, y: size / 2 };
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
      color,
      isOptional: true,
    }));
    const d = ringRadiiM
      .map(ringRadiusM => buildCirclePath(center, ringRadiusM * pointsPerM))
      .join('');
    return { labels, picture: recordShapes(Skia, [{ d, stroke: color, strokeOpacity: 0.3 }]) };
  }, [color, formatLength, pointsPerM, radiusM, size, textScale, unit]);
}

/** The part of the plot that most fixes leave unchanged: the circle, the rings and the track. */
export const PlotGround = memo(function PlotGround(props: PlotGroundProps) {
  const { size, pointsPerM, lat, lon, radiusM, tone, track, nowMs } = props;
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const rings = useRangeRings(size, pointsPerM, radiusM);
  const textScale = useTextScale();
  const center = { x: size / 2, y: size / 2 };
  const points =
    track &&
    getTrackSamples(track, lat, lon).map(({ eastM, northM, timeMs }) => ({
      x: center.x + eastM * pointsPerM,
      y: center.y - northM * pointsPerM,
      timeMs,
    }));

  const radius = radiusM * pointsPerM;
  const badgeCenter = { x: center.x, y: center.y - radius };
  const handleCenter = { x: center.x + radius, y: center.y };
  const vesselPoint = points?.[points.length - 1] ?? center;
  const obstacles = [center, vesselPoint, badgeCenter, handleCenter, ...rings.labels];
  const ageMark =
    points && nowMs ? findAgeMark(points, nowMs, { obstacles, center, radius, textScale }) : null;
  const ageText =
    ageMark && t('plot.age', { age: formatTimeSpan(ageMark.ageMs, language, AGE_FORMAT) });
  const { x: ageX = 0, y: ageY = 0 } = ageMark?.labelCenter ?? {};
  // Most track points change no label.
  const labels = useMemo(() => {
    if (!ageText) return rings.labels;
    const color = colors.headerHighlight;
    return [...rings.labels, { x: ageX, y: ageY, text: ageText, color, isOptional: true }];
  }, [ageText, ageX, ageY, colors, rings]);

  const ageDots = ageMark
    ? [{ d: buildCirclePath(ageMark.point, 2), fill: colors.headerHighlight }]
    : [];
  const overlay = recordPicture(Skia, canvas => {
    canvas.drawPicture(rings.picture);
    drawGroupShape(Skia, canvas, { shapes: ageDots });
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
