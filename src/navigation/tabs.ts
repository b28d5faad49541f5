import type { NavigatorScreenParams } from '@react-navigation/native';
import type { IconName } from '../components/common/Icon';
import type { ParamListOf, ScreenTable } from './screenTable';
import { booksScreens, linkedBooksScreens } from './stacks/booksStack';
import { linkedQuizScreens, quizScreens } from './stacks/quizStack';
import { settingsScreens, shipScreens } from './stacks/settingsStack';
import { linkedStudyScreens, studyScreens } from './stacks/studyStack';
import { toolsScreens } from './stacks/toolsStack';

/** Links lead to these from several tabs. Each stack has them, so that Back returns to the link. */
const linkedScreens = { ...linkedStudyScreens, ...linkedBooksScreens, ...linkedQuizScreens };

const studyStack = { ...studyScreens, ...linkedScreens };
const booksStack = { ...booksScreens, ...linkedScreens };
const quizStack = { ...quizScreens, ...linkedScreens };
const toolsStack = { ...toolsScreens, ...shipScreens, ...linkedScreens };
const settingsStack = { ...settingsScreens, ...shipScreens };

export const TABS = [
  { name: 'StudyTab', icon: 'compass-outline', screens: studyStack },
  { name: 'BooksTab', icon: 'bookshelf', screens: booksStack },
  { name: 'QuizTab', icon: 'checkbox-marked-circle-outline', screens: quizStack },
  { name: 'ToolsTab', icon: 'radar', screens: toolsStack },
  { name: 'SettingsTab', icon: 'cog-outline', screens: settingsStack },
] as const satisfies { name: string; icon: IconName; screens: ScreenTable }[];

export type TabParams = {
  [Tab in (typeof TABS)[number] as Tab['name']]:
    NavigatorScreenParams<ParamListOf<Tab['screens']>> | undefined;
};

type StackParams = ParamListOf<
  typeof studyStack &
    typeof booksStack &
    typeof quizStack &
    typeof toolsStack &
    typeof settingsStack
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    interface RootParamList extends TabParams, StackParams {}
  }
}
