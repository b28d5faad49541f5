import { findStudyItem } from '../../../catalog/studyItems';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { getStudyItemKey } from '../../../domain/studyItem';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { StudyItemRow } from '../shared/StudyItemRow';

export function BookmarksScreen() {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  const bookmarks = useAppSelector(state => state.bookmarks);
  const items = Object.values(bookmarks)
    .sort((left, right) => right.createdAtMs - left.createdAtMs)
    .flatMap(bookmark => findStudyItem(bookmark) ?? []);

  return (
    <Screen
      title={t('bookmarks')}
      subtitle={t('bookmarkCount', { count: items.length })}
      isScrollable={false}
    >
      <ScreenList
        data={items}
        keyExtractor={getStudyItemKey}
        windowSize={5}
        renderItem={({ item }) => <StudyItemRow item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t('noBookmarksTitle')}
            message={t('noBookmarksMessage')}
          >
            <Button label={t('browseRules')} onPress={() => navigation.navigate('RuleList')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
