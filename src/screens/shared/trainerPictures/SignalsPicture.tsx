import { Circle, G, Path } from 'react-native-svg';
import { FlagSymbol } from '../../../components/flags/FlagSymbol';
import type { FlagDesign } from '../../../domain/flags/flag';
import { PAINT_COLORS } from '../../../styles/markColors';
import { TRAINER_COLORS } from '../../../styles/trainerColors';
import { TrainerPicture } from './TrainerPicture';

const FLAG_U: FlagDesign = {
  outline: 'rectangle',
  pattern: 'quarters',
  colors: ['red', 'white', 'white', 'red'],
};
const { lamp: LAMP_COLOR } = TRAINER_COLORS.signals;

/** Flag U, and a lamp that flashes the same letter. */
export function SignalsPicture() {
  return (
    <TrainerPicture background={TRAINER_COLORS.lights.background}>
      <Path d="M17 14V92" stroke={PAINT_COLORS.steel} strokeWidth={2} strokeLinecap="round" />
      <G transform="translate(18 18) scale(0.82)">
        <FlagSymbol design={FLAG_U} x={0} y={0} />
      </G>
      <G transform="translate(119 32)" fill={LAMP_COLOR}>
        <Circle r={23} opacity={0.08} />
        <Circle r={16} opacity={0.16} />
        <Circle r={10} fillOpacity={0.4} stroke={PAINT_COLORS.steel} strokeWidth={1.5} />
        <Circle r={5} fill={PAINT_COLORS.white} />
      </G>
      <Path
        d="M97 62h.1M109 62h.1M121 62h19"
        stroke={LAMP_COLOR}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </TrainerPicture>
  );
}
