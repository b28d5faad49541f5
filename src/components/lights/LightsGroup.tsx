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
import { LAMP_RADIUS } from './sceneFrame';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** Marks a flashing light, also in a still picture. In lamp radii. */
const RAYS_PATH = 'M1.2 1.2l1 1M-1.2 1.2l-1 1M1.2 -1.2l1 -1M-1.2 -1.2l-1 -1M1.7 0h1.4M-1.7 0h-1.4';
/** Glints on the water below a light, relative to the waterline. In lamp radii. */
const REFLECTION_PATH =
  'm-0.8 1h1.6m-2 0.9h2m-1.3 0.9h2.1m-2.9 1h2.2m-1.4 1.1h2.3m-3 1.2h1.8m-0.7 1.3h1.5m-2 1.4h1';

const GlowGradients = memo(function GlowGradients({
  idPrefix,
  lights,
}: {
  idPrefix: string;
  lights: readonly Light[];
}) {
  const colors = LIGHT_COLORS.filter(color => lights.some(light => light.color === color));
  return (
    <Defs>
      {colors.map(color => (
        <RadialGradient key={color} id={idPrefix + color}>
          <Stop offset={0} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.75} />
          <Stop offset={0.4} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.22} />
          <Stop offset={1} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0} />
        </RadialGradient>
      ))}
    </Defs>
  );
});

interface GlowProps {
  light: Light;
  idPrefix: string;
  /** The distance down to the waterline, in lamp radii. */
  waterlineY: number;
}

/** The halo, the rays and the reflection of a lamp of radius 1 at the origin. */
const Glow = memo(function Glow({ light, idPrefix, waterlineY }: GlowProps) {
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

interface LampsProps extends LightsGroupProps {
  /** The time within the period of the flashing lights. Without it, all are lit. */
  phaseMs?: number;
}

function Lamps(props: LampsProps) {
  const { vessel, bearingDeg, placement, isMakingWay, lampRadius = LAMP_RADIUS, phaseMs } = props;
  const idPrefix = useSvgId();
  const lamps = projectLights(vessel, bearingDeg, isMakingWay)
    .filter(({ light }) => phaseMs === undefined || isLightOn(light, phaseMs))
    .map(lamp => ({
      key: vessel.lights.indexOf(lamp.light),
      light: lamp.light,
      center: getCanvasPoint(lamp, placement),
    }));
  return (
    <>
      <GlowGradients idPrefix={idPrefix} lights={vessel.lights} />
      {lamps.map(({ key, light, center: { x, y } }) => (
        <G key={key} transform={[lampRadius, 0, 0, lampRadius, x, y]}>
          <Glow light={light} idPrefix={idPrefix} waterlineY={(placement.y - y) / lampRadius} />
        </G>
      ))}
      {/* Above every halo, because a red halo would tint an adjacent white lamp. */}
      {lamps.map(({ key, light, center }) => (
        <Circle
          key={key}
          testID={`lamp-${light.kind}`}
          cx={center.x}
          cy={center.y}
          r={lampRadius}
          fill={NAVIGATION_LIGHT_COLORS[light.color]}
        />
      ))}
    </>
  );
}

function FlashingLamps({ periodMs, ...props }: LightsGroupProps & { periodMs: number }) {
  const isFlashing = !useIsMotionReduced() && Boolean(props.isAnimated);
  const elapsedMs = useElapsedMs(isFlashing);
  // The lights change only at each half of `periodMs`, so the group renders only then.
  const [phaseMs, setPhaseMs] = useState(0);
  useAnimatedReaction(
    () => (elapsedMs.get() % periodMs >= periodMs / 2 ? periodMs / 2 : 0),
    (nextPhaseMs, previousPhaseMs) => {
      if (nextPhaseMs !== (previousPhaseMs ?? 0)) scheduleOnRN(setPhaseMs, nextPhaseMs);
    },
  );
  return <Lamps {...props} phaseMs={isFlashing ? phaseMs : undefined} />;
}

/** The lights visible from `bearingDeg`, as SVG elements. */
export function LightsGroup(props: LightsGroupProps) {
  const flash = props.vessel.lights.find(light => light.flash)?.flash;
  return flash ? <FlashingLamps {...props} periodMs={flash.periodMs} /> : <Lamps {...props} />;
}
