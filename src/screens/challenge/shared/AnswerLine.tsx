import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

interface AnswerLineProps {
  text: string;
  caption?: string;
  isWrong?: boolean;
}

/** An option's text, marked as the correct one or as a wrong choice. */
export function AnswerLine({ text, caption, isWrong }: AnswerLineProps) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const label = isWrong ? `${t('mark.wrong')}: ${text}` : t('quiz:option.correct', { text });
  return (
    <View accessible aria-label={caption ? `${label}. ${caption}` : label} style={layout.tightRow}>
      <Icon
        name={isWrong ? 'close-circle-outline' : 'check-circle'}
        size={20}
        color={isWrong ? 'danger' : 'success'}
      />
      <View style={layout.fill}>
        <AppText weight={isWrong ? 'regular' : 'semibold'}>{text}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}
