import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS_BY_THEME } from '../styles/colors';
import { RADIUS, SPACING } from '../styles/metrics';
import { ThemeContext, useTheme, type Theme } from '../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../styles/typography';

const MAX_WIDTH = 520;

/** The slate readout over the bottom of a map. Its children take the dark or the night theme. */
export function MapPanel({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const panelTheme = useMemo((): Theme => {
    const name = theme.name === 'night' ? 'night' : 'dark';
    const textScale = Math.min(theme.textScale, MAX_COMPACT_TEXT_SCALE);
    return { name, colors: COLORS_BY_THEME[name], textScale };
  }, [theme]);
  const colorStyle = { backgroundColor: theme.colors.slate, borderColor: panelTheme.colors.border };

  return (
    <View style={styles.overlay}>
      <View style={[styles.panel, colorStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ThemeContext value={panelTheme}>{children}</ThemeContext>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: '50%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.md,
  },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
