import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

const PURPOSES = [
  { name: 'anchor', icon: 'anchor' },
  { name: 'radar', icon: 'radar' },
  { name: 'weather', icon: 'weather-sunset' },
] as const;

interface LocationPromptProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Explains the permission before the system's prompt, which iOS shows only once. */
export function LocationPrompt(dialogProps: LocationPromptProps) {
  const { t } = useTranslation('location');
  return (
    <ConfirmDialog
      icon="crosshairs-gps"
      title={t('prompt.title')}
      message={t('prompt.message')}
      confirmLabel={t('prompt.continue')}
      cancelLabel={t('prompt.notNow')}
      {...dialogProps}
    >
      {PURPOSES.map(({ name, icon }) => (
        <View key={name} style={layout.row}>
          <Icon name={icon} color="primary" />
          <AppText variant="label" style={layout.fill}>
            {t(`prompt.${name}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted" isCentered>
        {t('prompt.privacy')}
      </AppText>
    </ConfirmDialog>
  );
}
