import { findCardSchedule, type Grade } from '../../domain/flashcards/cardSchedule';
import type { Flashcard } from '../../domain/flashcards/deck';
import { scheduleCard } from '../../domain/flashcards/scheduleCard';
import type { AppThunk } from '../createAppStore';
import { recordActivity } from '../progress/streakSlice';
import { saveCardSchedule } from './cardSchedulesSlice';

/** A self-grade counts as activity. It is not an attempt, so it stays out of accuracy. */
export function gradeCard(card: Flashcard, grade: Grade): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const schedule = scheduleCard(findCardSchedule(getState().cardSchedules, card), grade, nowMs);
    dispatch(saveCardSchedule({ card, schedule }));
    dispatch(recordActivity(nowMs));
  };
}
