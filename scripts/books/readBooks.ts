import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getBlockPlainText, type Block } from '../../src/domain/books/blocks';
import { bookSchema, type Book, type BookId, type Chapter } from '../../src/domain/books/book';
import { drawingSchema } from '../../src/domain/drawings/drawing';
import type { Language } from '../../src/domain/language';
import { readContentRecords, readJsonFile } from '../projectFiles';
import { parseChapter } from './parseChapter';
import { validateChapter } from './validateChapter';

const BOOKS_DIRECTORY = 'content/books';
/** A study pace, below that of light reading, because chapters have worked examples. */
const WORDS_PER_MINUTE = 160;

export interface ParsedChapter {
  chapter: Chapter;
  blocks: Record<Language, Block[]>;
}

function getTitle([block]: Block[]): string {
  if (block?.kind !== 'heading' || block.level !== 1) {
    throw new Error('The first block is not a level-1 heading');
  }
  return block.content.text;
}

/** `baseName` is `<nn>-<slug>`. */
function readChapter(bookId: BookId, baseName: string, drawingIds: Set<string>): ParsedChapter {
  const basePath = path.join(BOOKS_DIRECTORY, bookId, baseName);
  const readBlocks = (language: Language) =>
    parseChapter(readFileSync(`${basePath}.${language}.md`, 'utf8'));
  try {
    const [, order, slug] = /^(\d+)-([a-z0-9-]+)$/.exec(baseName) ?? [];
    if (slug === undefined) throw new Error('The file name is not <nn>-<slug>');
    const blocks = { en: readBlocks('en'), ar: readBlocks('ar') };
    validateChapter(blocks, drawingIds);
    const wordCount = blocks.en.flatMap(block => getBlockPlainText(block).split(/\s+/)).length;
    const chapter = {
      id: `${bookId}-${slug}`,
      bookId,
      order: Number(order),
      titleEn: getTitle(blocks.en),
      titleAr: getTitle(blocks.ar),
      readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
    };
    return { chapter, blocks };
  } catch (error) {
    throw new Error(`Cannot read ${basePath}: ${String(error)}`, { cause: error });
  }
}

export function readBooks(): Book[] {
  return readdirSync(BOOKS_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => readJsonFile(path.join(BOOKS_DIRECTORY, entry.name, 'book.json'), bookSchema))
    .sort((left, right) => left.order - right.order);
}

/** Returns the validated chapters of all books, in reading order. */
export function readChapters(): ParsedChapter[] {
  const drawingIds = new Set(readContentRecords('drawings', drawingSchema).map(({ id }) => id));
  return readBooks().flatMap(book => {
    const baseNames = readdirSync(path.join(BOOKS_DIRECTORY, book.id))
      .filter(fileName => fileName.endsWith('.md'))
      .map(fileName => fileName.replace(/\.\w+\.md$/, ''));
    return [...new Set(baseNames)].sort().map(name => readChapter(book.id, name, drawingIds));
  });
}
