import { combineSlices } from '@reduxjs/toolkit';
import { anchorSlice } from './anchor/anchorSlice';
import { liveAnchorSlice } from './anchor/liveAnchorSlice';
import { backupStatusSlice } from './backup/backupStatusSlice';
import { readingProgressSlice } from './books/readingProgressSlice';
import { classReportsSlice } from './challenge/classReportsSlice';
import { liveChallengeSlice } from './challenge/liveChallengeSlice';
import { questionSetsSlice } from './challenge/questionSetsSlice';
import { savedChallengeSlice } from './challenge/savedChallengeSlice';
import { clockSlice } from './clock/clockSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { encounterRunsSlice } from './encounters/encounterRunsSlice';
import { feedApiSlice } from './feeds/feedApiSlice';
import { feedCacheSlice } from './feeds/feedCacheSlice';
import { cardSchedulesSlice } from './flashcards/cardSchedulesSlice';
import { recallSchedulesSlice } from './flashcards/recallSchedulesSlice';
import { manOverboardSlice } from './manOverboard/manOverboardSlice';
import { morseDrillSlice } from './morse/morseDrillSlice';
import { routeRequestSlice } from './navigation/routeRequestSlice';
import { oralSlice } from './oral/oralSlice';
import { followedPassageSlice } from './passages/followedPassageSlice';
import { passageDraftsSlice } from './passages/passageDraftsSlice';
import { passagesSlice } from './passages/passagesSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { dailyPlanSlice } from './plan/dailyPlanSlice';
import { plottingSlice } from './plotting/plottingSlice';
import { interferenceLogSlice } from './position/interferenceLogSlice';
import { ownPositionSlice } from './position/ownPositionSlice';
import { positionChoiceSlice } from './position/positionChoiceSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { problemsSlice } from './problems/problemsSlice';
import { activitySlice } from './progress/activitySlice';
import { attemptArchiveSlice, recentAttemptsSlice } from './progress/attemptLogSlices';
import { questionStatsSlice } from './progress/questionStatsSlice';
import { quizHistorySlice } from './progress/quizHistorySlice';
import { streakSlice } from './progress/streakSlice';
import { trainerStatsSlice } from './progress/trainerStatsSlice';
import { quizzesSlice } from './quiz/quizzesSlice';
import { gatewaySlice } from './shipData/gatewaySlice';
import { sightLogSlice } from './sights/sightLogSlice';
import { signalsTestsSlice } from './signalsTest/signalsTestsSlice';
import { bookmarksSlice } from './study/bookmarksSlice';
import { readRulesSlice } from './study/readRulesSlice';
import { favouritePortsSlice } from './tides/favouritePortsSlice';
import { ownStationsSlice } from './vhf/ownStationsSlice';
import { dailyForecastStatusSlice } from './weather/dailyForecastStatusSlice';

export const reduceSlices = combineSlices(
  activitySlice,
  anchorSlice,
  attemptArchiveSlice,
  backupStatusSlice,
  bookmarksSlice,
  cardSchedulesSlice,
  classReportsSlice,
  clockSlice,
  dailyForecastStatusSlice,
  dailyPlanSlice,
  draftsSlice,
  encounterRunsSlice,
  favouritePortsSlice,
  ownStationsSlice,
  feedApiSlice,
  feedCacheSlice,
  gatewaySlice,
  interferenceLogSlice,
  liveAnchorSlice,
  liveChallengeSlice,
  manOverboardSlice,
  morseDrillSlice,
  oralSlice,
  signalsTestsSlice,
  ownPositionSlice,
  followedPassageSlice,
  passageDraftsSlice,
  passagesSlice,
  plottingSlice,
  positionChoiceSlice,
  preferencesSlice,
  problemsSlice,
  questionStatsSlice,
  questionSetsSlice,
  quizHistorySlice,
  quizzesSlice,
  readRulesSlice,
  readingProgressSlice,
  recallSchedulesSlice,
  recentAttemptsSlice,
  routeRequestSlice,
  savedChallengeSlice,
  sightLogSlice,
  storageStatusSlice,
  streakSlice,
  trainerStatsSlice,
);
