import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SegmentedProgress } from '../../../components/quiz/SegmentedProgress';
import { countAnswers, type Quiz } from '../../../domain/quiz/quiz';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { applyQuizDeadlines } from '../../../store/quiz/playQuiz';
import { layout } from '../../../styles/layout';
import { Countdown } from '../../shared/Countdown';

export function QuizProgress({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  return (
    <>
      <AppText variant="caption" color="muted" isCompact>
        {t('questionPosition', { position: quiz.currentIndex + 1, totalCount: quiz.items.length })}
      </AppText>
      <View style={layout.fill}>
        {/* Beside a countdown, the segments would be dots. */}
        {quiz.config.mode === 'timed' ? (
          <ProgressBar fraction={countAnswers(quiz) / quiz.items.length} />
        ) : (
          <SegmentedProgress doneCount={countAnswers(quiz)} totalCount={quiz.items.length} />
        )}
      </View>
      {quiz.deadlineMs !== null && (
        <Countdown
          deadlineMs={quiz.deadlineMs}
          warningMs={quiz.config.mode === 'timed' ? 10 * SECOND_MS : 5 * MINUTE_MS}
          onExpire={() => dispatch(applyQuizDeadlines())}
        />
      )}
    </>
  );
}
