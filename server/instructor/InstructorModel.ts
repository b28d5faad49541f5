import type { InstructorErrorCode } from '../../protocol/instructor';
import type { Language } from '../../src/domain/language';
import type { Excerpt } from '../../src/domain/retrieval/excerpt';

export interface AnswerRequest {
  question: string;
  language: Language;
  excerpts: readonly Excerpt[];
}

export interface InstructorModel {
  /** Yields non-empty text. Throws if the answer is incomplete, and promptly if `signal` aborts. */
  streamAnswer(request: AnswerRequest, signal: AbortSignal): AsyncIterable<string>;
}

/** A failure whose message is safe to log, because it quotes neither the request nor the response. */
export class ModelError extends Error {
  constructor(
    message: string,
    readonly errorCode: InstructorErrorCode = 'answer_failed',
  ) {
    super(message);
  }
}
