import Svg, { G, Polygon } from 'react-native-svg';
import type { JammingLevel } from '../../src/domain/jamming/jammingCells';
import { LEVEL_STYLES } from '../../src/map/jamming/levelStyles';
import { JAMMING_COLORS } from '../../src/styles/jammingColors';
import { useTheme } from '../../src/styles/theme';

const HEXAGON_POINTS = '0,-10 8.66,-5 8.66,5 0,10 -8.66,5 -8.66,-5';

/** One cell as the map draws it. */
export function JammingCellDrawing({ level }: { level: JammingLevel }) {
  const color = JAMMING_COLORS[useTheme().name][level];
  const { fillOpacity, coreScale } = LEVEL_STYLES[level];
  return (
    <Svg viewBox="0 0 22 22">
      <G transform="translate(11 11)" fill={color}>
        <Polygon points={HEXAGON_POINTS} fillOpacity={fillOpacity} stroke={color} />
        {coreScale > 0 && <Polygon points={HEXAGON_POINTS} transform={`scale(${coreScale})`} />}
      </G>
    </Svg>
  );
}
