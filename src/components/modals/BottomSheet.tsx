import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { AppModal } from './AppModal';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** For content that grows, which would otherwise move the title and its buttons. */
  isFullHeight?: boolean;
  /** Icon buttons shown before the close button. */
  actions?: ReactNode;
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  isFullHeight,
  actions,
  footer,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeWidth = useSafeAreaFrame().width - 2 * Math.max(insets.left, insets.right);
  const insetStyle = {
    maxWidth: Math.min(MAX_CONTENT_WIDTH, safeWidth),
    marginTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom,
  };
  return (
    <AppModal
      isVisible={isVisible}
      placement="bottom"
      onClose={onClose}
      style={[layout.contentWidth, styles.sheet, isFullHeight && styles.fullHeight, insetStyle]}
    >
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" isCompact style={styles.title}>
          {title}
        </AppText>
        {actions}
        <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  fullHeight: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.card },
}));
