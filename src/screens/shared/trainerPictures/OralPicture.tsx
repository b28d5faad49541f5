import { Circle, Ellipse, Path } from 'react-native-svg';
import { TRAINER_COLORS } from '../../../styles/trainerColors';
import { TrainerPicture } from './TrainerPicture';

const COLORS = TRAINER_COLORS.oral;

/** An examiner in uniform, speaking. */
export function OralPicture() {
  return (
    <TrainerPicture background={COLORS.background}>
      <Path d="M10 92Q12 70 36 66H60Q84 70 86 92Z" fill={COLORS.uniform} />
      <Path d="M38 65L48 88L58 65Z" fill={COLORS.white} />
      <Path
        d="M42 56h12v10l-6 4l-6 -4zM35 42a3 3 0 1 0 0 6h26a3 3 0 1 0 0 -6z"
        fill={COLORS.skinShade}
      />
      <Ellipse cx={48} cy={45} rx={13} ry={16} fill={COLORS.skin} />
      <Path
        d="M42.5 46.4v.6M53.5 46.4v.6"
        stroke={COLORS.features}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path
        d="M39.8 43.8q2.6 -1.4 5.2 -.4M51 43.4q2.6 -1 5.2 .4M46.8 51.4q1.2 .8 2.4 0M44.5 55q3.5 2 7 0"
        fill="none"
        stroke={COLORS.features}
        strokeWidth={1}
        strokeLinecap="round"
      />
      <Path
        d="M25 23Q48 6 71 23L63 32H33ZM98 18h54a12 12 0 0 1 12 12v20a12 12 0 0 1 -12 12h-54q-6 0 -9 -4l-11 1l8 -10v-19a12 12 0 0 1 12 -12z"
        fill={COLORS.white}
      />
      <Path
        d="M46 70h4l2 12l-4 8l-4 -8zM33 29h30v7h-30zM31 36h34Q48 48 31 36Z"
        fill={COLORS.uniform}
      />
      <Path d="M34 35h28" stroke={COLORS.braid} strokeWidth={1.5} />
      <Circle cx={48} cy={26} r={4} fill={COLORS.braid} />
      <Path
        d="M18 75L32 69M78 75L64 69"
        stroke={COLORS.braid}
        strokeWidth={5}
        strokeDasharray={[2.4, 1.6]}
      />
      <Path
        d="M99 37v6M105.5 33v14M112 28v24M118.5 34v12M125 26v28M131.5 31v18M138 36v8M144.5 30v20M151 35v10"
        stroke={COLORS.waveform}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </TrainerPicture>
  );
}
