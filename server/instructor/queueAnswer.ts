import { TOKEN_TIMEOUT_MS, type InstructorEvent } from '../../protocol/instructor';
import { MINUTE_MS } from '../../src/domain/time';
import type { CancelTimer, Clock } from '../clock';
import { QueueError, type FairQueue } from '../fairShare/FairQueue';
import type { Connection } from '../sockets/Connection';

const QUEUE_TIMEOUT_MS = 10 * MINUTE_MS;

/** The longest silence that stays clear of the app's stall timer. */
export const MAX_SILENCE_MS = TOKEN_TIMEOUT_MS / 2;

interface QueueOptions {
  queue: FairQueue;
  clock: Clock;
  /** False for an app that does not know the `queued` event. */
  canQueue: boolean;
}

/** Runs `sendAnswer` once a slot is free, and until then tells the app its position. */
export async function queueAnswer(
  connection: Connection<InstructorEvent>,
  sendAnswer: () => Promise<void>,
  { queue, clock, canQueue }: QueueOptions,
): Promise<void> {
  const controller = new AbortController();
  const leaveQueue = () => controller.abort();
  const removeCloseListener = connection.addCloseListener(leaveQueue);
  const cancelTimeout = clock.startTimer(canQueue ? QUEUE_TIMEOUT_MS : MAX_SILENCE_MS, leaveQueue);
  let cancelRepeat: CancelTimer | undefined;

  function sendPosition(position: number): void {
    connection.sendMessage({ type: 'queued', position });
    cancelRepeat?.();
    cancelRepeat = clock.startTimer(MAX_SILENCE_MS, () => sendPosition(position));
  }

  function stopWaiting(): void {
    cancelTimeout();
    cancelRepeat?.();
    removeCloseListener();
  }

  const requester = {
    address: connection.address,
    signal: controller.signal,
    onPositionChange: canQueue ? sendPosition : undefined,
  };
  try {
    await queue.enqueueTask(requester, () => {
      stopWaiting();
      return sendAnswer();
    });
  } catch (error) {
    stopWaiting();
    if (!(error instanceof QueueError)) throw error;
    connection.sendMessage({ type: 'error', errorCode: 'server_busy' });
  }
}
