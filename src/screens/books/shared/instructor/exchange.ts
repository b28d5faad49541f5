import type { AskMessage } from '../../../../../protocol/instructor';
import type { CallFailure } from '../../../../domain/callFailure';
import type { Language } from '../../../../domain/language';
import type { ExcerptRef } from '../../../../domain/retrieval/excerpt';
import type { AnswerErrorCode, AnswerEvent } from '../../../../services/instructor/requestAnswer';

export type Failure = CallFailure | 'interrupted' | 'stalled' | 'truncated' | 'unavailable';

/** One question and what has arrived of its answer. */
export interface Exchange {
  question: string;
  answer: string;
  /** The app's language may have changed since the question was asked. */
  answerLanguage: Language;
  sources: ExcerptRef[];
  /** Set while the question waits for the instructor; 1 is the next to be answered. */
  queuePosition?: number;
  status: 'streaming' | 'done' | 'stopped' | 'failed';
  failure?: Failure;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<AnswerErrorCode, Failure>> = {
  offline: 'offline',
  unreachable: 'unreachable',
  interrupted: 'interrupted',
  answer_truncated: 'truncated',
  answer_stalled: 'stalled',
  instructor_unavailable: 'unavailable',
  rate_limited: 'service_busy',
  server_busy: 'service_busy',
};

type ExchangeAction = AnswerEvent | AskMessage | { type: 'stop' } | { type: 'clear' };

export function reduceExchange(exchange: Exchange | null, action: ExchangeAction): Exchange | null {
  if (action.type === 'clear') return null;
  if (action.type === 'ask') {
    const { question, language } = action;
    return { question, answer: '', answerLanguage: language, sources: [], status: 'streaming' };
  }
  if (exchange?.status !== 'streaming') return exchange;
  switch (action.type) {
    case 'queued':
      return { ...exchange, queuePosition: action.position };
    case 'sources':
      return { ...exchange, sources: action.passages, queuePosition: undefined };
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
        failure: FAILURES_BY_ERROR_CODE[action.errorCode] ?? 'service_failed',
      };
  }
}
