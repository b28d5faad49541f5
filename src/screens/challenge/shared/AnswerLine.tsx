import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

/** An option's text, marked as the correct one or as a wrong choice. */
export function AnswerLine({ text, isWrong }: { text: string; isWrong?: boolean }) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const label = isWrong ? `${t('mark.wrong')}: ${text}` : t('quiz:option.correct', { text });
  return (
    <View accessible aria-label={label} style={layout.tightRow}>
      <Icon
        name={isWrong ? 'close-circle-outline' : 'check-circle'}
        size={20}
        color={isWrong ? 'danger' : 'success'}
      />
      <AppText weight={isWrong ? 'regular' : 'semibold'} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
