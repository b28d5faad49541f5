import { BookmarksScreen } from '../../screens/study/Bookmarks/BookmarksScreen';
import { GlossaryScreen } from '../../screens/study/Glossary/GlossaryScreen';
import { RuleDetailScreen } from '../../screens/study/RuleDetail/RuleDetailScreen';
import { RuleListScreen } from '../../screens/study/RuleList/RuleListScreen';
import { SearchScreen } from '../../screens/study/Search/SearchScreen';
import type { ScreenTable } from '../screenTable';

export const ruleScreens = {
  RuleList: { getComponent: () => RuleListScreen },
  RuleDetail: { getComponent: () => RuleDetailScreen },
  Glossary: { getComponent: () => GlossaryScreen },
  Search: { getComponent: () => SearchScreen },
  Bookmarks: { getComponent: () => BookmarksScreen },
} satisfies ScreenTable;
