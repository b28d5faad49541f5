import { Circle, G, Path } from 'react-native-svg';
import { TRAINER_COLORS } from '../../../styles/trainerColors';
import { TrainerPicture } from './TrainerPicture';

const COLORS = TRAINER_COLORS.plotting;

/** Three echoes on a radar, their vector triangle and the closest point of approach. */
export function PlottingPicture() {
  return (
    <TrainerPicture background={COLORS.background}>
      <G fill="none" stroke={COLORS.graticule}>
        {[26, 52, 78, 104].map(radius => (
          <Circle key={radius} cx={70} cy={68} r={radius} />
        ))}
        <Path d="M70 0V92M0 68H174" />
      </G>
      <G fill="none" strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M148 14V58L108 26" stroke={COLORS.vector} />
        <Path d="M148 14L108 26" stroke={COLORS.relativeTrack} />
        <Path d="M108 26L18 53" stroke={COLORS.relativeTrack} strokeDasharray={[3, 5]} />
        <Path d="M70 68L61.6 39.9" stroke={COLORS.closestApproach} />
        <Path d="M148 14h.1M128 20h.1M108 26h.1" stroke={COLORS.echo} strokeWidth={7} />
        <Path d="M70 68h.1" stroke={COLORS.vector} strokeWidth={6} />
      </G>
    </TrainerPicture>
  );
}
