import { z } from 'zod';
import type { RandomSource } from '../random';

export const PROBLEM_TOPICS = [
  { topic: 'compass', kinds: ['compass-transit', 'compass-azimuth', 'compass-amplitude'] },
  { topic: 'chartwork', kinds: ['dr-ep', 'course-to-steer', 'set-and-drift', 'running-fix'] },
  { topic: 'distanceOff', kinds: ['dipping-range', 'vertical-angle'] },
  {
    topic: 'sailings',
    kinds: ['parallel-sailing', 'plane-sailing', 'mercator-sailing', 'great-circle', 'eta-zones'],
  },
  {
    topic: 'tides',
    kinds: ['tide-height', 'tide-time', 'secondary-port', 'under-keel', 'overhead-clearance'],
  },
  { topic: 'celestial', kinds: ['meridian-altitude', 'intercept'] },
] as const;

export const PROBLEM_KINDS = PROBLEM_TOPICS.flatMap(({ kinds }) => kinds);
export const PROBLEM_LEVELS = [1, 2, 3] as const;
const SEED_COUNT = 2 ** 31;

export type ProblemTopic = (typeof PROBLEM_TOPICS)[number]['topic'];
export type ProblemKind = (typeof PROBLEM_KINDS)[number];
export type ProblemLevel = (typeof PROBLEM_LEVELS)[number];

export const problemLevelSchema = z.literal(PROBLEM_LEVELS);

export const exerciseSchema = z.object({
  kind: z.enum(PROBLEM_KINDS),
  level: problemLevelSchema,
  seed: z.int(),
  /** The texts that were graded. Null until then. */
  answerTexts: z.record(z.string(), z.string()).nullable(),
});

/** The stored form of a problem, which `generateNavigationProblem` rebuilds from `seed`. */
export type Exercise = z.infer<typeof exerciseSchema>;

export function createExercise(
  kind: ProblemKind,
  level: ProblemLevel,
  random: RandomSource,
): Exercise {
  return { kind, level, seed: Math.floor(random() * SEED_COUNT), answerTexts: null };
}
