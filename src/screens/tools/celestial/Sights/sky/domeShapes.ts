import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import {
  buildCirclePath,
  getPolarPoint,
  type Point,
} from '../../../../../components/diagrams/polarGeometry';
import {
  createScaleMatrix,
  ORIGIN,
  type PathShape,
  type VectorShape,
} from '../../../../../components/diagrams/vectorShape';
import type { SkyPosition } from '../../../../../domain/celestial/computeSkyPosition';
import type { ThemeName } from '../../../../../styles/colors';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { buildBodyShapes, buildDotPath, buildStarPath } from '../../shared/bodyShapes';
import type { DomeMarker } from './layOutDomeLabels';

export const RING_ALTITUDES_DEG = [30, 60];
export const BEST_STAR_RADIUS = 12;
/** The glow is drawn while the Sun is above this. */
const MIN_GLOW_ALTITUDE_DEG = -18;

interface Dome {
  center: Point;
  radius: number;
  sun: SkyPosition;
  moon: Point | undefined;
  /** The planets and the other stars. */
  dots: readonly DomeMarker[];
  bestStars: readonly (Point & { color: string })[];
  horizonColor: string;
}

/** Returns the part of the twilight's glow that lies inside the horizon. */
function buildAfterglowShape({ center, radius, sun }: Dome, themeName: ThemeName): PathShape {
  const colors = SKY_COLORS[themeName];
  const glowDistance = 1.3 * radius;
  const stops = [
    { offset: 0.33, color: colors.afterglow },
    { offset: 0.56, color: colors.afterglowEdge, opacity: 0.5 },
    { offset: 1, color: colors.civil, opacity: 0 },
  ];
  return {
    d: buildCirclePath(getPolarPoint(ORIGIN, -glowDistance, sun.azimuthDeg), radius),
    transform: createScaleMatrix(1, getPolarPoint(center, glowDistance, sun.azimuthDeg)),
    fill: { id: 'glow', stops, radius: 0.9 * radius },
  };
}

function buildSkyShapes(dome: Dome, themeName: ThemeName): VectorShape[] {
  const { center, radius, sun, horizonColor } = dome;
  const colors = SKY_COLORS[themeName];
  const stops = [
    { offset: 0.1, color: colors.zenith },
    { offset: 0.85, color: colors.dome },
    { offset: 1, color: colors.domeHorizon },
  ];
  const ringPaths = RING_ALTITUDES_DEG.map(altitudeDeg =>
    buildDotPath(center, radius * (1 - altitudeDeg / 90)),
  );
  return [
    {
      d: buildCirclePath(ORIGIN, radius),
      transform: createScaleMatrix(1, center),
      fill: { id: 'sky', stops, radius },
      stroke: horizonColor,
      strokeOpacity: 0.7,
    },
    ...(sun.altitudeDeg > MIN_GLOW_ALTITUDE_DEG ? [buildAfterglowShape(dome, themeName)] : []),
    { d: ringPaths.join(''), stroke: colors.label, strokeOpacity: 0.14 },
  ];
}

export function buildDomeShapes(dome: Dome, themeName: ThemeName): VectorShape[] {
  const { center, moon, dots, bestStars } = dome;
  const colors = SKY_COLORS[themeName];
  const buildDotsPath = (scale: number) =>
    dots.map(dot => buildDotPath(dot, scale * dot.markerRadius)).join('');
  return [
    ...buildSkyShapes(dome, themeName),
    { d: buildDotsPath(2.4), fill: colors.label, fillOpacity: 0.09 },
    { d: buildDotsPath(1), fill: colors.label },
    ...(moon ? buildBodyShapes('moon', moon, themeName) : []),
    ...bestStars.flatMap(star => {
      const stroke = star.color;
      const d = buildCirclePath(star, BEST_STAR_RADIUS);
      return [
        { d: buildLinePath([center, star]), stroke, strokeWidth: 1.5, strokeDasharray: [2, 4] },
        { d, fill: colors.dome, stroke, strokeWidth: 9, strokeOpacity: 0.14 },
        { d, fill: star.color, fillOpacity: 0.2, stroke, strokeWidth: 1.5 },
      ];
    }),
    { d: bestStars.map(buildStarPath).join(''), fill: colors.label },
  ];
}
