import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
}));
