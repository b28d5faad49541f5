import { Circle, Path } from 'react-native-svg';
import { TRAINER_COLORS } from '../../../styles/trainerColors';
import { TrainerPicture } from './TrainerPicture';

const COLORS = TRAINER_COLORS.simulator;

/** The view over the bow, with a target on the starboard side. */
export function SimulatorPicture() {
  return (
    <TrainerPicture background={COLORS.background}>
      <Circle cx={30} cy={31} r={7} fill={COLORS.sun} />
      <Path
        d="M27 45h6M24 48h11M19 52h20M25 56h12M17 60h24M23 65h16M16 71h27"
        stroke={COLORS.sun}
        strokeOpacity={0.4}
        strokeWidth={1.4}
      />
      <Path d="M114 38h44v6h-40z" fill={COLORS.hull} />
      <Path d="M124 33h22v5h-22z" fill={COLORS.cargo} />
      <Path d="M148 28h7v10h-7z" fill={COLORS.paint} />
      <Path
        d="M109 29v-6h6M163 29v-6h-6M109 44v6h6M163 44v6h-6"
        fill="none"
        stroke={COLORS.marker}
        strokeWidth={1.8}
      />
      <Path
        d="M87 52C72 58 56 74 43 94H131C118 74 102 58 87 52Z"
        fill={COLORS.deck}
        stroke={COLORS.paint}
        strokeWidth={2}
      />
      <Path d="M78 63h18l4 6h-26zM72 72h30l5 8h-40zM65 83h44l6 9h-56z" fill={COLORS.hatch} />
      <Path d="M87 60V36M83 42h8" stroke={COLORS.paint} strokeWidth={1.6} />
      <Path d="M0 0h174v12H0z" fill={COLORS.compass} fillOpacity={0.75} />
      <Path d="M2.5 10.5H174" stroke={COLORS.paint} strokeWidth={3} strokeDasharray={[1, 6]} />
      <Path d="M2.5 7H174" stroke={COLORS.paint} strokeWidth={4} strokeDasharray={[1, 27]} />
      <Path d="M87 10l4 7h-8z" fill={COLORS.marker} />
    </TrainerPicture>
  );
}
