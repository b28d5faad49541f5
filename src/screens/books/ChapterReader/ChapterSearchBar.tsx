import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { SearchField } from '../../../components/common/SearchField';
import { useHasTwoColumns } from '../../../components/frame/pane';
import type { Block } from '../../../domain/books/blocks';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useChapterMatches, type ChapterSearch } from './chapterSearch';

interface ChapterSearchBarProps {
  search: ChapterSearch;
  blocks: readonly Block[];
  /** Returns the index of the block from which a new query is searched. */
  getBlockIndex(): number;
  onClose(): void;
}

export function ChapterSearchBar({
  search,
  blocks,
  getBlockIndex,
  onClose,
}: ChapterSearchBarProps) {
  const { t } = useTranslation(['books', 'common']);
  const { query, isQueryComplete, matches, currentIndex } = useChapterMatches(search, blocks);
  const { startSearch, stepMatch } = search;
  const isOneRow = useHasTwoColumns();
  const hasMatches = matches.length > 0;
  const setQuery = (text: string) => startSearch({ query: text, blockIndex: getBlockIndex() });

  function closeSearch() {
    setQuery('');
    onClose();
  }

  return (
    <View style={isOneRow ? layout.tightRow : layout.tightColumn}>
      <View style={isOneRow && layout.fill}>
        <SearchField
          autoFocus={query === ''}
          label={t('searchChapter')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <View style={[layout.tightRow, isOneRow && layout.fill]}>
        <IconButton
          icon="chevron-up"
          isRepeatable
          background="tint"
          label={t('previousMatch')}
          isDisabled={!hasMatches}
          onPress={() => stepMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          isRepeatable
          background="tint"
          label={t('nextMatch')}
          isDisabled={!hasMatches}
          onPress={() => stepMatch(1)}
        />
        <AppText aria-live="polite" variant="label" isCentered isCompact style={layout.fill}>
          {hasMatches && t('matchPosition', { ordinal: currentIndex + 1, total: matches.length })}
          {!hasMatches && isQueryComplete && t('noMatches')}
        </AppText>
        <Button variant="text" label={t('common:done')} onPress={closeSearch} />
      </View>
    </View>
  );
}
