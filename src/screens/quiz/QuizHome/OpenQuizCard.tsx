import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { countAnswers, type Quiz } from '../../../domain/quiz/quiz';
import { MINUTE_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { applyQuizDeadlines } from '../../../store/quiz/playQuiz';
import { removeQuiz } from '../../../store/quiz/quizzesSlice';
import { layout } from '../../../styles/layout';
import { Countdown } from '../../shared/Countdown';
import { useQuizTitle } from '../shared/useQuizTitle';

export function OpenQuizCard({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = useQuizTitle(quiz.config);
  const isExam = quiz.config.mode === 'exam';
  const isFinished = quiz.finishedAtMs !== null;
  const answerCount = countAnswers(quiz);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="muted">
            {t('answerCount', { answerCount, totalCount: quiz.items.length })}
          </AppText>
        </View>
        {quiz.deadlineMs !== null && (
          <Countdown
            deadlineMs={quiz.deadlineMs}
            warningMs={MINUTE_MS}
            onExpire={() => dispatch(applyQuizDeadlines())}
          />
        )}
      </View>
      <ProgressBar fraction={answerCount / quiz.items.length} />
      <View style={layout.tightRow}>
        <Button
          label={t(isFinished ? 'seeResults' : 'resume')}
          onPress={() =>
            navigation.navigate(isFinished ? 'QuizResult' : 'Question', { quizId: quiz.id })
          }
          style={layout.fill}
        />
        {!isFinished && (
          <IconButton
            icon="delete-outline"
            color="muted"
            label={t('discardNamed', { title })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={t('discardTitle')}
        message={t(isExam ? 'discardExamMessage' : 'discardPracticeMessage')}
        confirmLabel={t('discard')}
        onConfirm={() => dispatch(removeQuiz(quiz.id))}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
