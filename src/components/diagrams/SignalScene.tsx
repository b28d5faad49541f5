import type { ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { DAY_BACKDROP_COLORS, NIGHT_BACKDROP_COLORS } from '../../styles/markColors';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { buildScatterPath } from './buildScatterPath';
import { Diagram } from './Diagram';
import { useSvgId } from './useSvgId';

export const SCENE_WIDTH = 160;
export const SCENE_HEIGHT = 116;
/** A full-width scene has more sky and sea at each side of the same canvas. */
export const WIDE_SCENE_WIDTH = 192;
/** Both are measured up from the bottom edge. */
const SEA_HEIGHT = 28;
const WATERLINE_HEIGHT = 16;

const WAVES_PATH = 'q4 -1.2 8 0t8 0'.repeat(WIDE_SCENE_WIDTH / 16);
const RIPPLE_PATH = buildScatterPath(
  14,
  { width: WIDE_SCENE_WIDTH, topY: 2, height: WATERLINE_HEIGHT },
  16,
);
const SKY_DETAILS = {
  // Stars stay small and dim, so that none can be taken for a white light.
  night: {
    d: buildScatterPath(24, { width: WIDE_SCENE_WIDTH, topY: 0, height: 50 }, 0.2),
    strokeWidth: 0.5,
    strokeOpacity: 0.3,
  },
  day: { d: 'M10 24h26M18 20h11M134 44h30M144 40h12', strokeWidth: 6.5, strokeOpacity: 0.45 },
};

export interface SceneFrameProps {
  /** A thumbnail is narrower and has square corners, for a tile or row that clips it. */
  isThumbnail?: boolean;
}

interface SignalSceneProps extends SceneFrameProps {
  description: string;
  isNight?: boolean;
  height?: number;
  horizonY?: number;
  /** SVG elements afloat, on a canvas `SCENE_WIDTH` wide. The water covers their lowest part. */
  children?: ReactNode;
  /** SVG elements on the same canvas, in front of the water: on board, or reflected in it. */
  foreground?: ReactNode;
}

/** The sky and sea behind a mark, a hoist or a distress signal. */
export function SignalScene({
  description,
  isNight,
  isThumbnail,
  height = SCENE_HEIGHT,
  horizonY = height - SEA_HEIGHT,
  children,
  foreground,
}: SignalSceneProps) {
  const id = useSvgId();
  const themeName = useTheme().name;
  const colors = isNight ? NIGHT_BACKDROP_COLORS : DAY_BACKDROP_COLORS[themeName];
  const width = isThumbnail ? SCENE_WIDTH : WIDE_SCENE_WIDTH;
  const offsetX = (width - SCENE_WIDTH) / 2;
  const waterlineY = height - WATERLINE_HEIGHT;
  return (
    <Diagram
      width={width}
      height={height}
      description={description}
      style={!isThumbnail && { borderRadius: RADIUS.md }}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.zenith} />
          <Stop offset={horizonY / height} stopColor={colors.horizon} />
        </LinearGradient>
        <LinearGradient
          id={`${id}sea`}
          gradientUnits="userSpaceOnUse"
          x2={0}
          y1={horizonY}
          y2={height}
        >
          <Stop offset={0} stopColor={colors.farSea} />
          <Stop offset={1} stopColor={colors.nearSea} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}sky)`} />
      <Path
        {...SKY_DETAILS[isNight ? 'night' : 'day']}
        stroke={colors.skyDetail}
        strokeLinecap="round"
      />
      <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${id}sea)`} />
      <G transform={[1, 0, 0, 1, offsetX, 0]}>{children}</G>
      <Path d={`M0 ${waterlineY}${WAVES_PATH}V${height}H0Z`} fill={`url(#${id}sea)`} />
      <Path
        d={RIPPLE_PATH}
        transform={[1, 0, 0, 1, 0, waterlineY]}
        stroke={colors.ripple}
        strokeOpacity={0.6}
        strokeWidth={0.6}
        strokeLinecap="round"
      />
      <G transform={[1, 0, 0, 1, offsetX, 0]}>{foreground}</G>
    </Diagram>
  );
}
