import { View } from 'react-native';
import { Touchable } from '../../../../components/common/Touchable';
import type { OptionStatus } from '../../../../components/quiz/AnswerOption';
import { getItemAt } from '../../../../domain/arrays';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { answerChallengeQuestion } from '../../../../store/challenge/playChallenge';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { useStage } from '../../shared/useStage';
import { RowTile, SquareTile } from './AnswerTile';
import { getCountedChoice, type RoundProps } from './roundProps';

/** Options within these limits take at most four lines of a square tile. */
const MAX_GRID_TEXT_LENGTH = 56;
const MAX_GRID_WORD_LENGTH = 15;
const OUTLINE_WIDTH = 2;

function fitsSquareTile(text: string): boolean {
  return (
    text.length <= MAX_GRID_TEXT_LENGTH &&
    text.split(' ').every(word => word.length <= MAX_GRID_WORD_LENGTH)
  );
}

export function AnswerTiles({ round }: Pick<RoundProps, 'round'>) {
  const { question, optionOrder, outcome, isSpectator } = round;
  const styles = useStyles();
  const { t } = useTranslation(['challenge', 'quiz']);
  const { getText } = useLanguage();
  const { haptics } = useServices();
  const { isLandscape, isNarrow } = useStage();
  const dispatch = useAppDispatch();
  const isHost = useActiveSelector(selectIsHost);
  const choice = getCountedChoice(round);
  const canAnswer = !isHost && !isSpectator && !outcome && choice === null;
  const texts = question.options.map(option => getText(option, 'text'));
  const isGrid = !isNarrow && !isLandscape && !outcome && texts.every(fitsSquareTile);
  const Tile = isGrid ? SquareTile : RowTile;
  // A lettered code flag would give away, or be mistaken for, the answer to a question on flags.
  const isAboutFlags = question.category === 'flags' || question.figure?.kind === 'flags';
  const hasFlags = useTheme().name !== 'night' && !isAboutFlags && !isNarrow;
  const answerCount = outcome?.choiceCounts.reduce((sum, choiceCount) => sum + choiceCount) || 1;

  function getStatus(optionIndex: number): OptionStatus {
    if (!outcome) return optionIndex === choice ? 'selected' : 'idle';
    if (optionIndex === outcome.correctIndex) return 'correct';
    return optionIndex === choice ? 'wrong' : 'other';
  }

  function chooseOption(optionIndex: number) {
    haptics.playFeedback('selection');
    dispatch(answerChallengeQuestion(optionIndex));
  }

  function renderOption(optionIndex: number, shownIndex: number) {
    const text = getItemAt(texts, optionIndex);
    const status = getStatus(optionIndex);
    const choiceCount = outcome?.choiceCounts[optionIndex];
    const spread =
      choiceCount === undefined ? undefined : { choiceCount, fraction: choiceCount / answerCount };
    const tile = (
      <Tile
        shownIndex={shownIndex}
        text={text}
        status={status}
        hasFlag={hasFlags}
        spread={spread}
      />
    );
    const style = [
      styles.option,
      isGrid && styles.halfWidth,
      (status === 'selected' || status === 'correct') && styles.outlined,
      status === 'idle' && choice !== null && styles.dimmed,
    ];
    if (canAnswer) {
      return (
        <Touchable
          key={optionIndex}
          role="radio"
          aria-label={text}
          aria-checked={false}
          onPress={() => chooseOption(optionIndex)}
          style={style}
        >
          {tile}
        </Touchable>
      );
    }
    const option =
      status === 'idle' || status === 'other' ? text : t(`quiz:option.${status}`, { text });
    return (
      <View
        key={optionIndex}
        accessible
        aria-label={
          spread ? t('spreadOption', { option, choiceCount: spread.choiceCount }) : option
        }
        style={style}
      >
        {tile}
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('quiz:options')}
      style={[styles.options, isGrid && styles.grid]}
    >
      {optionOrder.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexGrow: 1, marginHorizontal: -2 * OUTLINE_WIDTH },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  option: {
    flexGrow: 1,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.md + 2 * OUTLINE_WIDTH,
  },
  halfWidth: { width: '50%' },
  outlined: { borderColor: colors.text },
  dimmed: { opacity: 0.45 },
}));
