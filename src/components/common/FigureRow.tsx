import { View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { LargeFigure, type Figure, type FigureSize } from './LargeFigure';
import { useIsTextLarge } from './useTextScale';

const SURFACE_COLORS = {
  none: { label: 'muted', value: 'text' },
  card: { label: 'muted', value: 'text' },
  headerPanel: { label: 'onHeaderMuted', value: 'onHeader' },
  slate: { label: 'onSlateMuted', value: 'onSlate' },
} satisfies Partial<Record<ColorName | 'none', Record<'label' | 'value', ColorName>>>;

interface FigureRowProps {
  figures: readonly Figure[];
  /** With `none`, the figures stand directly on a sheet or a picture, between dividers. */
  surface?: keyof typeof SURFACE_COLORS;
  size?: FigureSize;
}

/** Two to four readings side by side. With large text they wrap onto further rows. */
export function FigureRow({ figures, surface = 'card', size = 'small' }: FigureRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWrapped = useIsTextLarge();
  const textColors = SURFACE_COLORS[surface];
  const hasPanel = surface !== 'none';

  function getFigureStyle(index: number) {
    if (isWrapped) return figures.length === 4 ? styles.halfWidth : styles.figure;
    if (hasPanel) return styles.equalWidth;
    return index > 0 ? styles.divided : styles.figure;
  }

  return (
    <View
      style={[
        styles.row,
        isWrapped && styles.wrappedRow,
        hasPanel && [styles.panel, { backgroundColor: colors[surface] }],
      ]}
    >
      {figures.map((figure, index) => (
        <LargeFigure
          key={index}
          {...figure}
          size={size}
          color={figure.color ?? textColors.value}
          labelColor={textColors.label}
          isCentered={hasPanel}
          style={getFigureStyle(index)}
        />
      ))}
    </View>
  );
}

const FIGURE_STYLE = { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' } as const;

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrappedRow: { flexWrap: 'wrap', columnGap: SPACING.lg },
  panel: { padding: SPACING.md, borderRadius: RADIUS.md },
  figure: FIGURE_STYLE,
  halfWidth: { ...FIGURE_STYLE, minWidth: '45%' },
  equalWidth: { ...FIGURE_STYLE, flexBasis: 0 },
  divided: {
    ...FIGURE_STYLE,
    paddingStart: SPACING.md,
    borderStartWidth: 1,
    borderColor: colors.border,
  },
}));
