import type {
  AskMessage,
  InstructorErrorCode,
  InstructorEvent,
} from '../../../../../protocol/instructor';
import type { Language } from '../../../../domain/language';
import type { ExcerptRef } from '../../../../domain/retrieval/excerpt';

export type Failure = 'connection' | 'stalled' | 'unavailable' | 'busy';

/** One question and what has arrived of its answer. */
export interface Exchange {
  question: string;
  answer: string;
  /** The app's language may have changed since the question was asked. */
  answerLanguage: Language;
  sources: ExcerptRef[];
  status: 'streaming' | 'done' | 'stopped' | 'failed';
  failure?: Failure;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<InstructorErrorCode, Failure>> = {
  answer_stalled: 'stalled',
  instructor_unavailable: 'unavailable',
  rate_limited: 'busy',
  server_busy: 'busy',
};

type ExchangeAction = InstructorEvent | AskMessage | { type: 'stop' } | { type: 'clear' };

export function reduceExchange(exchange: Exchange | null, action: ExchangeAction): Exchange | null {
  if (action.type === 'clear') return null;
  if (action.type === 'ask') {
    const { question, language } = action;
    return { question, answer: '', answerLanguage: language, sources: [], status: 'streaming' };
  }
  if (exchange?.status !== 'streaming') return exchange;
  switch (action.type) {
    case 'sources':
      return { ...exchange, sources: action.passages };
    case 'token':
      return { ...exchange, answer: exchange.answer + action.text };
    case 'done':
      return { ...exchange, status: 'done' };
    case 'stop':
      return { ...exchange, status: 'stopped' };
    case 'error':
      return {
        ...exchange,
        status: 'failed',
        failure: FAILURES_BY_ERROR_CODE[action.errorCode] ?? 'connection',
      };
  }
}
