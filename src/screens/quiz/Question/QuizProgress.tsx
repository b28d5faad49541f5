import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { countAnswers, type Quiz } from '../../../domain/quiz/quiz';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useAppDispatch } from '../../../hooks/useStore';
import { applyQuizDeadlines } from '../../../store/quiz/playQuiz';
import { layout } from '../../../styles/layout';
import { Countdown } from '../../shared/Countdown';

export function QuizProgress({ quiz }: { quiz: Quiz }) {
  const dispatch = useAppDispatch();
  const isTimed = quiz.config.mode === 'timed';
  return (
    <View style={[layout.row, isTimed && styles.countdownHeight]}>
      <View style={layout.fill}>
        <ProgressBar fraction={countAnswers(quiz) / quiz.items.length} />
      </View>
      {quiz.deadlineMs !== null && (
        <Countdown
          deadlineMs={quiz.deadlineMs}
          warningMs={isTimed ? 10 * SECOND_MS : 5 * MINUTE_MS}
          onExpire={() => dispatch(applyQuizDeadlines())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The options must not move when the countdown disappears after an answer.
  countdownHeight: { minHeight: 34 },
});
