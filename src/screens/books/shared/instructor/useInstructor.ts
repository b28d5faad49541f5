import { useCallback, useEffect, useReducer, useRef } from 'react';
import type { Chapter } from '../../../../domain/books/book';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServices } from '../../../../hooks/useServices';
import { useLanguage } from '../../../../i18n/useLanguage';
import { requestAnswer } from '../../../../services/instructor/requestAnswer';
import { reduceExchange, type Failure } from './exchange';

export function useInstructor(chapter: Chapter) {
  const services = useServices();
  const { language } = useLanguage();
  const [exchange, dispatch] = useReducer(reduceExchange, null);
  const isOnline = useIsOnline();
  const closeRequest = useRef<() => void>(undefined);
  const cancelRequest = useCallback(() => closeRequest.current?.(), []);

  useEffect(() => cancelRequest, [cancelRequest]);
  useEffect(() => {
    if (isOnline) return;
    cancelRequest();
    dispatch({ type: 'error', errorCode: 'offline' });
  }, [isOnline, cancelRequest]);

  function askQuestion(question: string) {
    const { bookId, id: chapterId } = chapter;
    const message = { type: 'ask', bookId, chapterId, question, language } as const;
    cancelRequest();
    dispatch(message);
    closeRequest.current = requestAnswer(services, message, dispatch);
  }

  function stopAnswer() {
    cancelRequest();
    dispatch({ type: 'stop' });
  }

  function clearExchange() {
    cancelRequest();
    dispatch({ type: 'clear' });
  }

  /** Returns the reason that no question can be sent at present, if there is one. */
  function findKnownFailure(): Failure | undefined {
    if (services.server.baseUrl === null) return 'unavailable';
    return isOnline ? undefined : 'offline';
  }

  return { exchange, knownFailure: findKnownFailure(), askQuestion, stopAnswer, clearExchange };
}
