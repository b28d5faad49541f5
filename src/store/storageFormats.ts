import { anchorFormat } from './anchor/anchorSlice';
import { readingProgressFormat } from './books/readingProgressSlice';
import { classReportsFormat } from './challenge/classReportsSlice';
import { questionSetsFormat } from './challenge/questionSetsSlice';
import { savedChallengeFormat } from './challenge/savedChallengeSlice';
import { clockFormat } from './clock/clockSlice';
import { draftsFormat } from './drafts/draftsSlice';
import { encounterRunsFormat } from './encounters/encounterRunsSlice';
import { feedCacheFormat } from './feeds/feedCacheSlice';
import { cardSchedulesFormat } from './flashcards/cardSchedulesSlice';
import { recallSchedulesFormat } from './flashcards/recallSchedulesSlice';
import { manOverboardFormat } from './manOverboard/manOverboardSlice';
import { morseDrillFormat } from './morse/morseDrillSlice';
import { oralFormat } from './oral/oralSlice';
import { followedPassageFormat } from './passages/followedPassageSlice';
import { passageDraftsFormat } from './passages/passageDraftsSlice';
import { passagesFormat } from './passages/passagesSlice';
import { dailyPlanFormat } from './plan/dailyPlanSlice';
import { plottingFormat } from './plotting/plottingSlice';
import { interferenceLogFormat } from './position/interferenceLogSlice';
import { ownPositionFormat } from './position/ownPositionSlice';
import { positionChoiceFormat } from './position/positionChoiceSlice';
import { LEGACY_SETTINGS_FORMATS } from './preferences/legacySettings';
import { preferencesFormat } from './preferences/preferencesSlice';
import { problemsFormat } from './problems/problemsSlice';
import { activityFormat } from './progress/activitySlice';
import { attemptArchiveFormat, recentAttemptsFormat } from './progress/attemptLogSlices';
import { questionStatsFormat } from './progress/questionStatsSlice';
import { quizHistoryFormat } from './progress/quizHistorySlice';
import { streakFormat } from './progress/streakSlice';
import { trainerStatsFormat } from './progress/trainerStatsSlice';
import { quizzesFormat } from './quiz/quizzesSlice';
import { gatewayFormat } from './shipData/gatewaySlice';
import { sightLogFormat } from './sights/sightLogSlice';
import { signalsTestsFormat } from './signalsTest/signalsTestsSlice';
import { bookmarksFormat } from './study/bookmarksSlice';
import { readRulesFormat } from './study/readRulesSlice';
import { favouritePortsFormat } from './tides/favouritePortsSlice';
import { ownStationsFormat } from './vhf/ownStationsSlice';
import { dailyForecastStatusFormat } from './weather/dailyForecastStatusSlice';

/** The slices that are stored on the device. */
export const STORAGE_FORMATS = [
  activityFormat,
  anchorFormat,
  attemptArchiveFormat,
  bookmarksFormat,
  cardSchedulesFormat,
  classReportsFormat,
  clockFormat,
  dailyForecastStatusFormat,
  dailyPlanFormat,
  draftsFormat,
  encounterRunsFormat,
  favouritePortsFormat,
  feedCacheFormat,
  gatewayFormat,
  interferenceLogFormat,
  manOverboardFormat,
  morseDrillFormat,
  oralFormat,
  signalsTestsFormat,
  ownPositionFormat,
  ownStationsFormat,
  followedPassageFormat,
  passageDraftsFormat,
  passagesFormat,
  plottingFormat,
  positionChoiceFormat,
  preferencesFormat,
  problemsFormat,
  questionStatsFormat,
  questionSetsFormat,
  quizHistoryFormat,
  quizzesFormat,
  readRulesFormat,
  readingProgressFormat,
  recallSchedulesFormat,
  recentAttemptsFormat,
  savedChallengeFormat,
  sightLogFormat,
  streakFormat,
  trainerStatsFormat,
];

/** Every format that the app reads, including those that it no longer writes. */
export const READABLE_FORMATS = [...STORAGE_FORMATS, ...LEGACY_SETTINGS_FORMATS];
