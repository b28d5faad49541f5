import Svg, { Polygon } from 'react-native-svg';
import type { JammingLevel } from '../../domain/jamming/jammingCells';
import { JAMMING_COLORS } from '../../styles/jammingColors';
import { useTheme } from '../../styles/theme';
import { LEVEL_STYLES } from './levelStyles';

const HEXAGON_POINTS = '0,-10 8.66,-5 8.66,5 0,10 -8.66,5 -8.66,-5';

interface LevelSwatchProps {
  level: JammingLevel;
  size: number;
}

/** One cell as the map draws it. The text beside it names the level. */
export function LevelSwatch({ level, size }: LevelSwatchProps) {
  const color = JAMMING_COLORS[useTheme().name][level];
  const { fillOpacity, coreScale } = LEVEL_STYLES[level];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Polygon points={HEXAGON_POINTS} fill={color} fillOpacity={fillOpacity} stroke={color} />
      {coreScale > 0 && (
        <Polygon points={HEXAGON_POINTS} fill={color} transform={`scale(${coreScale})`} />
      )}
    </Svg>
  );
}
