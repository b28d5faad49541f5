import type { InstructorErrorCode, InstructorEvent } from '../../../../../protocol/instructor';
import type { PassageRef } from '../../../../domain/retrieval/passage';

export type Failure = 'connection' | 'stalled' | 'unavailable' | 'busy';

/** One question and what has arrived of its answer. */
export interface Exchange {
  question: string;
  answer: string;
  sources: PassageRef[];
  status: 'streaming' | 'done' | 'stopped' | 'failed';
  failure?: Failure;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<InstructorErrorCode, Failure>> = {
  answer_stalled: 'stalled',
  instructor_unavailable: 'unavailable',
  rate_limited: 'busy',
  server_busy: 'busy',
};

type ExchangeAction =
  InstructorEvent | { type: 'ask'; question: string } | { type: 'stop' } | { type: 'clear' };

export function reduceExchange(exchange: Exchange | null, action: ExchangeAction): Exchange | null {
  if (action.type === 'clear') return null;
  if (action.type === 'ask') {
    return { question: action.question, answer: '', sources: [], status: 'streaming' };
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
