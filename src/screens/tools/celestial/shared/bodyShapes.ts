import type { Point } from '../../../../components/diagrams/polarGeometry';
import { buildGlowShape, type VectorShape } from '../../../../components/diagrams/vectorShape';
import { getBodyId, hasDisc, type CelestialBody } from '../../../../domain/celestial/body';
import type { ThemeName } from '../../../../styles/colors';
import { SKY_COLORS } from '../../../../styles/skyColors';

export const STAR_PATH = buildStarPath({ x: 0, y: 0 });
const HALO_SCALE = 2.6;

export function buildStarPath({ x, y }: Point): string {
  return `M${x} ${y - 9}l2.2 6.8l6.8 2.2l-6.8 2.2l-2.2 6.8l-2.2 -6.8l-6.8 -2.2l6.8 -2.2Z`;
}

/** Returns a circle as a subpath, so that many share one path. */
export function buildDotPath({ x, y }: Point, radius: number): string {
  const radiusText = radius.toFixed(1);
  const diameter = 2 * Number(radiusText);
  const arc = `a${radiusText} ${radiusText} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}

/** Returns a glowing disc or star. */
export function buildBodyShapes(
  body: CelestialBody,
  center: Point,
  themeName: ThemeName,
): VectorShape[] {
  const colors = SKY_COLORS[themeName];
  const color = body === 'sun' ? colors.sun : colors.moonHighlight;
  const radius = body === 'sun' ? 8.5 : 5.5;
  const haloRadius = radius * HALO_SCALE;
  return [
    buildGlowShape(`${getBodyId(body)}Halo`, center, { x: haloRadius, y: haloRadius }, [
      { offset: 0.3, color, opacity: 0.55 },
      { offset: 1, color, opacity: 0 },
    ]),
    hasDisc(body)
      ? { d: buildDotPath(center, radius), fill: color, stroke: colors.moonHighlight }
      : { d: buildStarPath(center), fill: color },
  ];
}
