import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Touchable } from '../../../components/common/Touchable';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { findSection, listOutline, type Block } from '../../../domain/books/blocks';
import type { Chapter } from '../../../domain/books/book';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { setChapterFinished } from '../../../store/books/readingProgressSlice';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface ContentsSheetProps {
  isVisible: boolean;
  chapter: Chapter;
  isFinished: boolean;
  blocks: readonly Block[];
  currentBlockIndex: number;
  onSelectBlock(blockIndex: number): void;
  onClose(): void;
}

export function ContentsSheet(props: ContentsSheetProps) {
  const { isVisible, chapter, isFinished, blocks, currentBlockIndex, onSelectBlock, onClose } =
    props;
  const styles = useStyles();
  const { t } = useTranslation('books');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const currentSection = findSection(blocks, currentBlockIndex);

  function openBook() {
    onClose();
    navigation.popTo('BookChapters', { bookId: chapter.bookId });
  }

  function toggleFinished() {
    onClose();
    dispatch(setChapterFinished({ chapterId: chapter.id, isFinished: !isFinished }));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('contents')}
      onClose={onClose}
      footer={
        <View style={layout.wrappedRow}>
          <Button
            variant="outline"
            label={t('allChapters')}
            onPress={openBook}
            style={layout.grow}
          />
          <Button
            variant="tonal"
            label={t(isFinished ? 'markUnread' : 'markFinished')}
            onPress={toggleFinished}
            style={layout.grow}
          />
        </View>
      }
    >
      <ListGroup>
        {listOutline(blocks).map(({ blockIndex, level, title }) => {
          const isCurrent = blockIndex === currentSection?.blockIndex;
          return (
            <Touchable
              key={blockIndex}
              onPress={() => {
                onClose();
                onSelectBlock(blockIndex);
              }}
              style={[
                layout.row,
                styles.row,
                level === 3 && styles.nested,
                isCurrent && styles.current,
              ]}
            >
              <AppText
                weight={level === 3 ? 'regular' : 'semibold'}
                color={isCurrent ? 'primary' : 'text'}
                style={layout.fill}
              >
                {title}
              </AppText>
              {isCurrent && (
                <AppText variant="caption" color="primary" isCompact>
                  {t('currentSection')}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  nested: { paddingStart: SPACING.xxl },
  current: { backgroundColor: colors.tint },
}));
