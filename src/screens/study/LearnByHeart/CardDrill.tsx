import { useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { getItemAt } from '../../../domain/arrays';
import type { Grade } from '../../../domain/flashcards/cardSchedule';
import { scheduleParagraph } from '../../../domain/flashcards/scheduleCard';
import type { Language } from '../../../domain/language';
import { gradeMistakes, listRounds } from '../../../domain/rules/recall/recallCard';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { GradeButtons } from '../../shared/GradeButtons';
import { ClozeRound } from './ClozeRound';
import { RecitationRound } from './RecitationRound';
import type { RoundPosition } from './RoundFrame';

interface CardDrillProps extends Pick<RoundPosition, 'card' | 'cardNumber' | 'cardCount'> {
  language: Language;
  onAnswer(): void;
  onGrade(grade: Grade): void;
}

/** Runs the rounds of one card. Mistakes grade a last round of blanks, and the cadet any other. */
export function CardDrill({ language, onAnswer, onGrade, ...cardPosition }: CardDrillProps) {
  const { card } = cardPosition;
  const { t } = useTranslation('recall');
  const schedule = useAppSelector(state => state.recallSchedules[language]?.[card.id]);
  const [roundIndex, setRoundIndex] = useState(0);
  const [mistakeCount, setMistakeCount] = useState(0);
  const [rounds] = useState(() => listRounds(card, schedule));
  const round = getItemAt(rounds, roundIndex);

  function recordAnswer(addedMistakeCount: number) {
    onAnswer();
    setMistakeCount(mistakeCount + addedMistakeCount);
  }

  function renderFinishedFooter() {
    if (roundIndex < rounds.length - 1) {
      return <Button label={t('nextRound')} onPress={() => setRoundIndex(roundIndex + 1)} />;
    }
    if (round !== 'terms') {
      return (
        <GradeButtons
          getSchedule={(grade, nowMs) => scheduleParagraph(schedule, grade, nowMs)}
          onGrade={onGrade}
        />
      );
    }
    const grade = gradeMistakes(mistakeCount);
    return (
      <>
        <AppText
          variant="label"
          color={grade === 'good' ? 'success' : 'warning'}
          isCentered
          isCompact
        >
          {t(`verdict.${grade}`)}
        </AppText>
        <Button label={t('continue')} onPress={() => onGrade(grade)} />
      </>
    );
  }

  const roundProps = {
    position: { ...cardPosition, round, roundNumber: roundIndex + 1, roundCount: rounds.length },
    language,
    finishedFooter: renderFinishedFooter(),
  };
  return round === 'terms' ? (
    <ClozeRound {...roundProps} onAnswer={recordAnswer} />
  ) : (
    <RecitationRound key={round} {...roundProps} onReveal={onAnswer} />
  );
}
