import { z } from 'zod';

export const ORAL_TOPICS = [
  'lights',
  'shapes',
  'encounters',
  'sounds',
  'buoyage',
  'rules',
] as const;
export const oralTopicSchema = z.enum(ORAL_TOPICS);
export type OralTopic = z.infer<typeof oralTopicSchema>;

export const MOCK_ORAL_MINUTES = 20;

/** A mock oral, a review of missed points, or practice in one topic. */
const oralModeSchema = z.enum(['mock', 'missed', ...ORAL_TOPICS]);
export type OralMode = z.infer<typeof oralModeSchema>;

/** One session of each kind is kept, so that practice never replaces a mock oral. */
export type OralKind = 'mock' | 'practice';

export const oralSessionSchema = z.object({
  mode: oralModeSchema,
  cardIds: z.array(z.string()),
  /** Has an entry for each point of the follow-ups answered so far. */
  isMadeByPointId: z.record(z.string(), z.boolean()),
  /** The points checked in the current follow-up. Null until they are revealed. */
  checkedPointIds: z.array(z.string()).nullable(),
  /** Null in practice. */
  deadlineMs: z.number().nullable(),
  isFinished: z.boolean(),
});

export type OralSession = z.infer<typeof oralSessionSchema>;

export function getOralKind(mode: OralMode): OralKind {
  return mode === 'mock' ? 'mock' : 'practice';
}
