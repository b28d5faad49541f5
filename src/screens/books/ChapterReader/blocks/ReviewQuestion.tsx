import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Pill } from '../../../../components/common/Pill';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';

interface ReviewQuestionProps {
  question: ReactNode;
  answer: ReactNode;
  /** Shows the answer regardless, so that every counted search match can be seen. */
  hasMatchInAnswer?: boolean;
}

export function ReviewQuestion({ question, answer, hasMatchInAnswer }: ReviewQuestionProps) {
  const { t } = useTranslation('books');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Card>
      <AppText variant="reading" weight="semibold">
        {question}
      </AppText>
      {!hasMatchInAnswer && (
        <View style={layout.wrappedRow}>
          <Pill
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hideAnswer' : 'showAnswer')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
      {(isRevealed || hasMatchInAnswer) && <AppText variant="reading">{answer}</AppText>}
    </Card>
  );
}
