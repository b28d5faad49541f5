import { TOKEN_TIMEOUT_MS, type InstructorEvent } from '../../protocol/instructor';
import { summarizeError } from '../../src/domain/errorLog/summarizeError';
import { MINUTE_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import type { Connection } from '../sockets/Connection';
import { ModelError, type AnswerRequest, type InstructorModel } from './InstructorModel';

/** Ends the stream of an endpoint that ignores `max_tokens`. */
export const MAX_ANSWER_LENGTH = 16_000;

/** Frees the slot of an endpoint that trickles tokens. */
export const ANSWER_TIMEOUT_MS = 2 * MINUTE_MS;

interface RelayOptions {
  model: InstructorModel;
  clock: Clock;
  logFailure(reason: string): void;
}

function toModelError(error: unknown): ModelError {
  return error instanceof ModelError ? error : new ModelError(summarizeError(error).description);
}

/** Forwards the model's tokens, and aborts its request on a timeout or when the socket closes. */
export async function relayAnswer(
  connection: Pick<Connection<InstructorEvent>, 'sendMessage' | 'addCloseListener'>,
  request: AnswerRequest,
  { model, clock, logFailure }: RelayOptions,
): Promise<void> {
  const controller = new AbortController();
  const stallError = new ModelError(
    `No token arrived within ${TOKEN_TIMEOUT_MS} ms`,
    'answer_stalled',
  );
  const startStallTimer = () =>
    clock.startTimer(TOKEN_TIMEOUT_MS, () => controller.abort(stallError));
  const cancelAnswerTimer = clock.startTimer(ANSWER_TIMEOUT_MS, () =>
    controller.abort(
      new ModelError(`The answer took over ${ANSWER_TIMEOUT_MS} ms`, 'answer_truncated'),
    ),
  );
  const removeCloseListener = connection.addCloseListener(() => controller.abort());
  let cancelStallTimer = startStallTimer();
  let answer = '';

  try {
    for await (const text of model.streamAnswer(request, controller.signal)) {
      cancelStallTimer();
      cancelStallTimer = startStallTimer();
      answer += text;
      if (answer.length > MAX_ANSWER_LENGTH) {
        throw new ModelError(
          `The answer exceeds ${MAX_ANSWER_LENGTH} characters`,
          'answer_truncated',
        );
      }
      connection.sendMessage({ type: 'token', text });
    }
    if (answer.trim() === '') throw new ModelError('The answer is empty');
    connection.sendMessage({ type: 'done' });
  } catch (error) {
    const { aborted: isAborted, reason } = controller.signal;
    if (isAborted && !(reason instanceof ModelError)) return;
    const { message, errorCode } = toModelError(isAborted ? reason : error);
    logFailure(message);
    connection.sendMessage({ type: 'error', errorCode });
  } finally {
    cancelAnswerTimer();
    cancelStallTimer();
    removeCloseListener();
    // Releases a response whose body was not read to its end.
    controller.abort();
  }
}
