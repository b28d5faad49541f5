import { View } from 'react-native';
import type { THEME_PREFERENCES } from '../../../store/preferences/preferencesSchema';
import { COLORS_BY_THEME } from '../../../styles/colors';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';

/** A miniature page in the colours of `preference`. The automatic theme shows two. */
export function ThemePreview({ preference }: { preference: (typeof THEME_PREFERENCES)[number] }) {
  const styles = useStyles();
  // White and blue would spoil night vision.
  if (useTheme().name === 'night') return null;
  const themeNames = preference === 'system' ? (['light', 'dark'] as const) : [preference];
  return (
    <View style={styles.frame}>
      {themeNames.map(themeName => {
        const { page, header, text, primary } = COLORS_BY_THEME[themeName];
        return (
          <View
            key={themeName}
            style={[styles.page, { backgroundColor: page, borderColor: header }]}
          >
            <View style={[styles.textLine, { backgroundColor: text }]} />
            <View style={[styles.button, { backgroundColor: primary }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    width: 52,
    height: 40,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
  },
  page: { flex: 1, justifyContent: 'center', gap: SPACING.xs, padding: 5, borderTopWidth: 9 },
  textLine: { width: '65%', height: 3, borderRadius: RADIUS.round },
  button: { height: 8, borderRadius: 3 },
}));
