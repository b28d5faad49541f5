import type { StaticScreenProps } from '@react-navigation/native';
import { QuizGate } from '../shared/QuizGate';
import { QuizPlayer } from './QuizPlayer';

export function QuestionScreen({ route }: StaticScreenProps<{ quizId: string }>) {
  return <QuizGate quizId={route.params.quizId}>{quiz => <QuizPlayer quiz={quiz} />}</QuizGate>;
}
