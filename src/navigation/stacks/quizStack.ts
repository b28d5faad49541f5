import { ChallengeHomeScreen } from '../../screens/challenge/ChallengeHome/ChallengeHomeScreen';
import { ClassReportScreen } from '../../screens/challenge/ClassReport/ClassReportScreen';
import { PastClassesScreen } from '../../screens/challenge/PastClasses/PastClassesScreen';
import { AnswerReviewScreen } from '../../screens/quiz/AnswerReview/AnswerReviewScreen';
import { ExamIntroScreen } from '../../screens/quiz/ExamIntro/ExamIntroScreen';
import { FlashcardDecksScreen } from '../../screens/quiz/FlashcardDecks/FlashcardDecksScreen';
import { FlashcardReviewScreen } from '../../screens/quiz/FlashcardReview/FlashcardReviewScreen';
import { QuestionScreen } from '../../screens/quiz/Question/QuestionScreen';
import { QuizBuilderScreen } from '../../screens/quiz/QuizBuilder/QuizBuilderScreen';
import { QuizHomeScreen } from '../../screens/quiz/QuizHome/QuizHomeScreen';
import { QuizResultScreen } from '../../screens/quiz/QuizResult/QuizResultScreen';
import { StatsScreen } from '../../screens/quiz/Stats/StatsScreen';
import { LightsDrillScreen } from '../../screens/trainers/LightsDrill/LightsDrillScreen';
import { NavigationProblemScreen } from '../../screens/trainers/NavigationProblem/NavigationProblemScreen';
import { OralHomeScreen } from '../../screens/trainers/OralHome/OralHomeScreen';
import { OralSessionScreen } from '../../screens/trainers/OralSession/OralSessionScreen';
import { PaperSolutionScreen } from '../../screens/trainers/PaperSolution/PaperSolutionScreen';
import { ProblemListScreen } from '../../screens/trainers/ProblemList/ProblemListScreen';
import { ProblemPaperScreen } from '../../screens/trainers/ProblemPaper/ProblemPaperScreen';
import { RadarPlottingScreen } from '../../screens/trainers/RadarPlotting/RadarPlottingScreen';
import { SignalsHomeScreen } from '../../screens/trainers/SignalsHome/SignalsHomeScreen';
import { SignalsTestScreen } from '../../screens/trainers/SignalsTest/SignalsTestScreen';
import { EncounterBridgeScreen } from '../../screens/trainers/simulator/EncounterBridge/EncounterBridgeScreen';
import { EncounterBriefingScreen } from '../../screens/trainers/simulator/EncounterBriefing/EncounterBriefingScreen';
import { EncounterDebriefScreen } from '../../screens/trainers/simulator/EncounterDebrief/EncounterDebriefScreen';
import { EncounterListScreen } from '../../screens/trainers/simulator/EncounterList/EncounterListScreen';
import type { ScreenTable } from '../screenTable';

export const quizScreens = {
  QuizHome: { getComponent: () => QuizHomeScreen },
  ChallengeHome: { getComponent: () => ChallengeHomeScreen, isFullScreen: true },
  PastClasses: { getComponent: () => PastClassesScreen, awaitedData: 'classes' },
  ClassReport: {
    getComponent: () => ClassReportScreen,
    isFullScreen: true,
    awaitedData: 'classes',
  },
} satisfies ScreenTable;

export const linkedQuizScreens = {
  ExamIntro: { getComponent: () => ExamIntroScreen },
  QuizBuilder: { getComponent: () => QuizBuilderScreen },
  Question: { getComponent: () => QuestionScreen, isFullScreen: true },
  QuizResult: { getComponent: () => QuizResultScreen, isFullScreen: true },
  AnswerReview: { getComponent: () => AnswerReviewScreen },
  Stats: { getComponent: () => StatsScreen, awaitedData: 'progress' },
  FlashcardDecks: { getComponent: () => FlashcardDecksScreen },
  FlashcardReview: { getComponent: () => FlashcardReviewScreen, isFullScreen: true },
  LightsDrill: { getComponent: () => LightsDrillScreen, isFullScreen: true },
  OralHome: { getComponent: () => OralHomeScreen },
  OralSession: { getComponent: () => OralSessionScreen, isFullScreen: true },
  ProblemList: { getComponent: () => ProblemListScreen },
  NavigationProblem: { getComponent: () => NavigationProblemScreen, isFullScreen: true },
  ProblemPaper: { getComponent: () => ProblemPaperScreen, isFullScreen: true },
  PaperSolution: { getComponent: () => PaperSolutionScreen, isFullScreen: true },
  RadarPlotting: {
    getComponent: () => RadarPlottingScreen,
    isFullScreen: true,
    awaitedData: 'progress',
  },
  SignalsHome: { getComponent: () => SignalsHomeScreen },
  SignalsTest: { getComponent: () => SignalsTestScreen, isFullScreen: true },
  EncounterList: { getComponent: () => EncounterListScreen, awaitedData: 'progress' },
  EncounterBriefing: {
    getComponent: () => EncounterBriefingScreen,
    isFullScreen: true,
    awaitedData: 'progress',
  },
  EncounterBridge: {
    getComponent: () => EncounterBridgeScreen,
    isFullScreen: true,
    awaitedData: 'progress',
  },
  EncounterDebrief: { getComponent: () => EncounterDebriefScreen, isFullScreen: true },
} satisfies ScreenTable;
