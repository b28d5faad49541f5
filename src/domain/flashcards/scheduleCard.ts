import { createEmptyCard, fsrs, Rating, State, type Card, type FSRS } from 'ts-fsrs';
import { getLocalDate } from '../time';
import type { CardSchedule, Grade } from './cardSchedule';
import { cardScheduleSchema } from './cardScheduleSchema';

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

/** Without fuzz, a grade gives exactly the interval that its button showed. */
const PARAMETERS = { request_retention: 0.9, maximum_interval: 365, enable_fuzz: false };
const cardScheduler = fsrs(PARAMETERS);
const paragraphScheduler = fsrs({ ...PARAMETERS, enable_short_term: false });

/** FSRS counts elapsed days by UTC date, so it is given the local date of `timeMs` as one. */
function convertToFsrsDate(timeMs: number): Date {
  return new Date(getLocalDate(timeMs));
}

function convertToFsrsCard(schedule: CardSchedule): Card {
  return {
    ...createEmptyCard(schedule.dueAtMs),
    state: State[schedule.phase],
    last_review: convertToFsrsDate(schedule.lastReviewAtMs),
    stability: schedule.stabilityDays,
    difficulty: schedule.difficulty,
    learning_steps: schedule.learningStepIndex,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
}

function applyGrade(
  scheduler: FSRS,
  schedule: CardSchedule | undefined,
  grade: Grade,
  nowMs: number,
): CardSchedule {
  // FSRS rejects a negative elapsed time, which results if the device's clock is set back.
  const previousCard = schedule
    ? convertToFsrsCard({ ...schedule, lastReviewAtMs: Math.min(schedule.lastReviewAtMs, nowMs) })
    : createEmptyCard(nowMs);
  const reviewDate = convertToFsrsDate(nowMs);
  const { card } = scheduler.next(previousCard, reviewDate, RATINGS[grade]);
  return {
    phase: cardScheduleSchema.shape.phase.parse(State[card.state]),
    dueAtMs: nowMs + card.due.getTime() - reviewDate.getTime(),
    firstReviewAtMs: schedule?.firstReviewAtMs ?? nowMs,
    lastReviewAtMs: nowMs,
    stabilityDays: card.stability,
    difficulty: card.difficulty,
    learningStepIndex: card.learning_steps,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}

/** Returns the schedule after a review at `nowMs`. `schedule` is undefined for a new card. */
export function scheduleCard(
  schedule: CardSchedule | undefined,
  grade: Grade,
  nowMs: number,
): CardSchedule {
  return applyGrade(cardScheduler, schedule, grade, nowMs);
}

/** Like `scheduleCard` without learning steps, so every interval is at least a day. */
export function scheduleParagraph(
  schedule: CardSchedule | undefined,
  grade: Grade,
  nowMs: number,
): CardSchedule {
  return applyGrade(paragraphScheduler, schedule, grade, nowMs);
}
