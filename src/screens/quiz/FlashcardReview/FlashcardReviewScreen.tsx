import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import { findCardSchedule, type Grade } from '../../../domain/flashcards/cardSchedule';
import type { DeckId } from '../../../domain/flashcards/deck';
import { scheduleCard } from '../../../domain/flashcards/scheduleCard';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReviewQueue } from '../../../store/flashcards/flashcardSelectors';
import { gradeCard } from '../../../store/flashcards/gradeCard';
import { layout } from '../../../styles/layout';
import { GradeButtons } from '../../shared/GradeButtons';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { FlipCard } from './FlipCard';
import { ReviewSummary } from './ReviewSummary';

/** Without a `deckId`, it reviews all decks together. */
export function FlashcardReviewScreen({ route }: StaticScreenProps<{ deckId?: DeckId }>) {
  const { deckId } = route.params;
  const { t } = useTranslation('flashcards');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [grades, setGrades] = useState<Grade[]>([]);
  const [isFlipped, setIsFlipped] = useState(false);
  const scrollRef = useScrollReset(`${grades.length} ${isFlipped}`);
  // The time advances only with a grade, or a card that falls due would replace the one in view.
  const [queueTimeMs, setQueueTimeMs] = useState(Date.now);
  const queue = useAppSelector(state => selectReviewQueue(state, queueTimeMs, deckId));
  const [card] = queue.cards;
  const schedule = useAppSelector(state => card && findCardSchedule(state.cardSchedules, card));
  const title = deckId ? t(`deck.${deckId}`) : t('title');
  if (!card) return <ReviewSummary title={title} grades={grades} queue={queue} />;

  const flipCard = () => setIsFlipped(true);
  const submitGrade = (grade: Grade) => {
    haptics.playFeedback('selection');
    dispatch(gradeCard(card, grade));
    setGrades([...grades, grade]);
    setIsFlipped(false);
    setQueueTimeMs(Date.now());
  };

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      headerContent={
        <View style={layout.row}>
          <AppText variant="caption" color="muted" isCompact>
            {t('remainingCount', { count: queue.cards.length })}
          </AppText>
          <View style={layout.fill}>
            <ProgressBar fraction={grades.length / (grades.length + queue.cards.length)} />
          </View>
        </View>
      }
      footer={
        isFlipped ? (
          <GradeButtons
            getSchedule={(grade, nowMs) => scheduleCard(schedule, grade, nowMs)}
            onGrade={submitGrade}
          />
        ) : (
          <Button icon="rotate-3d-variant" label={t('showAnswer')} onPress={flipCard} />
        )
      }
    >
      <FlipCard isFlipped={isFlipped} onFlip={flipCard}>
        {isFlipped ? <CardBack card={card} /> : <CardFront card={card} />}
      </FlipCard>
    </Screen>
  );
}
