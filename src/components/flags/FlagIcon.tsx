import Svg from 'react-native-svg';
import type { Flag } from '../../domain/flags/flag';
import { FLAG_OUTLINES } from './flagGeometry';
import { FlagSymbol } from './FlagSymbol';

interface FlagIconProps {
  flag: Flag;
  width: number | `${number}%`;
  height: number;
}

/** A decorative flag, centred and scaled to fit its box. */
export function FlagIcon({ flag, width, height }: FlagIconProps) {
  const outline = FLAG_OUTLINES[flag.design.outline];
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${outline.width + 2} ${outline.height + 2}`}>
      <FlagSymbol design={flag.design} x={1} y={1} />
    </Svg>
  );
}
