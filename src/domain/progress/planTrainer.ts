import { getLocalDate } from '../time';
import type { Trainer, TrainerStat } from './trainerStats';

/** Returns 0 for a trainer that has never been used. */
function getLastFinishedAtMs(stat: TrainerStat | undefined): number {
  return Math.max(0, ...Object.values(stat?.latestByItemId ?? {}).map(item => item.finishedAtMs));
}

/** Returns a trainer used `today`, as done, or else the one that has been unused for longest. */
export function planTrainer<Entry extends { trainer: Trainer }>(
  entries: readonly Entry[],
  stats: Partial<Record<Trainer, TrainerStat>>,
  today: string,
) {
  const steps = entries
    .map(entry => ({ entry, finishedAtMs: getLastFinishedAtMs(stats[entry.trainer]) }))
    .sort((left, right) => left.finishedAtMs - right.finishedAtMs)
    .map(({ entry, finishedAtMs }) => ({ ...entry, isDone: getLocalDate(finishedAtMs) === today }));
  return steps.find(step => step.isDone) ?? steps[0];
}
