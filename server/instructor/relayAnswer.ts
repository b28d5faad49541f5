import { TOKEN_TIMEOUT_MS, type InstructorEvent } from '../../protocol/instructor';
import { summarizeError } from '../../src/domain/errorLog/summarizeError';
import type { Clock } from '../clock';
import type { Connection } from '../sockets/Connection';
import { ModelError, type AnswerRequest, type InstructorModel } from './InstructorModel';

/** Ends the stream of an endpoint that ignores `max_tokens`. */
export const MAX_ANSWER_LENGTH = 16_000;

interface RelayOptions {
  model: InstructorModel;
  clock: Clock;
  logFailure(reason: string): void;
}

function toModelError(error: unknown): ModelError {
  return error instanceof ModelError ? error : new ModelError(summarizeError(error).description);
}

/** Forwards the model's tokens, and aborts its request on a stall or when the socket closes. */
export async function relayAnswer(
  connection: Connection<InstructorEvent>,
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
    const hasStalled = controller.signal.reason === stallError;
    if (controller.signal.aborted && !hasStalled) return;
    const { message, errorCode } = hasStalled ? stallError : toModelError(error);
    logFailure(message);
    connection.sendMessage({ type: 'error', errorCode });
  } finally {
    cancelStallTimer();
    removeCloseListener();
    // Releases a response whose body was not read to its end.
    controller.abort();
  }
}
