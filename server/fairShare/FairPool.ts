import { isFairShare } from './isFairShare';

/** Counts the units of a resource that each address holds. */
export class FairPool {
  private readonly heldCounts = new Map<string, number>();

  constructor(private freeCount: number) {}

  countHeldUnits(address: string): number {
    return this.heldCounts.get(address) ?? 0;
  }

  /** Returns false if `address` has its share. The last unit goes only to one that holds none. */
  takeUnit(address: string): boolean {
    const heldCount = this.countHeldUnits(address);
    if (this.freeCount === 0) return false;
    if (heldCount > 0 && !isFairShare(heldCount + 1, this.freeCount - 1)) return false;
    this.heldCounts.set(address, heldCount + 1);
    this.freeCount -= 1;
    return true;
  }

  releaseUnit(address: string): void {
    const heldCount = this.countHeldUnits(address) - 1;
    if (heldCount > 0) this.heldCounts.set(address, heldCount);
    else this.heldCounts.delete(address);
    this.freeCount += 1;
  }
}
