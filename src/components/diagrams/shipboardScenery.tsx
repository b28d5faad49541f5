import { G, Path } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { DECK_FITTING_COLORS, PAINT_COLORS } from '../../styles/markColors';
import { useTheme } from '../../styles/theme';
import { Shading } from './Shading';
import { SCENE_HEIGHT } from './SignalScene';

// Every path spans the wide form of the `SignalScene` canvas, from −16 to 176.
const DECK_HEIGHT = 14;
const STANCHIONS_PATH = createRange(9)
  .map(index => `M${index * 22 - 8} 0v-17`)
  .join('');

interface DeckProps {
  sceneHeight?: number;
}

/** An open deck and its guard rail, along the bottom of a `SignalScene`. */
export function Deck({ sceneHeight = SCENE_HEIGHT }: DeckProps) {
  const fittingColor = DECK_FITTING_COLORS[useTheme().name];
  return (
    <G transform={`translate(0 ${sceneHeight - DECK_HEIGHT})`}>
      <Path
        d={`M-16 -17h192M-16 -8h192${STANCHIONS_PATH}`}
        stroke={fittingColor}
        strokeWidth={1.1}
      />
      <Path d={`M-16 0h192v${DECK_HEIGHT}h-192Z`} fill={PAINT_COLORS.hull} />
      <Path d="M-16 0h192" stroke={fittingColor} strokeWidth={2} />
    </G>
  );
}

/** A `Deck` with a mast, from whose yardarm a halyard runs down at `halyardX`. */
export function SignalMast({
  sceneHeight = SCENE_HEIGHT,
  halyardX,
}: DeckProps & { halyardX: number }) {
  const fittingColor = DECK_FITTING_COLORS[useTheme().name];
  const footY = sceneHeight - DECK_HEIGHT / 2;
  const mastPath = `M-23.5 0h3L-18.5 ${footY - 3}h2v3h-11v-3h2Z`;
  return (
    <>
      <Deck sceneHeight={sceneHeight} />
      <G transform={`translate(${halyardX} 0)`}>
        <Path
          d={`M0 5V${footY}m-2 0h4M-22 14L-62 ${footY}`}
          stroke={PAINT_COLORS.black}
          strokeOpacity={0.7}
          strokeWidth={0.6}
        />
        <Path
          d="M-48 5H4M-34 5L-22 15L-10 5"
          fill="none"
          stroke={fittingColor}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
        <Path d={mastPath} fill={fittingColor} />
        <Shading d={mastPath} profile="round" />
      </G>
    </>
  );
}

/** The horizon as seen through the windows of the `Wheelhouse`. */
export const WHEELHOUSE_HORIZON_Y = 56;

/** The inside of a bridge: window frames, and a console on which equipment stands at y = 88. */
export function Wheelhouse() {
  return (
    <>
      <Path
        d="M-16 0h192v7h-192ZM-6 0h6l5 80h-6ZM54 0h5l1 80h-5ZM160 0h6l-5 80h-6ZM-16 76h192v40h-192Z"
        fill={PAINT_COLORS.hull}
      />
      <Path d="M-6 80H166L176 98H-16Z" fill={PAINT_COLORS.steel} />
      <Path
        d="M14 107h30M56 107h.1M66 107h.1M76 107h.1M104 107h42"
        stroke={PAINT_COLORS.steel}
        strokeOpacity={0.45}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}
