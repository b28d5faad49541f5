import { z } from 'zod';
import { sampleItems, type RandomSource } from '../random';
import { MINUTE_MS } from '../time';
import {
  createExercise,
  exerciseSchema,
  PROBLEM_TOPICS,
  type ProblemLevel,
  type ProblemTopic,
} from './problemKinds';

const PROBLEM_COUNTS: Record<ProblemTopic, number> = {
  compass: 1,
  chartwork: 2,
  distanceOff: 1,
  sailings: 2,
  tides: 3,
  celestial: 1,
};

export const PAPER_PROBLEM_COUNT = Object.values(PROBLEM_COUNTS).reduce(
  (sum, problemCount) => sum + problemCount,
);
export const PAPER_DURATIONS_MINUTES: Record<ProblemLevel, number> = { 1: 40, 2: 60, 3: 90 };
export const PAPER_PASS_PERCENT = 70;

export const paperSchema = z
  .object({
    exercises: z.array(exerciseSchema),
    currentIndex: z.int().min(0),
    startedAtMs: z.number(),
    deadlineMs: z.number(),
    finishedAtMs: z.number().nullable(),
  })
  .refine(paper => paper.currentIndex < paper.exercises.length, 'currentIndex is out of range');

export type Paper = z.infer<typeof paperSchema>;

/** Draws problems from every topic, with no kind twice. */
export function createPaper(level: ProblemLevel, nowMs: number, random: RandomSource): Paper {
  return {
    exercises: PROBLEM_TOPICS.flatMap(({ topic, kinds }) =>
      sampleItems(kinds, PROBLEM_COUNTS[topic], random).map(kind =>
        createExercise(kind, level, random),
      ),
    ),
    currentIndex: 0,
    startedAtMs: nowMs,
    deadlineMs: nowMs + PAPER_DURATIONS_MINUTES[level] * MINUTE_MS,
    finishedAtMs: null,
  };
}
