import { StyleSheet } from 'react-native';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { BearingScale } from '../../../../../components/diagrams/BearingScale';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint, type Point } from '../../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../../components/diagrams/ShapeCanvas';
import type { CelestialBody } from '../../../../../domain/celestial/body';
import type { SightPlan } from '../../../../../domain/celestial/planning/planSights';
import { isPolaris } from '../../../../../domain/celestial/polarisLatitude';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useTheme } from '../../../../../styles/theme';
import { useBodyName } from '../../shared/useBodyName';
import { useBodyColor } from '../useBodyColor';
import { BEST_STAR_RADIUS, buildDomeShapes, RING_ALTITUDES_DEG } from './domeShapes';
import { layOutDomeLabels, type NamedMarker } from './layOutDomeLabels';

const SCALE_MARGIN = 30;
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const CARDINAL_LABEL_OFFSET = 19;
const RING_LABEL_AZIMUTHS_DEG = [180, 200, 160, 220, 140, 240, 120, 300, 330, 0];
/** Beyond this, the longest names do not fit beside their stars. */
const MAX_LABEL_SCALE = 1.4;
/** The dome names one body, brightest first, for each such length of its diameter. */
const DIAMETER_PER_NAME = 22;

/** The Moon and planets are drawn and ranked like the brightest stars. */
function getMagnitude(body: CelestialBody): number {
  return typeof body === 'string' ? -1 : body.magnitude;
}

/** Polaris is faint, but is always worth naming. */
function getNamingRank(body: CelestialBody): number {
  return isPolaris(body) ? 0 : getMagnitude(body);
}

function sampleSpoke(center: Point, end: Point): Point[] {
  return [0.1, 0.25, 0.4, 0.55, 0.7].map(fraction => ({
    x: center.x + fraction * (end.x - center.x),
    y: center.y + fraction * (end.y - center.y),
  }));
}

interface SkyDomeProps {
  plan: SightPlan;
  size: number;
  zone: ClockZone;
  coloredBodyIds: readonly string[];
}

/** The sky as on a star finder: north up, east to the right, and the zenith at the centre. */
export function SkyDome({ plan, size, zone, coloredBodyIds }: SkyDomeProps) {
  const { t } = useTranslation('starFix');
  const { name, colors } = useTheme();
  const getBodyName = useBodyName();
  const getBodyColor = useBodyColor(coloredBodyIds);
  const textScale = Math.min(useTextScale(), MAX_LABEL_SCALE);
  const center = { x: size / 2, y: size / 2 };
  const radius = size / 2 - SCALE_MARGIN;
  const projectBody = ({ altitudeDeg, azimuthDeg }: { altitudeDeg: number; azimuthDeg: number }) =>
    getPolarPoint(center, radius * (1 - altitudeDeg / 90), azimuthDeg);
  const bestStars = plan.bestStars.map(star => ({
    body: star.body,
    color: getBodyColor(star.body),
    ...projectBody(star),
  }));
  const otherBodies = plan.bodies
    .filter(({ body }) => bestStars.every(star => star.body !== body))
    .sort((left, right) => getNamingRank(left.body) - getNamingRank(right.body))
    .map(skyBody => ({
      body: skyBody.body,
      ...projectBody(skyBody),
      markerRadius: skyBody.body === 'moon' ? 10 : 2.6 - 0.55 * getMagnitude(skyBody.body),
    }));
  const moon = otherBodies.find(({ body }) => body === 'moon');
  const nameCount = Math.floor((2 * radius) / DIAMETER_PER_NAME);
  const minorStyle = { fontSize: 11 * textScale, weight: 'regular', isOptional: true } as const;
  const markers: NamedMarker[] = [
    ...bestStars.map(({ body, ...marker }) => ({
      ...marker,
      text: getBodyName(body),
      fontSize: 13 * textScale,
      markerRadius: BEST_STAR_RADIUS + 2,
    })),
    ...otherBodies.map(({ body, ...marker }, index) => ({
      ...marker,
      ...minorStyle,
      text: index < nameCount ? getBodyName(body) : '',
      color: colors.onSlate,
    })),
    ...bestStars
      .flatMap(star => sampleSpoke(center, star))
      .map(point => ({ ...point, ...minorStyle, text: '', color: colors.muted, markerRadius: 1 })),
  ];
  const ringLabels = RING_ALTITUDES_DEG.map(altitudeDeg => ({
    ...minorStyle,
    points: RING_LABEL_AZIMUTHS_DEG.map(azimuthDeg => projectBody({ altitudeDeg, azimuthDeg })),
    text: `${altitudeDeg}°`,
    color: colors.muted,
  }));
  const { labels, isMarkerCovered } = layOutDomeLabels(markers, ringLabels, size / 2, radius);
  const dots = otherBodies.filter(marker => marker !== moon && !isMarkerCovered(marker));
  const cardinalLabels = CARDINAL_POINTS.map((cardinalPoint, index) => ({
    ...getPolarPoint(center, radius + CARDINAL_LABEL_OFFSET, index * 90),
    text: t(`cardinal.${cardinalPoint}`),
    color: colors.onSlate,
    fontSize: 13 * textScale,
  }));
  const dome = { center, radius, sun: plan.sun, moon, dots, bestStars, horizonColor: colors.muted };

  return (
    <Diagram
      width={size}
      height={size}
      displayWidth={size}
      description={t('skyDescription', { time: formatClockTime(plan.timeMs, zone) })}
      labels={[...labels, ...cardinalLabels]}
      isTextSizeFixed
      style={styles.dome}
      renderCanvas={() => <ShapeCanvas shapes={buildDomeShapes(dome, name)} />}
    >
      <BearingScale
        center={center}
        radius={radius}
        color={colors.muted}
        labelStepDeg={30}
        hasCardinalLabels={false}
      />
    </Diagram>
  );
}

const styles = StyleSheet.create({ dome: { alignSelf: 'center' } });
