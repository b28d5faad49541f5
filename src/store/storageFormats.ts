import { anchorFormat } from './anchor/anchorSlice';
import { readerSettingsFormat } from './books/readerSettingsSlice';
import { readingProgressFormat } from './books/readingProgressSlice';
import { savedChallengeFormat } from './challenge/savedChallengeSlice';
import { clockFormat } from './clock/clockSlice';
import { feedCacheFormat } from './feeds/feedCacheSlice';
import { cardSchedulesFormat } from './flashcards/cardSchedulesSlice';
import { morseDrillFormat } from './morse/morseDrillSlice';
import { morseSettingsFormat } from './morse/morseSettingsSlice';
import { oralSettingsFormat } from './oral/oralSettingsSlice';
import { oralFormat } from './oral/oralSlice';
import { passageDraftsFormat } from './passages/passageDraftsSlice';
import { passagesFormat } from './passages/passagesSlice';
import { plottingFormat } from './plotting/plottingSlice';
import { positionChoiceFormat } from './position/positionChoiceSlice';
import { activityFormat } from './progress/activitySlice';
import { attemptArchiveFormat, recentAttemptsFormat } from './progress/attemptLogSlices';
import { questionStatsFormat } from './progress/questionStatsSlice';
import { quizHistoryFormat } from './progress/quizHistorySlice';
import { streakFormat } from './progress/streakSlice';
import { studySettingsFormat } from './progress/studySettingsSlice';
import { trainerStatsFormat } from './progress/trainerStatsSlice';
import { quizzesFormat } from './quiz/quizzesSlice';
import { radarSettingsFormat } from './radar/radarSettingsSlice';
import { settingsFormat } from './settings/settingsSlice';
import { bookmarksFormat } from './study/bookmarksSlice';
import { readRulesFormat } from './study/readRulesSlice';
import { favouritePortsFormat } from './tides/favouritePortsSlice';
import { dailyForecastFormat } from './weather/dailyForecastSlice';

/** The slices that are stored on the device. */
export const STORAGE_FORMATS = [
  activityFormat,
  anchorFormat,
  attemptArchiveFormat,
  bookmarksFormat,
  cardSchedulesFormat,
  clockFormat,
  dailyForecastFormat,
  favouritePortsFormat,
  feedCacheFormat,
  morseDrillFormat,
  morseSettingsFormat,
  oralFormat,
  oralSettingsFormat,
  passageDraftsFormat,
  passagesFormat,
  plottingFormat,
  positionChoiceFormat,
  questionStatsFormat,
  quizHistoryFormat,
  quizzesFormat,
  radarSettingsFormat,
  readRulesFormat,
  readerSettingsFormat,
  readingProgressFormat,
  recentAttemptsFormat,
  savedChallengeFormat,
  settingsFormat,
  streakFormat,
  studySettingsFormat,
  trainerStatsFormat,
];
