import { aboutMessages } from './messages/about';
import { anchorMessages } from './messages/anchor';
import { anchorAlarmMessages } from './messages/anchorAlarm';
import { anchorReadinessMessages } from './messages/anchorReadiness';
import { backupMessages } from './messages/backup';
import { booksMessages } from './messages/books';
import { buoysMessages } from './messages/buoys';
import { callFailureMessages } from './messages/callFailure';
import { celestialMessages } from './messages/celestial';
import { challengeMessages } from './messages/challenge';
import { commonMessages } from './messages/common';
import { converterMessages } from './messages/converter';
import { dailyForecastMessages } from './messages/dailyForecast';
import { debriefMessages } from './messages/debrief';
import { distressMessages } from './messages/distress';
import { errorLogMessages } from './messages/errorLog';
import { feedsMessages } from './messages/feeds';
import { fieldsMessages } from './messages/fields';
import { figuresMessages } from './messages/figures';
import { flagsMessages } from './messages/flags';
import { flashcardsMessages } from './messages/flashcards';
import { followingMessages } from './messages/following';
import { instructorMessages } from './messages/instructor';
import { interferenceMessages } from './messages/interference';
import { jammingMessages } from './messages/jamming';
import { lightsMessages } from './messages/lights';
import { locationMessages } from './messages/location';
import { manOverboardMessages } from './messages/manOverboard';
import { mapMessages } from './messages/map';
import { morseMessages } from './messages/morse';
import { notificationsMessages } from './messages/notifications';
import { oralMessages } from './messages/oral';
import { ownPositionMessages } from './messages/ownPosition';
import { passagesMessages } from './messages/passages';
import { planMessages } from './messages/plan';
import { plottingMessages } from './messages/plotting';
import { portsMessages } from './messages/ports';
import { problemMistakesMessages } from './messages/problemMistakes';
import { problemsMessages } from './messages/problems';
import { problemStepsMessages } from './messages/problemSteps';
import { problemTasksMessages } from './messages/problemTasks';
import { problemTermsMessages } from './messages/problemTerms';
import { quizMessages } from './messages/quiz';
import { quizBuilderMessages } from './messages/quizBuilder';
import { radarMessages } from './messages/radar';
import { recallMessages } from './messages/recall';
import { resultMessages } from './messages/result';
import { routeFilesMessages } from './messages/routeFiles';
import { rulesMessages } from './messages/rules';
import { satellitesMessages } from './messages/satellites';
import { seaStateMessages } from './messages/seaState';
import { settingsMessages } from './messages/settings';
import { shapesMessages } from './messages/shapes';
import { shellMessages } from './messages/shell';
import { shipMessages } from './messages/ship';
import { sightsMessages } from './messages/sights';
import { signalsTestMessages } from './messages/signalsTest';
import { simulatorMessages } from './messages/simulator';
import { soundsMessages } from './messages/sounds';
import { starFixMessages } from './messages/starFix';
import { statsMessages } from './messages/stats';
import { studyMessages } from './messages/study';
import { tidesMessages } from './messages/tides';
import { tideSourcesMessages } from './messages/tideSources';
import { toolsMessages } from './messages/tools';
import { unitsMessages } from './messages/units';
import { vhfMessages } from './messages/vhf';
import { weatherScalesMessages } from './messages/weatherScales';
import { windMessages } from './messages/wind';

/** Metro inlines imports, so a namespace's module loads when its function is first called. */
export const NAMESPACES = {
  about: () => aboutMessages,
  anchorAlarm: () => anchorAlarmMessages,
  anchorReadiness: () => anchorReadinessMessages,
  anchor: () => anchorMessages,
  backup: () => backupMessages,
  books: () => booksMessages,
  buoys: () => buoysMessages,
  callFailure: () => callFailureMessages,
  celestial: () => celestialMessages,
  challenge: () => challengeMessages,
  common: () => commonMessages,
  converter: () => converterMessages,
  dailyForecast: () => dailyForecastMessages,
  debrief: () => debriefMessages,
  distress: () => distressMessages,
  errorLog: () => errorLogMessages,
  feeds: () => feedsMessages,
  fields: () => fieldsMessages,
  figures: () => figuresMessages,
  flags: () => flagsMessages,
  flashcards: () => flashcardsMessages,
  following: () => followingMessages,
  instructor: () => instructorMessages,
  interference: () => interferenceMessages,
  jamming: () => jammingMessages,
  lights: () => lightsMessages,
  location: () => locationMessages,
  manOverboard: () => manOverboardMessages,
  map: () => mapMessages,
  morse: () => morseMessages,
  notifications: () => notificationsMessages,
  oral: () => oralMessages,
  signalsTest: () => signalsTestMessages,
  ownPosition: () => ownPositionMessages,
  passages: () => passagesMessages,
  plan: () => planMessages,
  plotting: () => plottingMessages,
  ports: () => portsMessages,
  problemMistakes: () => problemMistakesMessages,
  problems: () => problemsMessages,
  problemSteps: () => problemStepsMessages,
  problemTasks: () => problemTasksMessages,
  problemTerms: () => problemTermsMessages,
  quiz: () => quizMessages,
  quizBuilder: () => quizBuilderMessages,
  radar: () => radarMessages,
  routeFiles: () => routeFilesMessages,
  recall: () => recallMessages,
  result: () => resultMessages,
  rules: () => rulesMessages,
  satellites: () => satellitesMessages,
  seaState: () => seaStateMessages,
  settings: () => settingsMessages,
  shapes: () => shapesMessages,
  shell: () => shellMessages,
  ship: () => shipMessages,
  sights: () => sightsMessages,
  simulator: () => simulatorMessages,
  sounds: () => soundsMessages,
  starFix: () => starFixMessages,
  stats: () => statsMessages,
  study: () => studyMessages,
  tideSources: () => tideSourcesMessages,
  tides: () => tidesMessages,
  tools: () => toolsMessages,
  units: () => unitsMessages,
  vhf: () => vhfMessages,
  weatherScales: () => weatherScalesMessages,
  wind: () => windMessages,
};
