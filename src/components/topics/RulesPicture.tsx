import { G, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';
import { VesselPlan } from '../diagrams/VesselPlan';
import { PICTURE_ASPECT_RATIO } from './pictureSize';

/** A crossing situation: the give-way vessel turns to starboard and passes astern. */
export function RulesPicture() {
  const { colors } = useTheme();
  return (
    <Diagram
      width={174}
      height={174 / PICTURE_ASPECT_RATIO}
      style={{ backgroundColor: colors.tint }}
    >
      <G fill="none" strokeWidth={2} strokeDasharray={[5, 4]}>
        <Path d="M92 18H28" stroke={colors.primary} />
        <Path d="M58 44C60 30 110 40 132 32Q146 26 146 8" stroke={colors.accent} />
      </G>
      <VesselPlan x={108} y={18} headingDeg={270} length={32} color={colors.primary} />
      <VesselPlan x={58} y={59} headingDeg={0} length={32} color={colors.accent} />
    </Diagram>
  );
}
