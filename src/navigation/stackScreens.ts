import { quizScreens } from './screenTables/quizScreens';
import { ruleScreens } from './screenTables/ruleScreens';

/** Links lead to these from several tabs. Each stack has them, so that Back returns to the link. */
export const linkedScreens = {
  ...quizScreens,
  ...ruleScreens,
};

export const quizTabScreens = {};

export const toolsTabScreens = {};
