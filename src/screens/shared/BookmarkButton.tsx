import { RoundButton } from '../../components/common/RoundButton';
import { getStudyItemKey, type StudyItemRef } from '../../domain/studyItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { toggleBookmark } from '../../store/study/bookmarksSlice';

export function BookmarkButton({ item }: { item: StudyItemRef }) {
  const { t } = useTranslation('study');
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => getStudyItemKey(item) in state.bookmarks);
  return (
    <RoundButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      variant="header"
      label={t(isBookmarked ? 'removeBookmark' : 'addBookmark')}
      onPress={() => dispatch(toggleBookmark(item))}
    />
  );
}
