import { combineSlices } from '@reduxjs/toolkit';
import { anchorSlice } from './anchor/anchorSlice';
import { liveAnchorSlice } from './anchor/liveAnchorSlice';
import { backupStatusSlice } from './backup/backupStatusSlice';
import { readerSettingsSlice } from './books/readerSettingsSlice';
import { readingProgressSlice } from './books/readingProgressSlice';
import { observationDraftSlice } from './celestial/observationDraftSlice';
import { liveChallengeSlice } from './challenge/liveChallengeSlice';
import { savedChallengeSlice } from './challenge/savedChallengeSlice';
import { clockSlice } from './clock/clockSlice';
import { feedApiSlice } from './feeds/feedApiSlice';
import { feedCacheSlice } from './feeds/feedCacheSlice';
import { cardSchedulesSlice } from './flashcards/cardSchedulesSlice';
import { morseDrillSlice } from './morse/morseDrillSlice';
import { morseSettingsSlice } from './morse/morseSettingsSlice';
import { routeRequestSlice } from './navigation/routeRequestSlice';
import { oralSettingsSlice } from './oral/oralSettingsSlice';
import { oralSlice } from './oral/oralSlice';
import { passageDraftsSlice } from './passages/passageDraftsSlice';
import { passagesSlice } from './passages/passagesSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { plottingSlice } from './plotting/plottingSlice';
import { positionChoiceSlice } from './position/positionChoiceSlice';
import { activitySlice } from './progress/activitySlice';
import { attemptArchiveSlice, recentAttemptsSlice } from './progress/attemptLogSlices';
import { questionStatsSlice } from './progress/questionStatsSlice';
import { quizHistorySlice } from './progress/quizHistorySlice';
import { streakSlice } from './progress/streakSlice';
import { studySettingsSlice } from './progress/studySettingsSlice';
import { trainerStatsSlice } from './progress/trainerStatsSlice';
import { quizzesSlice } from './quiz/quizzesSlice';
import { radarSettingsSlice } from './radar/radarSettingsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { bookmarksSlice } from './study/bookmarksSlice';
import { readRulesSlice } from './study/readRulesSlice';
import { favouritePortsSlice } from './tides/favouritePortsSlice';
import { dailyForecastSlice } from './weather/dailyForecastSlice';
import { dailyForecastStatusSlice } from './weather/dailyForecastStatusSlice';

export const reduceSlices = combineSlices(
  activitySlice,
  anchorSlice,
  attemptArchiveSlice,
  backupStatusSlice,
  bookmarksSlice,
  cardSchedulesSlice,
  clockSlice,
  dailyForecastSlice,
  dailyForecastStatusSlice,
  favouritePortsSlice,
  feedApiSlice,
  feedCacheSlice,
  liveAnchorSlice,
  liveChallengeSlice,
  morseDrillSlice,
  morseSettingsSlice,
  observationDraftSlice,
  oralSettingsSlice,
  oralSlice,
  passageDraftsSlice,
  passagesSlice,
  plottingSlice,
  positionChoiceSlice,
  questionStatsSlice,
  quizHistorySlice,
  quizzesSlice,
  radarSettingsSlice,
  readRulesSlice,
  readerSettingsSlice,
  readingProgressSlice,
  recentAttemptsSlice,
  routeRequestSlice,
  savedChallengeSlice,
  settingsSlice,
  storageStatusSlice,
  streakSlice,
  studySettingsSlice,
  trainerStatsSlice,
);
