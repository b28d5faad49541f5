import { z } from 'zod';

export const ORAL_TOPICS = [
  'lights',
  'shapes',
  'encounters',
  'sounds',
  'buoyage',
  'rules',
  'watch',
  'planning',
  'pilotage',
  'ecdis',
  'radar',
  'compass',
  'weather',
  'distress',
  'emergencies',
] as const;
export const oralTopicSchema = z.enum(ORAL_TOPICS);
export type OralTopic = z.infer<typeof oralTopicSchema>;

/** The short mock oral, and the full-length one. */
export const MOCK_MODES = ['mock', 'full'] as const;
export type MockMode = (typeof MOCK_MODES)[number];

/** A mock oral, a review of missed points, or practice in one topic. */
const oralModeSchema = z.enum([...MOCK_MODES, 'missed', ...ORAL_TOPICS]);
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

export const oralReportSchema = oralSessionSchema.extend({
  id: z.string(),
  /** Null for a session of release 1.0, which stored no time. */
  finishedAtMs: z.number().nullable(),
});

export type OralReport = z.infer<typeof oralReportSchema>;

export function isMockMode(mode: OralMode): mode is MockMode {
  return MOCK_MODES.some(mockMode => mockMode === mode);
}

export function getOralKind(mode: OralMode): OralKind {
  return isMockMode(mode) ? 'mock' : 'practice';
}
