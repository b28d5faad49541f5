import type { StaticScreenProps } from '@react-navigation/native';
import { QuizGate } from '../shared/QuizGate';
import { QuizResult } from './QuizResult';

export function QuizResultScreen({ route }: StaticScreenProps<{ quizId: string }>) {
  return <QuizGate quizId={route.params.quizId}>{quiz => <QuizResult quiz={quiz} />}</QuizGate>;
}
