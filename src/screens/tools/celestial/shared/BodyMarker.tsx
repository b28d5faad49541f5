import { memo } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { hasDisc, type CelestialBody } from '../../../../domain/celestial/body';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';

export const STAR_PATH = buildStarPath({ x: 0, y: 0 });
const HALO_SCALE = 2.6;

export function buildStarPath({ x, y }: Point): string {
  return `M${x} ${y - 9}l2.2 6.8l6.8 2.2l-6.8 2.2l-2.2 6.8l-2.2 -6.8l-6.8 -2.2l6.8 -2.2Z`;
}

/** Returns a circle as a subpath, so that many share one `Path`. */
export function buildDotPath({ x, y }: Point, radius: number): string {
  const radiusText = radius.toFixed(1);
  const diameter = 2 * Number(radiusText);
  const arc = `a${radiusText} ${radiusText} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}

const BodyShape = memo(function BodyShape({ body }: { body: CelestialBody }) {
  const colors = SKY_COLORS[useTheme().name];
  const haloId = useSvgId();
  const color = body === 'sun' ? colors.sun : colors.moonHighlight;
  const radius = body === 'sun' ? 8.5 : 5.5;
  return (
    <>
      <Defs>
        <RadialGradient id={haloId}>
          <Stop offset={0.3} stopColor={color} stopOpacity={0.55} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * HALO_SCALE} fill={`url(#${haloId})`} />
      {hasDisc(body) ? (
        <Circle r={radius} fill={color} stroke={colors.moonHighlight} />
      ) : (
        <Path d={STAR_PATH} fill={color} />
      )}
    </>
  );
});

/** A glowing disc or star, as an SVG group. */
export function BodyMarker({ body, center }: { body: CelestialBody; center: Point }) {
  return (
    <G transform={`translate(${center.x.toFixed(1)} ${center.y.toFixed(1)})`}>
      <BodyShape body={body} />
    </G>
  );
}
