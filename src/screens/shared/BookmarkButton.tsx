import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { getStudyItemKey, type StudyItemRef } from '../../domain/studyItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleBookmark } from '../../store/study/bookmarksSlice';
import type { ColorName } from '../../styles/colors';

interface BookmarkButtonProps {
  item: StudyItemRef;
  color?: ColorName;
}

export function BookmarkButton({ item, color = 'onHeader' }: BookmarkButtonProps) {
  const { t } = useTranslation('study');
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => getStudyItemKey(item) in state.bookmarks);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={color}
      label={t(isBookmarked ? 'removeBookmark' : 'addBookmark')}
      onPress={() => dispatch(toggleBookmark(item))}
    />
  );
}
