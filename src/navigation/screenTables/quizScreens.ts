import { AnswerReviewScreen } from '../../screens/quiz/AnswerReview/AnswerReviewScreen';
import { ExamIntroScreen } from '../../screens/quiz/ExamIntro/ExamIntroScreen';
import { QuestionScreen } from '../../screens/quiz/Question/QuestionScreen';
import { QuizResultScreen } from '../../screens/quiz/QuizResult/QuizResultScreen';
import { StatsScreen } from '../../screens/quiz/Stats/StatsScreen';
import type { ScreenTable } from '../screenTable';

export const quizScreens = {
  ExamIntro: { getComponent: () => ExamIntroScreen },
  Question: { getComponent: () => QuestionScreen, isFullScreen: true },
  QuizResult: { getComponent: () => QuizResultScreen },
  AnswerReview: { getComponent: () => AnswerReviewScreen },
  Stats: { getComponent: () => StatsScreen },
} satisfies ScreenTable;
