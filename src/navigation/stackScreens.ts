import { anchorScreens } from './screenTables/anchorScreens';
import { bookScreens } from './screenTables/bookScreens';
import { celestialScreens } from './screenTables/celestialScreens';
import { challengeScreens } from './screenTables/challengeScreens';
import { converterScreens } from './screenTables/converterScreens';
import { flashcardScreens } from './screenTables/flashcardScreens';
import { jammingScreens } from './screenTables/jammingScreens';
import { lightScreens } from './screenTables/lightScreens';
import { markScreens } from './screenTables/markScreens';
import { morseScreens } from './screenTables/morseScreens';
import { oralScreens } from './screenTables/oralScreens';
import { passageScreens } from './screenTables/passageScreens';
import { plottingScreens } from './screenTables/plottingScreens';
import { quizScreens } from './screenTables/quizScreens';
import { radarScreens } from './screenTables/radarScreens';
import { ruleScreens } from './screenTables/ruleScreens';
import { satelliteScreens } from './screenTables/satelliteScreens';
import { simulatorScreens } from './screenTables/simulatorScreens';
import { soundScreens } from './screenTables/soundScreens';
import { tideScreens } from './screenTables/tideScreens';
import { vhfScreens } from './screenTables/vhfScreens';
import { weatherScreens } from './screenTables/weatherScreens';
import { windScreens } from './screenTables/windScreens';

/** Links lead to these from several tabs. Each stack has them, so that Back returns to the link. */
export const linkedScreens = {
  ...bookScreens,
  ...flashcardScreens,
  ...lightScreens,
  ...markScreens,
  ...oralScreens,
  ...plottingScreens,
  ...quizScreens,
  ...ruleScreens,
  ...simulatorScreens,
  ...soundScreens,
};

export const quizTabScreens = {
  ...challengeScreens,
};

export const toolsTabScreens = {
  ...anchorScreens,
  ...celestialScreens,
  ...converterScreens,
  ...jammingScreens,
  ...morseScreens,
  ...passageScreens,
  ...radarScreens,
  ...satelliteScreens,
  ...tideScreens,
  ...vhfScreens,
  ...weatherScreens,
  ...windScreens,
};
