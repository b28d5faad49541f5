import { useCallback, useEffect, useRef, useState } from 'react';
import { CHAPTER_START, type ReadingPosition } from '../../../domain/books/readingPosition';
import { addReadRange, type ReadRange } from '../../../domain/books/readRanges';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppDispatch, useAppStore } from '../../../hooks/useStore';
import { saveChapterProgress } from '../../../store/books/readingProgressSlice';
import type { ScrollStep } from './useChapterScroll';

const SAVE_DELAY_MS = 300;
/** A look-up becomes reading once the user has scrolled this many screens on from it. */
const LOOKUP_SCREEN_COUNT = 2;

/**
 * Stores the position and the ranges read: on opening a chapter, when scrolling pauses, and on
 * leaving the screen. With `isLookup`, it stores nothing unless the user goes on to read.
 */
export function useChapterProgress(chapterId: string, isLookup: boolean) {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const store = useAppStore();
  const [storedPosition] = useState(
    () => store.getState().readingProgress[chapterId]?.position ?? CHAPTER_START,
  );
  const position = useRef(storedPosition);
  const unsavedRanges = useRef<ReadRange[]>([]);
  const isReading = useRef(!isLookup);
  const scrolledScreenCount = useRef(0);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const saveProgress = useCallback(() => {
    clearTimeout(saveTimer.current);
    if (!isReading.current) return;
    const addedRanges = unsavedRanges.current;
    unsavedRanges.current = [];
    dispatch(saveChapterProgress({ chapterId, position: position.current, addedRanges }));
  }, [dispatch, chapterId]);

  useEffect(() => {
    if (!isActive) return undefined;
    saveProgress();
    return saveProgress;
  }, [isActive, saveProgress]);

  function recordPosition(nextPosition: ReadingPosition) {
    position.current = nextPosition;
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(saveProgress, SAVE_DELAY_MS);
  }

  function recordScrollStep(step: ScrollStep) {
    scrolledScreenCount.current += step.screenCount;
    if (scrolledScreenCount.current >= LOOKUP_SCREEN_COUNT) isReading.current = true;
    unsavedRanges.current = addReadRange(unsavedRanges.current, step.range);
    recordPosition(step.position);
  }

  return { storedPosition, recordPosition, recordScrollStep };
}
