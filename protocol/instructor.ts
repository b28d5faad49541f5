import { z } from 'zod';
import { languageSchema } from '../src/domain/languageSchema';
import { excerptRefSchema } from '../src/domain/retrieval/excerpt';
import { SECOND_MS } from '../src/domain/time';
import { SOCKET_ERROR_CODES } from './socket';

export const MAX_QUESTION_LENGTH = 500;

/** The longest wait for the first token or the next one, on the server and in the app. */
export const TOKEN_TIMEOUT_MS = 20 * SECOND_MS;

export const askMessageSchema = z.object({
  type: z.literal('ask'),
  bookId: z.string(),
  chapterId: z.string(),
  question: z.string().trim().min(1),
  /** The language of the answer. */
  language: languageSchema.default('en'),
  /** Whether the app knows the `queued` event. Release 1.0 does not. */
  canQueue: z.boolean().optional(),
});

const errorCodeSchema = z.enum([
  ...SOCKET_ERROR_CODES,
  'instructor_unavailable',
  'question_too_long',
  'server_busy',
  'answer_stalled',
  'answer_truncated',
  'answer_failed',
]);

/** After any `queued` messages, an answer is `sources`, `token` messages, and `done` or `error`. */
export const instructorEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('queued'), position: z.int().positive() }),
  z.object({ type: z.literal('sources'), passages: z.array(excerptRefSchema) }),
  z.object({ type: z.literal('token'), text: z.string() }),
  z.object({ type: z.literal('done') }),
  // A newer server can have codes that this app does not know.
  z.object({ type: z.literal('error'), errorCode: errorCodeSchema.catch('answer_failed') }),
]);

export type AskMessage = z.infer<typeof askMessageSchema>;
export type InstructorEvent = z.infer<typeof instructorEventSchema>;
export type InstructorErrorCode = z.infer<typeof errorCodeSchema>;
