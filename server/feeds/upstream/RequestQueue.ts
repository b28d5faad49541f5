import { isFairShare } from './isFairShare';
import { QuotaError, UpstreamError } from './upstreamErrors';

const MAX_WAITING_COUNT = 300;

export interface Requester {
  address: string;
  /** Aborts when nobody waits for the response any more. */
  signal: AbortSignal;
}

type Job = () => Promise<void>;

/** Runs one task at a time. Addresses take turns, so a burst from one delays another by one task. */
export class RequestQueue {
  /** In the order of their turns. */
  private readonly jobsByAddress = new Map<string, Set<Job>>();
  private isRunning = false;

  /** Rejects without running `task` if the address has its share of the queue, or if it aborts. */
  async enqueueTask<Result>(
    { address, signal }: Requester,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const jobs = this.jobsByAddress.get(address) ?? new Set();
    if (!isFairShare(jobs.size + 1, MAX_WAITING_COUNT - this.countJobs() - 1)) {
      throw new QuotaError(`the address already has ${jobs.size} queued requests`);
    }
    return new Promise((resolve, reject) => {
      const abandonJob = () => {
        jobs.delete(runJob);
        reject(new UpstreamError('the request was abandoned'));
      };
      const runJob = () => {
        signal.removeEventListener('abort', abandonJob);
        return task().then(resolve, reject);
      };
      if (signal.aborted) return abandonJob();
      signal.addEventListener('abort', abandonJob);
      this.jobsByAddress.set(address, jobs.add(runJob));
      if (!this.isRunning) void this.runJobs();
    });
  }

  private countJobs(): number {
    return [...this.jobsByAddress.values()].reduce((sum, jobs) => sum + jobs.size, 0);
  }

  private async runJobs(): Promise<void> {
    this.isRunning = true;
    // The iterator also visits the entries that are added meanwhile.
    for (const [address, jobs] of this.jobsByAddress) {
      const [runJob] = jobs;
      if (runJob) {
        jobs.delete(runJob);
        await runJob();
      }
      this.jobsByAddress.delete(address);
      if (jobs.size > 0) this.jobsByAddress.set(address, jobs);
    }
    this.isRunning = false;
  }
}
