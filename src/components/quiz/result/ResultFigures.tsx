import { View } from 'react-native';
import { SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { AppText } from '../../common/AppText';
import { useIsTextLarge } from '../../common/useTextScale';

/** A value and the words that continue it, such as "43 min" and "of 60 allowed". */
export interface ResultFigure {
  value: string;
  caption: string;
  isImprovement?: boolean;
}

export function ResultFigures({ figures }: { figures: readonly ResultFigure[] }) {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  return (
    <View style={!isStacked && styles.row}>
      {figures.map(({ value, caption, isImprovement }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${value} ${caption}`}
          style={isStacked ? styles.line : [styles.cell, index > 0 && styles.divided]}
        >
          <AppText
            variant="heading"
            color={isImprovement ? 'success' : 'text'}
            isCompact={!isStacked}
            isCentered={!isStacked}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color={isStacked ? 'muted' : 'onHeaderMuted'}
            isCompact={!isStacked}
            isCentered={!isStacked}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  divided: { borderStartWidth: 1, borderColor: colors.track },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
