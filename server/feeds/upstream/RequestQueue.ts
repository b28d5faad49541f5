import { FairQueue, QueueError, type Requester } from '../../fairShare/FairQueue';
import { QuotaError, UpstreamError } from './upstreamErrors';

/** A `FairQueue` with one slot, whose refusals are `UpstreamError`s. */
export class RequestQueue {
  private readonly queue = new FairQueue(1);

  async enqueueTask<Result>(requester: Requester, task: () => Promise<Result>): Promise<Result> {
    try {
      return await this.queue.enqueueTask(requester, task);
    } catch (error) {
      if (!(error instanceof QueueError)) throw error;
      throw error.reason === 'full'
        ? new QuotaError(error.message)
        : new UpstreamError(error.message);
    }
  }
}
