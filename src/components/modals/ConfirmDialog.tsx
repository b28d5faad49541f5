import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { useWindowClass } from '../frame/pane';
import { AppModal } from './AppModal';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, icon, title, message, isDestructive, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  return (
    <AppModal
      isVisible={isVisible}
      placement="center"
      onClose={onCancel}
      style={[styles.dialog, isShort && styles.wideDialog]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {!isShort && (
          <View style={layout.centered}>
            <Badge icon={icon} size={56} tone={isDestructive ? 'danger' : 'primary'} />
          </View>
        )}
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
        {props.children}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label={props.confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={onConfirm}
        />
        <Button label={props.cancelLabel ?? t('cancel')} variant="text" onPress={onCancel} />
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '86%',
    maxWidth: 340,
    maxHeight: '84%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.page,
  },
  wideDialog: { maxWidth: 520 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
}));
