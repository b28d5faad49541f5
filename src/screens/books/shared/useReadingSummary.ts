import type { Chapter } from '../../../domain/books/book';
import {
  computeBookFraction,
  selectChapterToRead,
  sumReadingMinutes,
} from '../../../domain/books/readingProgress';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useTranslation } from '../../../i18n/useTranslation';

/** Summarises the progress through `chapters`: one book, or the whole shelf. */
export function useReadingSummary(chapters: readonly Chapter[]) {
  const { t } = useTranslation('books');
  const progress = useActiveSelector(state => state.readingProgress);
  const isStarted = chapters.some(chapter => chapter.id in progress);
  return {
    progress,
    readingMinutes: sumReadingMinutes(chapters),
    readFraction: computeBookFraction(chapters, progress),
    chapterToRead: selectChapterToRead(chapters, progress),
    actionLabel: t(isStarted ? 'continueReading' : 'startReading'),
  };
}
