import { Ellipse, G, Path } from 'react-native-svg';
import type { BeaufortForce } from '../../../src/domain/weather/getBeaufortForce';
import { useTheme } from '../../../src/styles/theme';
import type { WaveRow } from './seaGeometry';

const BUOY_X = 92;
const HEEL_PER_FORCE_DEG = 3;
/** The force at which the flag flies straight out. */
const EXTENDED_FLAG_FORCE = 4;

interface FlagBuoyProps {
  force: BeaufortForce;
  /** The row on which the buoy floats. */
  row: WaveRow;
  color: string;
}

/** SVG elements of a dan buoy, whose flag and heel show the wind and whose size gives the scale. */
export function FlagBuoy({ force, row, color }: FlagBuoyProps) {
  const { accent } = useTheme().colors;
  const waterline = row.surface.find(([x]) => x >= BUOY_X);
  const extension = Math.min(1, force / EXTENDED_FLAG_FORCE);
  const [tipX, tipY] = [4 + 18 * extension, -26 - 16 * extension];
  const scale = 1 - force / 24;
  return (
    <G transform={`translate(${waterline}) rotate(${force * HEEL_PER_FORCE_DEG}) scale(${scale})`}>
      <Path d={`M0,-48Q${tipX / 2},-48 ${tipX},${tipY}Q${tipX / 2},-36 0,-35Z`} fill={accent} />
      <Path d="M0,0V-49" stroke={color} strokeWidth={1.6} strokeLinecap="round" />
      <Ellipse cy={-2} rx={7} ry={6} fill={accent} />
    </G>
  );
}
