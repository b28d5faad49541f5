import { BookChaptersScreen } from '../../screens/books/BookChapters/BookChaptersScreen';
import { BookShelfScreen } from '../../screens/books/BookShelf/BookShelfScreen';
import { ChapterReaderScreen } from '../../screens/books/ChapterReader/ChapterReaderScreen';
import type { ScreenTable } from '../screenTable';

export const booksScreens = {
  BookShelf: { getComponent: () => BookShelfScreen },
} satisfies ScreenTable;

export const linkedBooksScreens = {
  BookChapters: { getComponent: () => BookChaptersScreen },
  ChapterReader: { getComponent: () => ChapterReaderScreen, isFullScreen: true },
} satisfies ScreenTable;
