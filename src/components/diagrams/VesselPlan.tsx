import { G, Path } from 'react-native-svg';

const HULL_LENGTH = 44;
const HULL_PATH = 'M0 -22C5 -16 8 -10 8 -3V20Q8 22 6 22H-6Q-8 22 -8 20V-3C-8 -10 -5 -16 0 -22Z';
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

/** A hull seen from above, as an SVG group. */
export function VesselPlan({
  x,
  y,
  headingDeg,
  color,
  length = HULL_LENGTH,
  opacity,
  sail,
}: VesselPlanProps) {
  return (
    <G
      opacity={opacity}
      transform={`translate(${x} ${y}) rotate(${headingDeg}) scale(${length / HULL_LENGTH})`}
    >
      <Path d={HULL_PATH} fill={color} />
      {sail && (
        <Path d={SAIL_PATHS[sail.side]} fill={sail.fill} stroke={sail.stroke} strokeWidth={1.2} />
      )}
    </G>
  );
}
