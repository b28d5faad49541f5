import type { Grade } from '../../domain/flashcards/cardSchedule';
import { scheduleParagraph } from '../../domain/flashcards/scheduleCard';
import type { Language } from '../../domain/language';
import type { AppThunk } from '../createAppStore';
import { recordActivity } from '../progress/streakSlice';
import { saveRecallSchedule } from './recallSchedulesSlice';

export function gradeParagraph(cardId: string, language: Language, grade: Grade): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const schedule = scheduleParagraph(
      getState().recallSchedules[language]?.[cardId],
      grade,
      nowMs,
    );
    dispatch(saveRecallSchedule({ language, cardId, schedule }));
    dispatch(recordActivity(nowMs));
  };
}
