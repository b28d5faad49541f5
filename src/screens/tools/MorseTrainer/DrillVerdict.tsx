import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { VerdictPanel } from '../../../components/quiz/VerdictPanel';
import { MorseWords } from '../../../components/sounds/MorseWords';
import { getItemAt } from '../../../domain/arrays';
import { encodeMorse } from '../../../domain/morse/morseCode';
import type { MorseDrill } from '../../../domain/morse/morseDrill';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

interface DrillVerdictProps {
  /** Its current round must have an answer. */
  drill: MorseDrill;
  onChange(drill: MorseDrill): void;
}

export function DrillVerdict({ drill, onChange }: DrillVerdictProps) {
  const { t } = useTranslation('morse');
  const { groups, answers, roundIndex } = drill;
  const group = getItemAt(groups, roundIndex);
  const answer = getItemAt(answers, roundIndex);
  return (
    <VerdictPanel
      verdict={answer === group ? 'correct' : 'wrong'}
      caption={t('drill.sent')}
      action={{
        label: t(answers.length === groups.length ? 'drill.showScore' : 'drill.next'),
        onPress: () => onChange({ ...drill, roundIndex: roundIndex + 1 }),
      }}
    >
      <MorseWords words={encodeMorse(group)} />
      {answer !== group && (
        <View style={layout.tightRow}>
          <AppText>{t('drill.typed')}</AppText>
          <LanguageScope language="en">
            <AppText weight="semibold">{answer}</AppText>
          </LanguageScope>
        </View>
      )}
    </VerdictPanel>
  );
}
