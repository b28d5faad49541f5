import { z } from 'zod';
import {
  challengeResultsSchema,
  receivedFigureSchema,
} from '../src/domain/challenge/challengeResults';
import { challengeSettingsSchema } from '../src/domain/challenge/challengeSettings';
import { standingSchema } from '../src/domain/challenge/standings';
import { optionIndexSchema } from '../src/domain/quiz/optionIndexSchema';
import { OPTION_COUNT } from '../src/domain/quiz/question';
import { questionSchema } from '../src/domain/quiz/questionSchema';
import { SOCKET_ERROR_CODES } from './socket';

const errorCodeSchema = z.enum([
  ...SOCKET_ERROR_CODES,
  'no_challenge',
  'challenge_full',
  'challenge_locked',
  'challenge_ended',
  'nick_empty',
  'nick_too_long',
  'nick_taken',
  'removed',
  'server_restarted',
  'server_busy',
  'too_many_attempts',
  'no_questions',
  'unknown_questions',
  'question_closed',
  'not_allowed',
]);

export type ChallengeErrorCode = z.infer<typeof errorCodeSchema>;

/** The fields that would give the answer away. They are sent once the question has closed. */
const SOLUTION_FIELDS = {
  correctIndex: true,
  explainEn: true,
  explainAr: true,
  citation: true,
} as const;

export const solutionSchema = z.object(questionSchema.shape).pick(SOLUTION_FIELDS);
export const askedQuestionSchema = z
  .object(questionSchema.shape)
  .omit(SOLUTION_FIELDS)
  .extend({ figure: receivedFigureSchema });

const gradedAnswerSchema = z.object({ questionId: z.string(), isCorrect: z.boolean() });

export type GradedAnswer = z.infer<typeof gradedAnswerSchema>;

const lobbyPlayerSchema = z.object({
  /** Unique in a challenge, and the only way in which messages identify a player. */
  nick: z.string(),
  score: z.int(),
  status: z.enum(['connected', 'disconnected', 'left']),
});

export type LobbyPlayer = z.infer<typeof lobbyPlayerSchema>;

/** What the server sends. */
export const challengeEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('lobby'),
    code: z.string(),
    /** Changes when the server restarts. */
    serverId: z.string(),
    settings: challengeSettingsSchema,
    isLocked: z.boolean(),
    isHostConnected: z.boolean(),
    players: z.array(lobbyPlayerSchema),
  }),
  z.object({
    type: z.literal('question'),
    index: z.int(),
    questionId: z.string(),
    question: askedQuestionSchema,
    optionOrder: z.array(optionIndexSchema).length(OPTION_COUNT),
    /** A duration, so that the phone's clock need not agree with the server's. */
    remainingMs: z.number(),
    /** True for a new player who may answer only from the next question. */
    isSpectator: z.boolean().optional(),
  }),
  z.object({ type: z.literal('answered'), questionId: z.string(), choice: optionIndexSchema }),
  z.object({ type: z.literal('progress'), answerCount: z.int() }),
  z.object({
    type: z.literal('leaderboard'),
    questionId: z.string(),
    ...solutionSchema.shape,
    /** By original option index. */
    choiceCounts: z.array(z.int()).length(OPTION_COUNT),
    players: z.array(standingSchema),
  }),
  z.object({ type: z.literal('history'), answers: z.array(gradedAnswerSchema) }),
  z.object({ type: z.literal('end'), ...challengeResultsSchema.shape }),
  z.object({ type: z.literal('withdrawn') }),
  z.object({ type: z.literal('error'), errorCode: errorCodeSchema.catch('internal_error') }),
]);

type AnyEvent = z.infer<typeof challengeEventSchema>;

export type ChallengeEvent<Type = AnyEvent['type']> = Extract<AnyEvent, { type: Type }>;
