/**
 * Long work as a generator. It yields its progress, from 0 to 1, after each step of a few
 * milliseconds, so that its runner can handle input between steps.
 */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` to its end without a pause. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the progress of `task` to the range from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  startFraction: number,
  endFraction: number,
): Task<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) {
    yield startFraction + step.value * (endFraction - startFraction);
  }
  return step.value;
}

/** `items.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) yield results.push(mapItem(item, results.length)) / items.length;
  return results;
}
