import { Circle, G, Path } from 'react-native-svg';
import { CHART_COLORS } from '../../../styles/constructionColors';
import { TrainerPicture } from './TrainerPicture';

const COLORS = CHART_COLORS.light;
const BACKGROUND = [
  [0, COLORS.paper],
  [1, COLORS.sea],
] as const;

/** A course-to-steer triangle on a chart. */
export function ProblemsPicture() {
  return (
    <TrainerPicture background={BACKGROUND}>
      <Path d="M62 0V92M124 0V92M0 62H174" stroke={COLORS.grid} strokeWidth={0.7} />
      <Path d="M-2 48Q26 40 42 24T96 -2H-2Z" fill={COLORS.sea} stroke={COLORS.grid} />
      <Path
        d="M-2 32L12 29L22 20L34 17L44 8L62 -2H-2Z"
        fill={COLORS.land}
        stroke={COLORS.coast}
        strokeWidth={0.8}
      />
      <Circle
        cx={148}
        cy={66}
        r={17}
        fill="none"
        stroke={COLORS.magenta}
        strokeWidth={2.5}
        strokeDasharray={[0.7, 2.3]}
      />
      <Path d="M148 54l2 10l10 2l-10 2l-2 10l-2 -10l-10 -2l10 -2z" fill={COLORS.magenta} />
      <G fill="none" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M34 44L148 22M86 30l6 2.8l-4.6 4.8M92 28.8l6 2.8l-4.6 4.8" stroke={COLORS.ink} />
        <Path
          d="M34 44L52 76M37 56l5.5 3l0.5 -6M40 61l5.5 3l0.5 -6M43 66l5.5 3l0.5 -6"
          stroke={COLORS.secondary}
        />
        <Path d="M52 76L148 22M96 47l6.5 0.6l-3 6" stroke={COLORS.primary} />
        <Path d="M34 44h.1M52 76h.1M148 22h.1" stroke={COLORS.ink} strokeWidth={6} />
        <Path d="M34 44h.1M52 76h.1M148 22h.1" stroke={COLORS.paper} strokeWidth={3.4} />
      </G>
    </TrainerPicture>
  );
}
