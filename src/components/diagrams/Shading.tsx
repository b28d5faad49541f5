import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { PAINT_COLORS } from '../../styles/markColors';
import { SCENE_COLORS } from '../../styles/vesselColors';
import { useSvgId } from './useSvgId';

/** At equal steps from left to right: the opacity of light if positive, and else that of shade. */
const PROFILES = {
  round: [0.02, 0.26, 0.01, -0.08, -0.2, -0.36],
  cloth: [-0.02, -0.11, 0, -0.01, -0.13, 0, -0.06],
};

interface ShadingProps {
  d: string;
  profile: keyof typeof PROFILES;
}

/** The fill of a `Shading`, for the `Defs` of a drawing that shades several shapes. */
export function ShadingGradient({ id, profile }: { id: string; profile: ShadingProps['profile'] }) {
  return (
    <LinearGradient id={id}>
      {PROFILES[profile].map((opacity, index, { length }) => (
        <Stop
          key={index}
          offset={index / (length - 1)}
          stopColor={opacity > 0 ? PAINT_COLORS.white : SCENE_COLORS.day.shade}
          stopOpacity={Math.abs(opacity)}
        />
      ))}
    </LinearGradient>
  );
}

/** Lights the painted shape `d` from the left, as the hulls are lit. It changes no hue. */
export function Shading({ d, profile }: ShadingProps) {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <ShadingGradient id={id} profile={profile} />
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
