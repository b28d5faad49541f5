import type { z } from 'zod';
import { getItemAt } from '../arrays';
import type { Chapter } from './book';
import type { chapterProgressSchema } from './readingProgressSchema';

export type ChapterProgress = z.infer<typeof chapterProgressSchema>;

/** Progress by chapter id, for the chapters that have been opened for reading. */
export type ReadingProgress = Record<string, ChapterProgress>;

export function getReadFraction(chapter: Chapter, progress: ReadingProgress): number {
  return progress[chapter.id]?.readFraction ?? 0;
}

export function sumReadingMinutes(chapters: readonly Chapter[]): number {
  return chapters.reduce((total, chapter) => total + chapter.readingMinutes, 0);
}

/** Weights each chapter by its reading time. */
export function computeBookFraction(
  chapters: readonly Chapter[],
  progress: ReadingProgress,
): number {
  const readMinutes = chapters.reduce(
    (total, chapter) => total + chapter.readingMinutes * getReadFraction(chapter, progress),
    0,
  );
  return readMinutes / sumReadingMinutes(chapters);
}

export function computeRemainingMinutes(readingMinutes: number, readFraction: number): number {
  return Math.ceil(readingMinutes * (1 - readFraction));
}

/** Returns the chapter read last or, if that is finished, the next unfinished one. */
export function selectChapterToRead(
  chapters: readonly Chapter[],
  progress: ReadingProgress,
): Chapter {
  const readTimesMs = chapters.map(chapter => progress[chapter.id]?.readAtMs ?? 0);
  const latestIndex = readTimesMs.indexOf(Math.max(...readTimesMs));
  const candidates = [...chapters.slice(latestIndex), ...chapters.slice(0, latestIndex)];
  return (
    candidates.find(chapter => getReadFraction(chapter, progress) < 1) ?? getItemAt(chapters, 0)
  );
}
