import { G, Path } from 'react-native-svg';
import { buildHullPlanShape, HULL_LENGTH } from './hullPlan';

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
  const { d, transform } = buildHullPlanShape({ x, y, headingDeg }, length, color);
  const placement = { opacity, transform };
  if (!sail) return <Path d={d} fill={color} {...placement} />;
  return (
    <G {...placement}>
      <Path d={d} fill={color} />
      <Path d={SAIL_PATHS[sail.side]} fill={sail.fill} stroke={sail.stroke} strokeWidth={1.2} />
    </G>
  );
}
