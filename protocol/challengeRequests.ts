import { z } from 'zod';
import { normalizeChallengeCode } from '../src/domain/challenge/challengeCode';
import {
  challengeSettingsSchema,
  MAX_QUESTION_COUNT,
} from '../src/domain/challenge/challengeSettings';
import { optionIndexSchema } from '../src/domain/quiz/optionIndexSchema';

/** The secret that lets a participant reconnect. The server never sends it to anyone. */
const playerId = z.guid();
const code = z.string().overwrite(normalizeChallengeCode);

/** What the app sends. */
export const challengeRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('host'),
    playerId,
    ...challengeSettingsSchema.shape,
    /** The questions to ask, in order. They replace `categories` and `questionCount`. */
    questionIds: z.array(z.string()).min(1).max(MAX_QUESTION_COUNT).optional(),
  }),
  z.object({ type: z.literal('join'), playerId, code, nick: z.string() }),
  z.object({ type: z.literal('resume'), playerId, code, serverId: z.string() }),
  z.object({ type: z.literal('answer'), questionId: z.string(), choice: optionIndexSchema }),
  z.object({ type: z.literal('leave') }),
  // `leave` from a socket that is not in the challenge.
  z.object({ type: z.literal('withdraw'), playerId, code }),
  z.object({ type: z.literal('lock'), isLocked: z.boolean() }),
  z.object({ type: z.literal('remove'), nick: z.string() }),
  z.object({ type: z.literal('start') }),
  z.object({ type: z.literal('reveal') }),
  // With the `index` of the current question, a duplicate cannot skip the next one.
  z.object({ type: z.literal('next'), index: z.int().optional() }),
  z.object({ type: z.literal('end') }),
]);

type AnyRequest = z.infer<typeof challengeRequestSchema>;

export type ChallengeRequest<Type = AnyRequest['type']> = Extract<AnyRequest, { type: Type }>;

export type HostCommand = ChallengeRequest<'lock' | 'remove' | 'start' | 'reveal' | 'next' | 'end'>;
