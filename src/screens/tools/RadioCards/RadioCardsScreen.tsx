import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import { RadioCallCards } from '../shared/RadioCallCards';

export function RadioCardsScreen() {
  const { t } = useTranslation(['vhf', 'tools']);
  return (
    <Screen title={t('tools:tool.RadioCards')}>
      <RadioCallCards />
      <AppText variant="caption" color="muted">
        {t('regulations')}
      </AppText>
    </Screen>
  );
}
