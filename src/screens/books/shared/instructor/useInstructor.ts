import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import type { Chapter } from '../../../../domain/books/book';
import { useServices } from '../../../../hooks/useServices';
import { useLanguage } from '../../../../i18n/useLanguage';
import { requestAnswer } from '../../../../services/instructor/requestAnswer';
import { reduceExchange, type Failure } from './exchange';

const CONNECTION_ERROR = { type: 'error', errorCode: 'answer_failed' } as const;

export function useInstructor(chapter: Chapter) {
  const { server, network } = useServices();
  const { language } = useLanguage();
  const [exchange, dispatch] = useReducer(reduceExchange, null);
  const [isConnected, setIsConnected] = useState(true);
  const closeRequest = useRef<() => void>(undefined);
  const cancelRequest = useCallback(() => closeRequest.current?.(), []);

  useEffect(() => network.addConnectionListener(setIsConnected), [network]);
  useEffect(() => cancelRequest, [cancelRequest]);
  useEffect(() => {
    if (isConnected) return;
    cancelRequest();
    dispatch(CONNECTION_ERROR);
  }, [isConnected, cancelRequest]);

  function askQuestion(question: string) {
    const { bookId, id: chapterId } = chapter;
    const message = { type: 'ask', bookId, chapterId, question, language } as const;
    cancelRequest();
    dispatch(message);
    if (isConnected) closeRequest.current = requestAnswer(server, message, dispatch);
    else dispatch(CONNECTION_ERROR);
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
    if (!isConnected) return 'connection';
    return server.baseUrl === null ? 'unavailable' : undefined;
  }

  return { exchange, knownFailure: findKnownFailure(), askQuestion, stopAnswer, clearExchange };
}
