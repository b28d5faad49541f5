import type { ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { DAY_BACKDROP_COLORS, NIGHT_BACKDROP_COLORS } from '../../styles/markColors';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Diagram, type DiagramLabel } from './Diagram';
import { useSvgId } from './useSvgId';

export const SCENE_WIDTH = 160;
export const SCENE_HEIGHT = 116;
/** A full-width scene has more sky and sea at each side of the same canvas. */
const WIDE_SCENE_WIDTH = 192;

const WAVELENGTH = 32;

function buildWavePath(startX: number, y: number): string {
  const waveCount = WIDE_SCENE_WIDTH / WAVELENGTH + 1;
  const wave = `q${WAVELENGTH / 4} -4 ${WAVELENGTH / 2} 0t${WAVELENGTH / 2} 0`;
  return `M${startX} ${y}${wave.repeat(waveCount)}v${SCENE_HEIGHT}H${startX}Z`;
}

export interface SceneFrameProps {
  /** A thumbnail is narrower and has square corners, for a tile or row that clips it. */
  isThumbnail?: boolean;
}

interface SignalSceneProps extends SceneFrameProps {
  description: string;
  isNight?: boolean;
  height?: number;
  labels?: readonly DiagramLabel[];
  /** SVG elements on a canvas `SCENE_WIDTH` wide, drawn behind the nearest wave. */
  children?: ReactNode;
}

/** The sky and sea behind a mark, a hoist or a distress signal. */
export function SignalScene({
  description,
  isNight,
  isThumbnail,
  height = SCENE_HEIGHT,
  labels,
  children,
}: SignalSceneProps) {
  const skyId = useSvgId();
  const themeName = useTheme().name;
  const colors = isNight ? NIGHT_BACKDROP_COLORS : DAY_BACKDROP_COLORS[themeName];
  const width = isThumbnail ? SCENE_WIDTH : WIDE_SCENE_WIDTH;
  const offsetX = (width - SCENE_WIDTH) / 2;
  return (
    <Diagram
      width={width}
      height={height}
      description={description}
      isTextSizeFixed
      labels={labels?.map(label => ({ ...label, x: label.x + offsetX }))}
      style={!isThumbnail && { borderRadius: RADIUS.md }}
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.skyTop} />
          <Stop offset={1} stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${skyId})`} />
      <Path d={buildWavePath(0, height - 20)} fill={colors.swell} />
      <G transform={`translate(${offsetX} 0)`}>{children}</G>
      <Path d={buildWavePath(-WAVELENGTH / 3, height - 16)} fill={colors.sea} />
    </Diagram>
  );
}
