import { View } from 'react-native';
import { FigureRow } from '../../../components/common/FigureRow';
import type { Figure } from '../../../components/common/LargeFigure';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { Thumbnail } from '../../shared/Thumbnail';

const PICTURE_ASPECT_RATIO = 2.3;
const MIN_PART_WIDTH = 260;

interface TrainerSummaryProps {
  trainer: 'oral' | 'signals';
  figures: readonly Figure[];
}

/** A trainer's picture above the figures of its test or, where both fit, beside them. */
export function TrainerSummary({ trainer, figures }: TrainerSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.part}>
        <Thumbnail kind="trainer" id={trainer} isLarge aspectRatio={PICTURE_ASPECT_RATIO} />
      </View>
      <View style={styles.part}>
        <FigureRow surface="slate" figures={figures} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADIUS.md,
    backgroundColor: colors.slate,
  },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_PART_WIDTH },
}));
