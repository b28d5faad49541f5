import { memo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { projectLights, type LitVessel } from '../../domain/lights/getVisibleLights';
import { isLightOn, LIGHT_COLORS, type Light } from '../../domain/lights/light';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';
import { useElapsedMs } from '../common/useElapsedMs';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { useSvgId } from '../diagrams/useSvgId';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

export const DEFAULT_LAMP_RADIUS = 3.4;
/** Marks a flashing light, also in a still picture. In lamp radii. */
const RAYS_PATH = 'M1.2 1.2l1 1M-1.2 1.2l-1 1M1.2 -1.2l1 -1M-1.2 -1.2l-1 -1M1.7 0h1.4M-1.7 0h-1.4';
/** Glints on the water below a light, relative to the waterline. In lamp radii. */
const REFLECTION_PATH =
  'm-0.8 1h1.6m-2 0.9h2m-1.3 0.9h2.1m-2.9 1h2.2m-1.4 1.1h2.3m-3 1.2h1.8m-0.7 1.3h1.5m-2 1.4h1';

const GlowGradients = memo(function GlowGradients({ idPrefix }: { idPrefix: string }) {
  return (
    <Defs>
      {LIGHT_COLORS.map(color => (
        <RadialGradient key={color} id={idPrefix + color}>
          <Stop offset={0} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.75} />
          <Stop offset={0.4} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.22} />
          <Stop offset={1} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0} />
        </RadialGradient>
      ))}
    </Defs>
  );
});

interface LampProps {
  light: Light;
  idPrefix: string;
  /** The distance down to the waterline, in lamp radii. */
  waterlineY: number;
}

/** A light of radius 1 at the origin, with its halo and its reflection. */
const Lamp = memo(function Lamp({ light, idPrefix, waterlineY }: LampProps) {
  const color = NAVIGATION_LIGHT_COLORS[light.color];
  const glow = `url(#${idPrefix}${light.color})`;
  return (
    <>
      <Path
        d={`M0 ${waterlineY}${REFLECTION_PATH}`}
        stroke={color}
        strokeOpacity={0.22}
        strokeWidth={0.28}
        strokeLinecap="round"
      />
      <Circle r={4.6} fill={glow} />
      <Circle testID={`lamp-${light.kind}`} r={1} fill={color} />
      {light.flash && <Path d={RAYS_PATH} stroke={color} strokeWidth={0.3} strokeLinecap="round" />}
    </>
  );
});

interface LightsGroupProps {
  vessel: LitVessel;
  bearingDeg: number;
  placement: VesselPlacement;
  isMakingWay?: boolean;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated?: boolean;
  lampRadius?: number;
}

/** The lights visible from `bearingDeg`, as an SVG group. */
export function LightsGroup({
  vessel,
  bearingDeg,
  placement,
  isMakingWay,
  isAnimated,
  lampRadius = DEFAULT_LAMP_RADIUS,
}: LightsGroupProps) {
  const idPrefix = useSvgId();
  const periodMs = vessel.lights.find(light => light.flash)?.flash?.periodMs;
  const isFlashing = !useIsMotionReduced() && Boolean(isAnimated && periodMs);
  const elapsedMs = useElapsedMs(isFlashing);
  // The lights change only at each half of `periodMs`, so the group renders only then.
  const [phaseMs, setPhaseMs] = useState(0);
  useAnimatedReaction(
    () => (periodMs && elapsedMs.get() % periodMs >= periodMs / 2 ? periodMs / 2 : 0),
    (nextPhaseMs, previousPhaseMs) => {
      if (nextPhaseMs !== (previousPhaseMs ?? 0)) scheduleOnRN(setPhaseMs, nextPhaseMs);
    },
  );
  const litLights = projectLights(vessel, bearingDeg, isMakingWay).filter(
    ({ light }) => !isFlashing || isLightOn(light, phaseMs),
  );
  return (
    <G>
      <GlowGradients idPrefix={idPrefix} />
      {litLights.map(({ light, ...viewPoint }) => {
        const { x, y } = getCanvasPoint(viewPoint, placement);
        return (
          <G key={vessel.lights.indexOf(light)} transform={[lampRadius, 0, 0, lampRadius, x, y]}>
            <Lamp light={light} idPrefix={idPrefix} waterlineY={(placement.y - y) / lampRadius} />
          </G>
        );
      })}
    </G>
  );
}
