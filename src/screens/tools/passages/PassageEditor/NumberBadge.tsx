import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/** The number of a waypoint or a leg. Unlike `Badge`, it widens to four digits. */
export function NumberBadge({ index }: { index: number }) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.badge]}>
      <AppText variant="subheading" weight="bold" color="primary" isCompact>
        {String(index + 1)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tint,
  },
}));
