import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { createSeededRandom } from '../../domain/random';
import { HORIZON_COLORS, SKY_STOP_OFFSETS } from '../../styles/quizColors';
import { useTheme } from '../../styles/theme';
import { SKY_DETAIL_COLOR } from '../../styles/vesselColors';
import { useSvgId } from '../diagrams/useSvgId';

const NIGHT_THEME_SCRIM_OPACITY = 0.82;
const random = createSeededRandom(7);
/** As fractions of the sky's size. */
const STARS = createRange(48).map(() => ({ x: random(), y: random() * 0.8 }));
const RIPPLES = createRange(40).map(() => {
  const depth = random() ** 2;
  return {
    xFraction: 0.5 + (random() - 0.5) * 0.6 * (1 - 0.7 * depth),
    relativePath: `m-8 ${Math.round(2 + depth * 18)}h${Math.round(5 + random() * 18)}`,
  };
});

interface HorizonBackdropProps {
  timeOfDay: keyof typeof HORIZON_COLORS;
  width: number;
  height: number;
  horizonY: number;
  /** SVG elements, which the night theme dims with the sky. */
  children?: ReactNode;
}

function buildStarPath(width: number, horizonY: number): string {
  return STARS.map(({ x, y }) => `M${Math.round(x * width)} ${Math.round(y * horizonY)}h.1`).join(
    '',
  );
}

function buildRipplePath(width: number, horizonY: number): string {
  return RIPPLES.map(
    ({ xFraction, relativePath }) => `M${Math.round(xFraction * width)} ${horizonY}${relativePath}`,
  ).join('');
}

/** A sky and a sea that fill their parent. */
export function HorizonBackdrop({
  timeOfDay,
  width,
  height,
  horizonY,
  children,
}: HorizonBackdropProps) {
  const id = useSvgId();
  const { name: themeName, colors } = useTheme();
  const { sky, sea, glow, ripple } = HORIZON_COLORS[timeOfDay];
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}sky`} x2={0} y2={1}>
          {sky.map((color, index) => (
            <Stop key={color} offset={SKY_STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}sea`} x2={0} y2={1}>
          {sea.map((color, index) => (
            <Stop key={color} offset={index * 0.7} stopColor={color} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={glow} stopOpacity={0.9} />
          <Stop offset={1} stopColor={glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={horizonY + 1} fill={`url(#${id}sky)`} />
      {/* Stars stay small and dim, so that none can be taken for a white light. */}
      {timeOfDay !== 'dawn' && (
        <Path
          d={buildStarPath(width, horizonY)}
          stroke={SKY_DETAIL_COLOR}
          strokeOpacity={0.3}
          strokeLinecap="round"
        />
      )}
      <Ellipse
        cx={width / 2}
        cy={horizonY}
        rx={width * 0.54}
        ry={horizonY * 0.12}
        fill={`url(#${id}glow)`}
      />
      <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${id}sea)`} />
      <Path
        d={buildRipplePath(width, horizonY)}
        stroke={ripple}
        strokeOpacity={0.35}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      {children}
      {themeName === 'night' && (
        <Rect
          width={width}
          height={height}
          fill={colors.scrim}
          fillOpacity={NIGHT_THEME_SCRIM_OPACITY}
        />
      )}
    </Svg>
  );
}
