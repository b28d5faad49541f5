import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';
import { cardScheduleSchema, type CardSchedule, type Grade } from './cardSchedule';

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

/** Without fuzz, a grade gives exactly the interval that its button showed. */
const scheduler = fsrs({ request_retention: 0.9, maximum_interval: 365, enable_fuzz: false });

function convertToFsrsCard(schedule: CardSchedule): Card {
  return {
    ...createEmptyCard(schedule.dueAtMs),
    state: State[schedule.phase],
    last_review: new Date(schedule.lastReviewAtMs),
    stability: schedule.stabilityDays,
    difficulty: schedule.difficulty,
    learning_steps: schedule.learningStepIndex,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
}

/** Returns the schedule after a review at `nowMs`. `schedule` is undefined for a new card. */
export function scheduleCard(
  schedule: CardSchedule | undefined,
  grade: Grade,
  nowMs: number,
): CardSchedule {
  // FSRS rejects a negative elapsed time, which results if the device's clock is set back.
  const previousCard = schedule
    ? convertToFsrsCard({ ...schedule, lastReviewAtMs: Math.min(schedule.lastReviewAtMs, nowMs) })
    : createEmptyCard(nowMs);
  const { card } = scheduler.next(previousCard, nowMs, RATINGS[grade]);
  return {
    phase: cardScheduleSchema.shape.phase.parse(State[card.state]),
    dueAtMs: card.due.getTime(),
    firstReviewAtMs: schedule?.firstReviewAtMs ?? nowMs,
    lastReviewAtMs: nowMs,
    stabilityDays: card.stability,
    difficulty: card.difficulty,
    learningStepIndex: card.learning_steps,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}
