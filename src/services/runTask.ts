import type { Task } from '../domain/task';

/** With its last step, a slice usually fits in one frame. */
const TIME_SLICE_MS = 12;

/** Runs steps of `task` until it ends or one time slice has passed, and returns the last one. */
export function runTimeSlice<Result>(task: Task<Result>): IteratorResult<number, Result> {
  const deadlineMs = performance.now() + TIME_SLICE_MS;
  let step = task.next();
  while (!step.done && performance.now() < deadlineMs) step = task.next();
  return step;
}

/** Runs `task` in time slices, between which the thread handles input and renders. */
export async function runTask<Result>(
  task: Task<Result>,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  let step = runTimeSlice(task);
  for (; !step.done; step = runTimeSlice(task)) {
    onProgress(step.value);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return step.value;
}
