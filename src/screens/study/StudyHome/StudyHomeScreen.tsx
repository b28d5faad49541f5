import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { TopicGrid } from './TopicGrid';

export function StudyHomeScreen() {
  const { t } = useTranslation(['study', 'shell']);
  const navigation = useAppNavigation();
  const bookmarkCount = useAppSelector(state => Object.keys(state.bookmarks).length);
  return (
    <Screen
      isTabHome
      title={t('shell:tab.StudyTab')}
      actions={
        <IconButton
          icon="magnify"
          color="onHeader"
          label={t('search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <TopicGrid />
      <ListGroup>
        <ListRow
          leading={<Badge icon="translate" />}
          title={t('glossary')}
          subtitle={t('glossarySubtitle')}
          onPress={() => navigation.navigate('Glossary')}
        />
        <ListRow
          leading={<Badge icon="bookmark-outline" />}
          title={t('bookmarks')}
          subtitle={t('bookmarkCount', { count: bookmarkCount })}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      </ListGroup>
    </Screen>
  );
}
