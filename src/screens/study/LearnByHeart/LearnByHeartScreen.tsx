import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { listRecallCards } from '../../../catalog/recallCards';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import type { Grade } from '../../../domain/flashcards/cardSchedule';
import type { Language } from '../../../domain/language';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { getRecallRuleId, type RecallCard } from '../../../domain/rules/recall/recallCard';
import {
  buildRecallQueue,
  listDueCardIds,
  type RecallSchedules,
} from '../../../domain/rules/recall/recallQueue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { gradeParagraph } from '../../../store/flashcards/gradeParagraph';
import { RuleFigure } from '../shared/RuleFigure';
import { CardDrill } from './CardDrill';

/** With `includesAllDue`, the due paragraphs of every other rule come first. */
type LearnByHeartParams = { ruleId: string; includesAllDue?: boolean };

function createQueue(
  { ruleId, includesAllDue }: LearnByHeartParams,
  language: Language,
  schedules: RecallSchedules,
): RecallCard[] {
  const nowMs = Date.now();
  const dueRuleIds = includesAllDue ? listDueCardIds(schedules, nowMs).map(getRecallRuleId) : [];
  const cards = [...new Set([...dueRuleIds, ruleId])].flatMap(id => listRecallCards(id, language));
  return buildRecallQueue(cards, ruleId, schedules, nowMs);
}

interface RecallSessionProps {
  params: LearnByHeartParams;
  textLanguage: Language;
  onAnswer(): void;
}

function RecallSession({ params, textLanguage, onAnswer }: RecallSessionProps) {
  const { ruleId } = params;
  const { t } = useTranslation(['recall', 'flashcards']);
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const schedules = useAppSelector(state => state.recallSchedules[textLanguage]) ?? {};
  const [queue, setQueue] = useState(() => createQueue(params, textLanguage, schedules));
  const [index, setIndex] = useState(0);
  const card = queue[index];

  function submitGrade(gradedCard: RecallCard, grade: Grade) {
    dispatch(gradeParagraph(gradedCard.id, textLanguage, grade));
    if (grade === 'again') setQueue([...queue, gradedCard]);
    setIndex(index + 1);
  }

  if (card) {
    return (
      <CardDrill
        key={index}
        card={card}
        cardNumber={index + 1}
        cardCount={queue.length}
        language={textLanguage}
        onAnswer={onAnswer}
        onGrade={grade => submitGrade(card, grade)}
      />
    );
  }

  const ruleCards = listRecallCards(ruleId, textLanguage);
  const nextDueAtMs = Math.min(...ruleCards.flatMap(({ id }) => schedules[id]?.dueAtMs ?? []));

  function repeatRule() {
    setQueue(ruleCards);
    setIndex(0);
  }

  return (
    <Screen
      title={`${t('title')} · ${formatCitation({ ruleId }, language)}`}
      figure={<RuleFigure ruleId={ruleId} aspectRatio={SCENE_ASPECT_RATIO} />}
      figureAspectRatio={SCENE_ASPECT_RATIO}
      footer={<Button label={t('done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="check-bold"
        title={t('finishedTitle')}
        message={t('flashcards:nextReview', {
          date: formatDate(nextDueAtMs, 'weekdayDate', language),
        })}
      >
        <Button variant="tonal" label={t('repeat')} onPress={repeatRule} />
      </EmptyState>
    </Screen>
  );
}

export function LearnByHeartScreen({ route }: StaticScreenProps<LearnByHeartParams>) {
  const { questionLanguage } = useQuestionLanguages();
  // Each language has its own schedules, so a session keeps the language of its first answer.
  const [answeredLanguage, setAnsweredLanguage] = useState<Language>();
  const textLanguage = answeredLanguage ?? questionLanguage;
  return (
    <RecallSession
      key={textLanguage}
      params={route.params}
      textLanguage={textLanguage}
      onAnswer={() => setAnsweredLanguage(textLanguage)}
    />
  );
}
