import { FairPool } from './FairPool';

const MAX_WAITING_COUNT = 300;

export interface Requester {
  address: string;
  /** Aborts when nobody waits for the result any more. */
  signal: AbortSignal;
  /** Called while the task waits. `position` 1 is the next to run. */
  onPositionChange?(position: number): void;
}

/** The task never ran. */
export class QueueError extends Error {
  constructor(readonly reason: 'full' | 'abandoned') {
    super(
      reason === 'full' ? 'the address has its share of the queue' : 'the request was abandoned',
    );
  }
}

interface Job {
  requester: Requester;
  position?: number;
  runTask(): Promise<void>;
}

/** Runs `slotCount` tasks at a time. Addresses take turns, each within its share of the slots. */
export class FairQueue {
  /** In the order of their turns. No set is empty. */
  private readonly jobsByAddress = new Map<string, Set<Job>>();
  private readonly waitingPool = new FairPool(MAX_WAITING_COUNT);
  private readonly slotPool: FairPool;

  constructor(slotCount: number) {
    this.slotPool = new FairPool(slotCount);
  }

  enqueueTask<Result>(requester: Requester, task: () => Promise<Result>): Promise<Result> {
    const { address, signal } = requester;
    return new Promise((resolve, reject) => {
      if (signal.aborted) throw new QueueError('abandoned');
      if (!this.waitingPool.takeUnit(address)) throw new QueueError('full');
      const abandonJob = () => {
        this.removeJob(job);
        this.reportPositions();
        reject(new QueueError('abandoned'));
      };
      const job: Job = {
        requester,
        async runTask() {
          signal.removeEventListener('abort', abandonJob);
          try {
            resolve(await task());
          } catch (error) {
            reject(error);
          }
        },
      };
      signal.addEventListener('abort', abandonJob);
      this.jobsByAddress.set(address, (this.jobsByAddress.get(address) ?? new Set<Job>()).add(job));
      this.startJobs();
    });
  }

  private removeJob(job: Job): void {
    const { address } = job.requester;
    const jobs = this.jobsByAddress.get(address);
    jobs?.delete(job);
    if (jobs?.size === 0) this.jobsByAddress.delete(address);
    this.waitingPool.releaseUnit(address);
  }

  private startJobs(): void {
    for (const [address, jobs] of this.jobsByAddress) {
      for (const job of jobs) {
        if (!this.slotPool.takeUnit(address)) break;
        this.removeJob(job);
        void job.runTask().then(() => this.endTurn(address));
      }
    }
    this.reportPositions();
  }

  private endTurn(address: string): void {
    const jobs = this.jobsByAddress.get(address);
    this.jobsByAddress.delete(address);
    if (jobs) this.jobsByAddress.set(address, jobs);
    this.slotPool.releaseUnit(address);
    this.startJobs();
  }

  private reportPositions(): void {
    const turns = [...this.jobsByAddress.values()]
      .flatMap(jobs => [...jobs].map((job, turnIndex) => ({ job, turnIndex })))
      .sort((left, right) => left.turnIndex - right.turnIndex);
    for (const [index, { job }] of turns.entries()) {
      if (job.position === index + 1) continue;
      job.position = index + 1;
      job.requester.onPositionChange?.(job.position);
    }
  }
}
