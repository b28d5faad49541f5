import type { NavigatorScreenParams } from '@react-navigation/native';
import type { IconName } from '../components/common/Icon';
import { BookShelfScreen } from '../screens/books/BookShelf/BookShelfScreen';
import { QuizHomeScreen } from '../screens/quiz/QuizHome/QuizHomeScreen';
import { AboutScreen } from '../screens/settings/About/AboutScreen';
import { LicencesScreen } from '../screens/settings/Licences/LicencesScreen';
import { SettingsHomeScreen } from '../screens/settings/SettingsHome/SettingsHomeScreen';
import { StudyHomeScreen } from '../screens/study/StudyHome/StudyHomeScreen';
import { ToolsHomeScreen } from '../screens/tools/ToolsHome/ToolsHomeScreen';
import type { ParamListOf, ScreenTable } from './screenTable';
import { linkedScreens, quizTabScreens, toolsTabScreens } from './stackScreens';

const studyStack = { StudyHome: { getComponent: () => StudyHomeScreen }, ...linkedScreens };
const booksStack = { BookShelf: { getComponent: () => BookShelfScreen }, ...linkedScreens };
const quizStack = {
  QuizHome: { getComponent: () => QuizHomeScreen },
  ...quizTabScreens,
  ...linkedScreens,
};
const toolsStack = {
  ToolsHome: { getComponent: () => ToolsHomeScreen },
  ...toolsTabScreens,
  ...linkedScreens,
};
const settingsStack = {
  SettingsHome: { getComponent: () => SettingsHomeScreen },
  About: { getComponent: () => AboutScreen },
  Licences: { getComponent: () => LicencesScreen },
};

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
