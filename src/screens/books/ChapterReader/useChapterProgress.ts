import { useCallback, useEffect, useRef, useState } from 'react';
import { CHAPTER_START, type ReadingPosition } from '../../../domain/books/readingPosition';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { saveChapterProgress } from '../../../store/books/readingProgressSlice';

const SAVE_DELAY_MS = 500;
const INITIAL_PROGRESS = { position: CHAPTER_START, readFraction: 0 };

/** Stores the progress on opening a chapter, when scrolling pauses, and on leaving the screen. */
export function useChapterProgress(chapterId: string) {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const storedProgress = useAppSelector(
    state => state.readingProgress[chapterId] ?? INITIAL_PROGRESS,
  );
  const latestProgress = useRef(storedProgress);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [readFraction, setReadFraction] = useState(storedProgress.readFraction);

  const saveProgress = useCallback(() => {
    clearTimeout(saveTimer.current);
    dispatch(saveChapterProgress({ ...latestProgress.current, chapterId }));
  }, [dispatch, chapterId]);

  useEffect(() => {
    if (!isActive) return undefined;
    saveProgress();
    return saveProgress;
  }, [isActive, saveProgress]);

  function updateProgress(position: ReadingPosition, exactFraction: number) {
    // Whole percentages keep most scroll events from causing a render.
    const roundedFraction = Math.floor(exactFraction * 100) / 100;
    latestProgress.current = { position, readFraction: roundedFraction };
    setReadFraction(roundedFraction);
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(saveProgress, SAVE_DELAY_MS);
  }

  return { storedPosition: storedProgress.position, readFraction, updateProgress };
}
