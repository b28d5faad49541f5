import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { questionSummaryCatalog } from '../../../catalog/questions';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import {
  DEFAULT_SELECTION,
  filterQuestions,
  type QuestionSelection,
} from '../../../domain/quiz/questionSelection';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { BilingualSwitch } from '../../shared/BilingualSwitch';
import { QuestionPicker } from '../../shared/questionPicker/QuestionPicker';

export function QuizBuilderScreen({ route }: StaticScreenProps<QuestionSelection | undefined>) {
  const { t } = useTranslation(['quizBuilder', 'quiz']);
  const startQuiz = useStartQuiz();
  const stats = useActiveSelector(state => state.questionStats);
  const [selection, setSelection] = useState(route.params ?? DEFAULT_SELECTION);
  const matchCount = filterQuestions(questionSummaryCatalog.listAll(), selection, stats).length;
  const questions = t('quiz:questionCount', {
    count: Math.min(matchCount, selection.questionCount),
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <AppText
            aria-live="polite"
            variant="caption"
            color={matchCount === 0 ? 'warning' : 'muted'}
            isCentered
            isCompact
          >
            {matchCount === 0
              ? t(`noMatch.${selection.history}`)
              : t('matchCount', { questions: t('quiz:questionCount', { count: matchCount }) })}
          </AppText>
          <Button
            label={t('start', { questions })}
            isDisabled={matchCount === 0}
            onPress={() => startQuiz({ mode: 'custom', selection })}
          />
        </>
      }
    >
      <QuestionPicker selection={selection} onChange={setSelection} stats={stats} />
      <ListGroup>
        <BilingualSwitch />
      </ListGroup>
    </Screen>
  );
}
