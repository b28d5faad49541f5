const MAX_SHARE_PER_FREE_UNIT = 2;

/**
 * Tells whether one address may hold `heldCount` of a resource while `freeCount` stays free. Alone,
 * it gets two thirds, which serves a class behind one address, and it never gets the last unit.
 */
export function isFairShare(heldCount: number, freeCount: number): boolean {
  return heldCount <= MAX_SHARE_PER_FREE_UNIT * freeCount;
}
