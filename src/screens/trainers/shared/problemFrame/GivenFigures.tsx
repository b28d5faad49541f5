import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

export interface GivenText {
  label: string;
  value: string;
}

interface GivenFiguresProps {
  givens: readonly GivenText[];
  surface: 'slate' | 'card';
}

/** A problem's stated figures. Each is as wide as its text, so that a position is never broken. */
export function GivenFigures({ givens, surface }: GivenFiguresProps) {
  const styles = useStyles();
  const isSlate = surface === 'slate';
  if (givens.length === 0) return null;
  return (
    <View testID={`${surface}-figures`} style={[styles.panel, styles[surface]]}>
      {givens.map(({ label, value }) => (
        <View key={label} accessible style={[styles.figure, !isSlate && styles.column]}>
          <AppText variant="micro" color={isSlate ? 'onSlateMuted' : 'muted'}>
            {label}
          </AppText>
          <AppText variant="subheading" color={isSlate ? 'onSlate' : 'text'}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  slate: {
    justifyContent: 'space-around',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.slate,
  },
  card: { backgroundColor: colors.card },
  figure: { flexShrink: 1 },
  column: { minWidth: '28%' },
}));
