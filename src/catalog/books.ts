import type { Block } from '../domain/books/blocks';
import type { Book, Chapter } from '../domain/books/book';
import type { Language } from '../domain/language';
import { createCatalog } from './createCatalog';

export const bookCatalog = createCatalog<Book>('book', () => require('../../generated/books.json'));

export const chapterCatalog = createCatalog<Chapter>('chapter', () =>
  require('../../generated/chapters.json'),
);

export function listBookChapters(bookId: string): Chapter[] {
  return chapterCatalog.listAll().filter(chapter => chapter.bookId === bookId);
}

/** Loads one chapter in one language. Repeated calls return the same array. */
export function loadChapterBlocks(chapterId: string, language: Language): readonly Block[] {
  const loaders: Record<string, () => Block[]> = require('../../generated/chapters/loaders');
  const loadBlocks = loaders[`${chapterId}.${language}`];
  if (!loadBlocks) throw new Error(`Unknown chapter id "${chapterId}"`);
  return loadBlocks();
}
