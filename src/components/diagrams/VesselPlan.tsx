import { G, Path, type GProps } from 'react-native-svg';
import { toRadians } from '../../domain/geodesy/angles';
import { HULL_LENGTH, HULL_PATH } from './hullPlan';

const SAIL_PATHS = { port: 'M0 -9Q-19 -2 -17 17Z', starboard: 'M0 -9Q19 -2 17 17Z' };

interface VesselPlanProps {
  x: number;
  y: number;
  headingDeg: number;
  color: string;
  length?: number;
  opacity?: number;
  sail?: { side: 'port' | 'starboard'; fill: string; stroke: string };
}

/** A hull seen from above, as an SVG element. */
export function VesselPlan({
  x,
  y,
  headingDeg,
  color,
  length = HULL_LENGTH,
  opacity,
  sail,
}: VesselPlanProps) {
  const sine = (length / HULL_LENGTH) * Math.sin(toRadians(headingDeg));
  const cosine = (length / HULL_LENGTH) * Math.cos(toRadians(headingDeg));
  // A matrix, because react-native-svg parses a transform string on each render.
  const placement: Pick<GProps, 'opacity' | 'transform'> = {
    opacity,
    transform: [cosine, sine, -sine, cosine, x, y],
  };
  if (!sail) return <Path d={HULL_PATH} fill={color} {...placement} />;
  return (
    <G {...placement}>
      <Path d={HULL_PATH} fill={color} />
      <Path d={SAIL_PATHS[sail.side]} fill={sail.fill} stroke={sail.stroke} strokeWidth={1.2} />
    </G>
  );
}
