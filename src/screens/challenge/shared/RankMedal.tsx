import { View } from 'react-native';
import { layout } from '../../../styles/layout';
import { useTheme } from '../../../styles/theme';
import { StageText } from './StageText';
import { useStage } from './useStage';

const MEDAL_SIZE = 26;

/** A rank in a circle, which is a medal for one of the first three who has scored. */
export function RankMedal({ rank, hasScored }: { rank: number; hasScored: boolean }) {
  const { colors } = useTheme();
  const { scale, stageColors } = useStage();
  const size = MEDAL_SIZE * scale;
  const medalColor = hasScored ? stageColors.medals[rank - 1] : undefined;
  const backgroundColor = medalColor ?? colors.neutralTint;
  return (
    <View
      style={[layout.centered, { width: size, height: size, borderRadius: size, backgroundColor }]}
    >
      <StageText
        variant="label"
        weight="bold"
        isCompact
        style={{ color: medalColor ? stageColors.onMedal : colors.text }}
      >
        {rank}
      </StageText>
    </View>
  );
}
