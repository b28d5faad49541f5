import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../domain/arrays';
import type { Question } from '../../domain/quiz/question';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { useTextScale } from '../common/useTextScale';
import { usePane } from '../frame/pane';
import { AnswerOption, type OptionStatus } from './AnswerOption';

/** Options within these limits take at most three lines of a half-width cell. */
const MIN_GRID_PANE_WIDTH = 360;
const MAX_GRID_TEXT_LENGTH = 36;
const MAX_GRID_WORD_LENGTH = 13;
/** Options of this length, such as figures, fit one line of a cell in a larger size. */
const MAX_SHORT_TEXT_LENGTH = 10;

/** Every index is into `options`, whatever the order shown. */
export interface AnswerOptionsProps {
  options: Question['options'];
  optionOrder: readonly number[];
  choice: number | null;
  /** Reveals the answer. */
  correctIndexes?: readonly number[];
  /** Absent once the answer is final. */
  onChoose?(choice: number): void;
  /** For a question that has a tall page to itself: even short options take a row each. */
  isSpacious?: boolean;
}

function fitsGridCell(text: string): boolean {
  return (
    text.length <= MAX_GRID_TEXT_LENGTH &&
    text.split(' ').every(word => word.length <= MAX_GRID_WORD_LENGTH)
  );
}

export function AnswerOptions({
  options,
  optionOrder,
  choice,
  correctIndexes,
  onChoose,
  isSpacious,
}: AnswerOptionsProps) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  const letters = t('optionLetters').split(' ');
  const texts = options.map(option => getText(option, 'text'));
  const isGrid =
    usePane().width / useTextScale() >= MIN_GRID_PANE_WIDTH &&
    !isSpacious &&
    texts.every(fitsGridCell);
  const gridVariant = texts.every(text => text.length <= MAX_SHORT_TEXT_LENGTH)
    ? 'heading'
    : 'label';

  function getStatus(optionIndex: number): OptionStatus {
    if (!correctIndexes) return optionIndex === choice ? 'selected' : 'idle';
    if (correctIndexes.includes(optionIndex)) return 'correct';
    return optionIndex === choice ? 'wrong' : 'other';
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('options')}
      style={[layout.tightColumn, isGrid && styles.grid]}
    >
      {optionOrder.map((optionIndex, shownIndex) => (
        <AnswerOption
          key={optionIndex}
          letter={getItemAt(letters, shownIndex)}
          text={getItemAt(texts, optionIndex)}
          status={getStatus(optionIndex)}
          isHalfWidth={isGrid}
          variant={isGrid ? gridVariant : 'body'}
          onPress={onChoose && (() => onChoose(optionIndex))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
