import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressBar } from '../../../components/common/ProgressBar';
import type { Block } from '../../../domain/books/blocks';
import type { Chapter } from '../../../domain/books/book';
import { computeRemainingMinutes } from '../../../domain/books/readingProgress';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { layout } from '../../../styles/layout';
import { ChapterSearchBar } from './ChapterSearchBar';
import { ContentsSheet } from './ContentsSheet';
import { TextSizeBar } from './TextSizeBar';
import type { ChapterSearch } from './useChapterSearch';

interface ReaderFooterProps {
  chapter: Chapter;
  blocks: readonly Block[];
  readFraction: number;
  search: ChapterSearch;
  /** Returns the index of the block at the top of the screen. */
  getBlockIndex(): number;
  onSelectBlock(blockIndex: number): void;
}

type FooterMode = 'toolbar' | 'search' | 'textSize';

/** The reader's controls. Search and text size replace the toolbar, so the text stays in view. */
export function ReaderFooter(props: ReaderFooterProps) {
  const { chapter, blocks, readFraction, search, getBlockIndex, onSelectBlock } = props;
  const { t } = useTranslation('books');
  const [mode, setMode] = useState<FooterMode>(search.query === '' ? 'toolbar' : 'search');
  const contentsSheet = useSheetItem<number>();
  const setQuery = (query: string) => search.startSearch({ query, blockIndex: getBlockIndex() });

  function closeSearch() {
    setQuery('');
    setMode('toolbar');
  }

  if (mode === 'search') {
    return <ChapterSearchBar search={search} onChangeQuery={setQuery} onClose={closeSearch} />;
  }
  if (mode === 'textSize') return <TextSizeBar onClose={() => setMode('toolbar')} />;

  const remainingMinutes = computeRemainingMinutes(chapter.readingMinutes, readFraction);
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ProgressBar fraction={readFraction} />
        </View>
        <AppText variant="micro" color="muted" isCompact>
          {readFraction === 1 ? t('finished') : t('minutesLeft', { count: remainingMinutes })}
        </AppText>
      </View>
      <View style={styles.toolbar}>
        <IconButton
          icon="format-list-bulleted"
          label={t('contents')}
          onPress={() => contentsSheet.open(getBlockIndex())}
        />
        <IconButton icon="magnify" label={t('searchChapter')} onPress={() => setMode('search')} />
        <IconButton icon="format-size" label={t('textSize')} onPress={() => setMode('textSize')} />
      </View>
      <ContentsSheet
        isVisible={contentsSheet.isVisible}
        bookId={chapter.bookId}
        blocks={blocks}
        currentBlockIndex={contentsSheet.item ?? 0}
        onSelectBlock={onSelectBlock}
        onClose={contentsSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
});
