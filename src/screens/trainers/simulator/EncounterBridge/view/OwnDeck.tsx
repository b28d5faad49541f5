import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { DECK_COLORS, SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { useBridgeSelector } from '../bridgeStore';
import { getAngleBetweenDeg, wrapValue } from '../pose';
import {
  BOAT_BOW,
  BRIDGE_WING,
  BOW_WAVE_PATH,
  WAKE_PATH,
  DECK_CANVAS,
  SHIP_BOW,
  STERN,
  type DeckPath,
} from './deckPaths';
import { getBearingX, type ViewGeometry } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const MIN_SHIP_LENGTH_M = 50;
const FOAM_CYCLE_MS = 1900;
const FOAM_PHASES = [0, 0.5];
const FULL_FOAM_SPEED_KN = 10;
/** The stern is mounted when the view first turns this far from the bow, well before it is in sight. */
const STERN_MOUNT_ANGLE_DEG = 45;

interface Foam {
  path: string;
  /** How far it moves down in a cycle, as a fraction of the sea's height. */
  travelFraction: number;
}

function getDeckWidth({ seaHeight }: ViewGeometry): number {
  return (seaHeight * DECK_CANVAS.width) / DECK_CANVAS.height;
}

function DeckSvg({ geometry, children }: { geometry: ViewGeometry; children: ReactNode }) {
  const { width, height } = DECK_CANVAS;
  return (
    <Svg
      width={getDeckWidth(geometry)}
      height={geometry.seaHeight}
      viewBox={`${-width / 2} 0 ${width} ${height}`}
      style={layerStyles.layer}
    >
      {children}
    </Svg>
  );
}

function FoamLayer({
  geometry,
  motion: { pose },
  visibility,
  elapsedMs,
  path,
  travelFraction,
  initialPhase,
}: ViewLayerProps & Foam & { initialPhase: number }) {
  const { seaHeight } = geometry;
  const animatedStyle = useAnimatedStyle(() => {
    const phase = wrapValue(elapsedMs.get() / FOAM_CYCLE_MS + initialPhase, 1);
    return {
      opacity: Math.sin(phase * Math.PI) * Math.min(pose.get().own.speedKn / FULL_FOAM_SPEED_KN, 1),
      transform: [
        { translateY: phase * travelFraction * seaHeight },
        { scaleX: 1 + 3 * phase * travelFraction },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        layerStyles.layer,
        { width: getDeckWidth(geometry), height: seaHeight },
        animatedStyle,
      ]}
    >
      <DeckSvg geometry={geometry}>
        <Path d={path} fill={SEASCAPE_COLORS[visibility].foam} fillOpacity={0.7} />
      </DeckSvg>
    </Animated.View>
  );
}

interface DeckSectionProps extends ViewLayerProps {
  relativeBearingDeg: number;
  paths: DeckPath[];
  foam?: Foam;
}

function DeckSection({ relativeBearingDeg, paths, foam, ...props }: DeckSectionProps) {
  const { geometry } = props;
  const { pose, lookDeg } = props.motion;
  const palette = DECK_COLORS[props.visibility];
  const width = getDeckWidth(geometry);
  const animatedStyle = useAnimatedStyle(() => {
    const bearingDeg = pose.get().own.headingDeg + relativeBearingDeg;
    return {
      transform: [{ translateX: getBearingX(geometry, lookDeg.get(), bearingDeg) - width / 2 }],
    };
  });
  return (
    <Animated.View
      style={[
        layerStyles.layer,
        { top: geometry.horizonY, width, height: geometry.seaHeight },
        animatedStyle,
      ]}
    >
      {foam &&
        FOAM_PHASES.map(phase => (
          <FoamLayer key={phase} {...props} {...foam} initialPhase={phase} />
        ))}
      <DeckSvg geometry={geometry}>
        {paths.map(({ fill, stroke, ...path }) => (
          <Path
            key={path.d}
            {...path}
            fill={fill ? palette[fill] : 'none'}
            stroke={stroke && palette[stroke]}
            strokeLinejoin="round"
          />
        ))}
      </DeckSvg>
    </Animated.View>
  );
}

/** The foreground all round: the bow with its wave, a rail on each beam, and the stern with its wake. */
export function OwnDeck(props: ViewLayerProps) {
  const isShip = useBridgeSelector(
    ({ frame }) => frame.own.vessel.hull.lengthM >= MIN_SHIP_LENGTH_M,
  );
  const { pose, lookDeg } = props.motion;
  const [hasStern, setHasStern] = useState(false);
  useAnimatedReaction(
    () =>
      Math.abs(getAngleBetweenDeg(pose.get().own.headingDeg, lookDeg.get())) >
      STERN_MOUNT_ANGLE_DEG,
    (isTurned, wasTurned) => {
      if (isTurned && !wasTurned) scheduleOnRN(setHasStern, true);
    },
  );
  return (
    <>
      <DeckSection
        {...props}
        relativeBearingDeg={0}
        paths={isShip ? SHIP_BOW : BOAT_BOW}
        foam={{ path: BOW_WAVE_PATH, travelFraction: 0.08 }}
      />
      {hasStern && (
        <DeckSection
          {...props}
          relativeBearingDeg={180}
          paths={STERN}
          foam={{ path: WAKE_PATH, travelFraction: -0.08 }}
        />
      )}
      <DeckSection {...props} relativeBearingDeg={90} paths={BRIDGE_WING} />
      <DeckSection {...props} relativeBearingDeg={270} paths={BRIDGE_WING} />
    </>
  );
}
