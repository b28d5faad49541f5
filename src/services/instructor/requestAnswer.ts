import {
  instructorEventSchema,
  TOKEN_TIMEOUT_MS,
  type AskMessage,
  type InstructorErrorCode,
  type InstructorEvent,
} from '../../../protocol/instructor';
import { buildSocketUrl, parseFrame } from '../../../protocol/socket';
import { ServerError } from '../server/ServerError';
import type { Services } from '../Services';

/** `unreachable` means that the socket never opened, and `interrupted` that it closed early. */
export type AnswerErrorCode = InstructorErrorCode | 'offline' | 'unreachable' | 'interrupted';
export type AnswerEvent = InstructorEvent | { type: 'error'; errorCode: AnswerErrorCode };

/**
 * Asks one question on its own socket. The last event is `done` or `error`. Returns a function that
 * closes the socket, on which the server cancels its request; no event follows it.
 */
export function requestAnswer(
  { server, network, logger }: Pick<Services, 'server' | 'network' | 'logger'>,
  message: AskMessage,
  onEvent: (event: AnswerEvent) => void,
): () => void {
  if (server.baseUrl === null) {
    onEvent({ type: 'error', errorCode: 'instructor_unavailable' });
    return () => {};
  }
  if (!network.isConnected()) {
    onEvent({ type: 'error', errorCode: 'offline' });
    return () => {};
  }

  const socket = new server.WebSocket(buildSocketUrl(server.baseUrl));
  let hasOpened = false;
  let isClosed = false;
  let stallTimer = setTimeout(handleTimeout, TOKEN_TIMEOUT_MS);

  function closeSocket() {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(stallTimer);
    socket.close();
  }

  function handleEvent(event: AnswerEvent) {
    if (isClosed) return;
    clearTimeout(stallTimer);
    if (event.type === 'done' || event.type === 'error') closeSocket();
    else stallTimer = setTimeout(handleTimeout, TOKEN_TIMEOUT_MS);
    if (event.type === 'error') logger.logError('instructor.ask', new ServerError(event.errorCode));
    onEvent(event);
  }

  function handleTimeout() {
    handleEvent({ type: 'error', errorCode: hasOpened ? 'answer_stalled' : 'unreachable' });
  }

  const handleDisconnect = () =>
    handleEvent({ type: 'error', errorCode: hasOpened ? 'interrupted' : 'unreachable' });
  socket.addEventListener('error', handleDisconnect);
  socket.addEventListener('close', handleDisconnect);
  socket.addEventListener('open', () => {
    hasOpened = true;
    // Android ignores `close` on a socket that is still connecting.
    if (isClosed) socket.close();
    else socket.send(JSON.stringify({ ...message, canQueue: true }));
  });
  socket.addEventListener('message', ({ data }) => {
    const event = instructorEventSchema.safeParse(parseFrame(data));
    if (event.success) handleEvent(event.data);
    else logger.logError('instructor.parseMessage', event.error);
  });
  return closeSocket;
}
