const queuesById = new Map<string, Promise<unknown>>();

/**
 * Runs the operations of one `queueId` in order. Otherwise a cancellation could overtake the
 * preceding call, which first registers its channel and then runs in a thread pool.
 */
export async function enqueueOperation(
  queueId: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  const result = (queuesById.get(queueId) ?? Promise.resolve()).then(operation, operation);
  queuesById.set(queueId, result);
  await result;
}
