import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemAt } from '../../domain/arrays';
import type { Question } from '../../domain/quiz/question';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { AnswerOption, type OptionStatus } from './AnswerOption';

/** Every index is into `options`, whatever the order shown. */
export interface AnswerOptionsProps {
  options: Question['options'];
  optionOrder: readonly number[];
  choice: number | null;
  /** Reveals the answer. */
  correctIndex?: number;
  /** Absent once the answer is final. */
  onChoose?(choice: number): void;
}

export function AnswerOptions({
  options,
  optionOrder,
  choice,
  correctIndex,
  onChoose,
}: AnswerOptionsProps) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  const letters = t('optionLetters').split(' ');

  function getStatus(optionIndex: number): OptionStatus {
    if (optionIndex === correctIndex) return 'correct';
    if (optionIndex !== choice) return 'idle';
    return correctIndex === undefined ? 'selected' : 'wrong';
  }

  return (
    <View role="radiogroup" aria-label={t('options')} style={layout.tightColumn}>
      {optionOrder.map((optionIndex, shownIndex) => (
        <AnswerOption
          key={optionIndex}
          letter={getItemAt(letters, shownIndex)}
          text={getText(getItemAt(options, optionIndex), 'text')}
          status={getStatus(optionIndex)}
          onPress={onChoose && (() => onChoose(optionIndex))}
        />
      ))}
    </View>
  );
}
