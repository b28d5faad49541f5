import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaletteScope } from '../../components/frame/PaletteScope';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

/** An instrument's face on an ordinary page. Its children have the dark palette. */
export function ReadoutPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <PaletteScope palette="dark">{children}</PaletteScope>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.slate,
  },
}));
