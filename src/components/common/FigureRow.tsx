import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

const SURFACE_COLORS = {
  card: { label: 'muted', value: 'text' },
  headerPanel: { label: 'onHeaderMuted', value: 'onHeader' },
  slate: { label: 'onSlateMuted', value: 'onSlate' },
} satisfies Partial<Record<ColorName, Record<'label' | 'value', ColorName>>>;

interface FigureRowProps {
  figures: readonly Figure[];
  surface?: keyof typeof SURFACE_COLORS;
}

/** Returns a figure as a screen reader speaks it. */
export function describeFigure({ label, value, unit = '' }: Figure): string {
  return `${label}: ${value} ${unit}`.trim();
}

/** Two to four readings side by side, each with a large value and a small unit. */
export function FigureRow({ figures, surface = 'card' }: FigureRowProps) {
  const backgroundColor = useTheme().colors[surface];
  const textColors = SURFACE_COLORS[surface];
  return (
    <View style={[styles.row, { backgroundColor }]}>
      {figures.map(({ label, value, unit = '' }, index) => (
        <View
          key={index}
          accessible
          aria-label={describeFigure({ label, value, unit })}
          style={styles.figure}
        >
          <AppText variant="caption" color={textColors.label} isCentered isCompact>
            {label}
          </AppText>
          <View style={styles.value}>
            <AppText variant="heading" color={textColors.value} isCentered isCompact>
              {value}
            </AppText>
            {unit !== '' && (
              <AppText variant="caption" color={textColors.value} isCompact>
                {unit}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  figure: { flex: 1, justifyContent: 'space-between' },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 3,
  },
});
