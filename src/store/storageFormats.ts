import { attemptArchiveFormat, recentAttemptsFormat } from './progress/attemptLogSlices';
import { questionStatsFormat } from './progress/questionStatsSlice';
import { quizHistoryFormat } from './progress/quizHistorySlice';
import { streakFormat } from './progress/streakSlice';
import { quizzesFormat } from './quiz/quizzesSlice';
import { settingsFormat } from './settings/settingsSlice';
import { bookmarksFormat } from './study/bookmarksSlice';
import { readRulesFormat } from './study/readRulesSlice';

/** The slices that are stored on the device. */
export const STORAGE_FORMATS = [
  attemptArchiveFormat,
  bookmarksFormat,
  questionStatsFormat,
  quizHistoryFormat,
  quizzesFormat,
  readRulesFormat,
  recentAttemptsFormat,
  settingsFormat,
  streakFormat,
];
