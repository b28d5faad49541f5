import { View } from 'react-native';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../../styles/typography';
import { AppText } from '../../common/AppText';
import { useIsTextLarge, useTextScale } from '../../common/useTextScale';

/** In a narrower cell, a caption can take two lines. */
const MIN_ONE_LINE_CELL_WIDTH = 120;

/** A value and the words that continue it, such as "43 min" and "of 60 allowed". */
export interface ResultFigure {
  value: string;
  caption: string;
  isImprovement?: boolean;
}

/** Estimates the height of the row of `figures`, so that the scene is drawn before any layout. */
export function useFiguresHeight(figures: readonly ResultFigure[], width: number): number {
  const { language } = useLanguage();
  const scale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const captionLineCount = width < figures.length * MIN_ONE_LINE_CELL_WIDTH * scale ? 2 : 1;
  const { heading, caption } = TEXT_VARIANTS;
  return (heading.lineHeights[language] + captionLineCount * caption.lineHeights[language]) * scale;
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
