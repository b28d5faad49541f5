import {
  instructorEventSchema,
  TOKEN_TIMEOUT_MS,
  type AskMessage,
  type InstructorEvent,
} from '../../../protocol/instructor';
import { buildSocketUrl, parseFrame } from '../../../protocol/socket';
import type { ServerTransport } from '../server/ServerTransport';

/**
 * Asks one question on its own socket. The last event is `done` or `error`. Returns a function that
 * closes the socket, on which the server cancels its request; no event follows it.
 */
export function requestAnswer(
  server: ServerTransport,
  message: AskMessage,
  onEvent: (event: InstructorEvent) => void,
): () => void {
  if (server.baseUrl === null) {
    onEvent({ type: 'error', errorCode: 'instructor_unavailable' });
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

  function handleEvent(event: InstructorEvent) {
    if (isClosed) return;
    if (event.type === 'done' || event.type === 'error') closeSocket();
    if (event.type === 'token') {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(handleTimeout, TOKEN_TIMEOUT_MS);
    }
    onEvent(event);
  }

  function handleTimeout() {
    handleEvent({ type: 'error', errorCode: hasOpened ? 'answer_stalled' : 'answer_failed' });
  }

  const handleDisconnect = () => handleEvent({ type: 'error', errorCode: 'answer_failed' });
  socket.addEventListener('error', handleDisconnect);
  socket.addEventListener('close', handleDisconnect);
  socket.addEventListener('open', () => {
    hasOpened = true;
    // Android ignores `close` on a socket that is still connecting.
    if (isClosed) socket.close();
    else socket.send(JSON.stringify(message));
  });
  socket.addEventListener('message', ({ data }) => {
    const event = instructorEventSchema.safeParse(parseFrame(data));
    if (event.success) handleEvent(event.data);
  });
  return closeSocket;
}
