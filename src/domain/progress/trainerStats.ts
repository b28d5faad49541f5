import type { z } from 'zod';
import type { Score } from './score';
import type { trainerStatSchema } from './trainerStatsSchema';

export type Trainer = 'simulator' | 'oral' | 'problems' | 'plotting' | 'lights' | 'signals';

export interface TrainerResult extends Score {
  trainer: Trainer;
  /** From a bounded set. A generated exercise passes the id of its kind, not its seed. */
  itemId: string;
}

/** One trainer's running totals, and the latest result of each item. */
export type TrainerStat = z.infer<typeof trainerStatSchema>;

export function applyTrainerResult(
  stat: TrainerStat | undefined,
  { itemId, correctCount, totalCount }: TrainerResult,
  finishedAtMs: number,
): TrainerStat {
  return {
    correctCount: (stat?.correctCount ?? 0) + correctCount,
    totalCount: (stat?.totalCount ?? 0) + totalCount,
    latestByItemId: {
      ...stat?.latestByItemId,
      [itemId]: { correctCount, totalCount, finishedAtMs },
    },
  };
}

/** One fault fails an encounter, so the simulator scores whole encounters by their latest run. */
export function getTrainerScore(trainer: Trainer, stat: TrainerStat): Score {
  if (trainer !== 'simulator')
    return { correctCount: stat.correctCount, totalCount: stat.totalCount };
  const runs = Object.values(stat.latestByItemId);
  return {
    correctCount: runs.filter(run => run.correctCount === run.totalCount).length,
    totalCount: runs.length,
  };
}
