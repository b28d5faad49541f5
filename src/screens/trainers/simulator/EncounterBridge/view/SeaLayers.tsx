import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { createRange } from '../../../../../domain/arrays';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { buildSeaPath } from '../../shared/scene/scenePaths';
import { wrapValue } from '../pose';
import { TiledSvg } from './TiledSvg';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const LAYER_COUNT = 3;
const WAVELET_COUNT = 90;
const SEA_CANVAS = { width: 460, height: 180 };
/** The troughs of each layer, and then the crests. */
const SEA_PATHS = createRange(2 * LAYER_COUNT).map(index =>
  buildSeaPath(index + 1, SEA_CANVAS.width, SEA_CANVAS.height, WAVELET_COUNT),
);
const CYCLE_MS = 4800;
/** In one cycle, for each knot: a layer's stretch when looking ahead, and its drift when abeam. */
const STRETCH_PER_KN = 0.035;
const DRIFT_PER_KN = 8;

/** Fades in and out while it streams past own ship. */
function WaveLayer({
  geometry,
  motion,
  visibility,
  elapsedMs,
  index,
}: ViewLayerProps & { index: number }) {
  const { pose, lookDeg } = motion;
  const { tileWidth, seaHeight, horizonY, pointsPerDeg } = geometry;
  const { crest, trough } = SEASCAPE_COLORS[visibility];
  const animatedStyle = useAnimatedStyle(() => {
    const phase = wrapValue(elapsedMs.get() / CYCLE_MS + index / LAYER_COUNT, 1);
    const { headingDeg, speedKn } = pose.get().own;
    const angleRad = ((lookDeg.get() - headingDeg) * Math.PI) / 180;
    const flowKn = (phase - 0.5) * speedKn;
    const scaleY = 1.15 * Math.exp(flowKn * STRETCH_PER_KN * Math.cos(angleRad));
    const scrollX = lookDeg.get() * pointsPerDeg - flowKn * DRIFT_PER_KN * Math.sin(angleRad);
    return {
      opacity: Math.sin(phase * Math.PI),
      transform: [
        { translateX: -wrapValue(scrollX, tileWidth) },
        { translateY: horizonY + ((scaleY - 1) * seaHeight) / 2 },
        { scaleY },
      ],
    };
  });
  return (
    <Animated.View style={[layerStyles.layer, animatedStyle]}>
      <TiledSvg
        tileWidth={tileWidth}
        height={seaHeight}
        viewBox={`0 0 ${SEA_CANVAS.width} ${SEA_CANVAS.height}`}
      >
        <Path d={SEA_PATHS[index]} fill={trough} fillOpacity={0.3} />
        <Path d={SEA_PATHS[index + LAYER_COUNT]} fill={crest} fillOpacity={0.42} />
      </TiledSvg>
    </Animated.View>
  );
}

export function SeaLayers(props: ViewLayerProps) {
  return createRange(LAYER_COUNT).map(index => <WaveLayer key={index} {...props} index={index} />);
}
