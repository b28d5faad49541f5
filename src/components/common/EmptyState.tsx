import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  title: string;
  message?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** The loading, empty, offline and error states of a screen or a section. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[layout.centered, styles.container]}>
      <View style={[layout.centered, styles.ring, styles.outerRing]}>
        <View style={[layout.centered, styles.ring, styles.middleRing]}>
          <View style={[layout.centered, styles.disc]}>
            {icon ? (
              <Icon name={icon} size={34} color="primary" />
            ) : (
              <ActivityIndicator color={colors.primary} />
            )}
          </View>
        </View>
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  ring: { borderWidth: 1, borderRadius: RADIUS.round },
  outerRing: { width: 144, height: 144, marginBottom: SPACING.sm, borderColor: colors.tint },
  middleRing: { width: 108, height: 108, borderColor: colors.border },
  disc: { width: 72, height: 72, borderRadius: RADIUS.round, backgroundColor: colors.tint },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.sm },
}));
