import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { addDaysToDate } from '../../../../domain/timeZones';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';

export function DayStepper({ date, onChange }: { date: string; onChange(date: string): void }) {
  const { t } = useTranslation('celestial');
  const { language } = useLanguage();
  const backgroundColor = useTheme().colors.slate;
  return (
    <View style={[layout.row, { backgroundColor }]}>
      <IconButton
        icon="chevron-left"
        isRepeatable
        color="onSlate"
        label={t('previousDay')}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <AppText
        aria-live="polite"
        variant="subheading"
        color="onSlate"
        isCentered
        isCompact
        style={layout.fill}
      >
        {formatDate(date, 'weekdayDate', language)}
      </AppText>
      <IconButton
        icon="chevron-right"
        isRepeatable
        color="onSlate"
        label={t('nextDay')}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </View>
  );
}
