import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { SECOND_MS } from '../../../../../domain/time';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { GradientBand, SoftEllipses } from '../../shared/scene/gradientShapes';
import { buildGlitterPath, buildStarPath } from '../../shared/scene/scenePaths';
import { wrapValue } from '../pose';
import { TiledSvg } from './TiledSvg';
import { getBearingX } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

/** As fractions of a tile. Each lies wholly inside it. */
const CLOUD_BANKS = [
  { cx: 0.24, cy: 0.42, rx: 0.23, ry: 0.07 },
  { cx: 0.36, cy: 0.5, rx: 0.18, ry: 0.05 },
  { cx: 0.72, cy: 0.24, rx: 0.22, ry: 0.06 },
  { cx: 0.7, cy: 0.7, rx: 0.3, ry: 0.07 },
  { cx: 0.17, cy: 0.78, rx: 0.17, ry: 0.04 },
];
const FOG_THICKNESS_FACTOR = 3.4;
const GLARE_RADIUS = 80;
const GLITTER_HEIGHT = 180;
const GLITTER_PATH = buildGlitterPath(GLARE_RADIUS, GLITTER_HEIGHT, 170);
/** The sun or moon stands this far from the initial course. */
const GLARE_OFFSET_DEG = -14;

interface PanoramaProps extends ViewLayerProps {
  top: number;
  height: number;
  driftPerS: number;
  children: ReactNode;
}

function Panorama({
  geometry,
  motion,
  elapsedMs,
  top,
  height,
  driftPerS,
  children,
}: PanoramaProps) {
  const { lookDeg } = motion;
  const { tileWidth, pointsPerDeg } = geometry;
  const driftPerMs = driftPerS / SECOND_MS;
  const animatedStyle = useAnimatedStyle(() => {
    const scrollX = lookDeg.get() * pointsPerDeg + elapsedMs.get() * driftPerMs;
    return { transform: [{ translateX: -wrapValue(scrollX, tileWidth) }] };
  });
  return (
    <Animated.View style={[layerStyles.layer, { top }, animatedStyle]}>
      <TiledSvg tileWidth={tileWidth} height={height}>
        {children}
      </TiledSvg>
    </Animated.View>
  );
}

/** Drifting cloud above the horizon or, in fog, banks that hide it. */
export function HazeLayer(props: ViewLayerProps) {
  const { width, tileWidth, horizonY, topInset, seaHeight } = props.geometry;
  const { cloud, haze } = SEASCAPE_COLORS[props.visibility];
  const isFog = props.visibility === 'fog';
  const height = isFog ? seaHeight * 1.5 : horizonY - topInset;
  const top = isFog ? horizonY - height * 0.6 : topInset;
  const ellipses = CLOUD_BANKS.map(({ cx, cy, rx, ry }) => ({
    cx: cx * tileWidth,
    cy: cy * height,
    rx: rx * tileWidth,
    ry: ry * height * (isFog ? FOG_THICKNESS_FACTOR : 1),
  }));
  return (
    <>
      {isFog && (
        <Svg width={width} height={height} style={[layerStyles.layer, { top }]}>
          <GradientBand
            width={width}
            height={height}
            stops={[0, 0.5, 0.9, 1, 0.35, 0].map(opacity => ({ color: haze, opacity }))}
          />
        </Svg>
      )}
      <Panorama {...props} top={top} height={height} driftPerS={isFog ? 9 : 2}>
        <SoftEllipses color={cloud} opacity={0.6} ellipses={ellipses} />
      </Panorama>
    </>
  );
}

/** The stars, and the sun's or the moon's glare with its path on the sea. */
export function SkyLayers({
  initialCourseDeg,
  ...props
}: ViewLayerProps & { initialCourseDeg: number }) {
  const { geometry, visibility, elapsedMs } = props;
  const { lookDeg } = props.motion;
  const { tileWidth, horizonY, topInset, height, seaHeight, isMagnified } = geometry;
  const { glare } = SEASCAPE_COLORS[visibility];
  const isNight = visibility === 'night';
  const isNightTheme = useTheme().name === 'night';
  const center = { cx: GLARE_RADIUS, cy: topInset + (horizonY - topInset) * 0.42 };
  const starHeight = center.cy + 30;
  const glareStyle = useAnimatedStyle(() => ({
    opacity: 0.92 + 0.08 * Math.sin(elapsedMs.get() / 700),
    transform: [
      {
        translateX:
          getBearingX(geometry, lookDeg.get(), initialCourseDeg + GLARE_OFFSET_DEG) - GLARE_RADIUS,
      },
    ],
  }));
  // The binoculars' field lies below them all.
  if (isMagnified) return null;
  return (
    <>
      {isNight && (
        <Panorama {...props} top={0} height={starHeight} driftPerS={0}>
          {/* Stars stay small, dim and high, so that none can be taken for a white light. */}
          <Path
            d={buildStarPath(tileWidth, starHeight)}
            stroke={glare}
            strokeOpacity={0.4}
            strokeWidth={1.1}
            strokeLinecap="round"
          />
        </Panorama>
      )}
      <Animated.View style={[layerStyles.layer, glareStyle]}>
        <Svg width={2 * GLARE_RADIUS} height={height}>
          <SoftEllipses
            color={glare}
            opacity={isNight ? 0.28 : 0.6}
            ellipses={[{ ...center, rx: GLARE_RADIUS, ry: GLARE_RADIUS }]}
          />
          {isNight && !isNightTheme && <Circle {...center} r={10} fill={glare} />}
          <Path
            d={GLITTER_PATH}
            fill={glare}
            fillOpacity={0.45}
            transform={[1, 0, 0, seaHeight / GLITTER_HEIGHT, GLARE_RADIUS, horizonY]}
          />
        </Svg>
      </Animated.View>
    </>
  );
}
