import { getItemAt } from '../arrays';
import { findWeakestScore } from '../progress/score';
import type { TrainerStat } from '../progress/trainerStats';
import { PROBLEM_KINDS, type ProblemKind } from './problemKinds';

const UNTRIED_RESULT = { correctCount: 0, totalCount: 0, finishedAtMs: 0 };

/** Returns the kind with the worst latest result or, if none has a fault, the least recent. */
export function suggestKind(latestByKind: TrainerStat['latestByItemId'] = {}): ProblemKind {
  const results = PROBLEM_KINDS.map(kind => ({
    kind,
    ...(latestByKind[kind] ?? UNTRIED_RESULT),
  })).sort((left, right) => left.finishedAtMs - right.finishedAtMs);
  return (findWeakestScore(results) ?? getItemAt(results, 0)).kind;
}
