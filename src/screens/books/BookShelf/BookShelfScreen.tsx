import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { Grid } from '../../../components/common/Grid';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { useWindowClass } from '../../../components/frame/pane';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { BookTile } from './BookTile';
import { ContinueCard } from './ContinueCard';

export function BookShelfScreen() {
  const { t } = useTranslation(['books', 'shell', 'study']);
  const navigation = useAppNavigation();
  const { isWide } = useWindowClass();
  const books = bookCatalog.listAll();
  return (
    <Screen
      isTabHome
      title={t('shell:tab.BooksTab')}
      subtitle={[
        t('bookCount', { count: books.length }),
        t('chapterCount', { count: chapterCatalog.listAll().length }),
      ].join(' · ')}
      actions={
        <IconButton
          icon="magnify"
          color="onHeader"
          label={t('study:search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
      headerContent={<ContinueCard />}
    >
      <Grid columnCount={isWide ? 3 : 2}>
        {books.map(book => (
          <BookTile key={book.id} book={book} />
        ))}
      </Grid>
    </Screen>
  );
}
