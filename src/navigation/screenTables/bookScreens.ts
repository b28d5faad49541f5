import { BookChaptersScreen } from '../../screens/books/BookChapters/BookChaptersScreen';
import { ChapterReaderScreen } from '../../screens/books/ChapterReader/ChapterReaderScreen';
import type { ScreenTable } from '../screenTable';

export const bookScreens = {
  BookChapters: { getComponent: () => BookChaptersScreen },
  ChapterReader: { getComponent: () => ChapterReaderScreen, isFullScreen: true },
} satisfies ScreenTable;
