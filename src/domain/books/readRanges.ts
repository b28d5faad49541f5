import { z } from 'zod';

/** A reflow of the text moves a position by up to this much, and must leave no unread gap. */
const MAX_GAP_PERCENT = 2;

const percentSchema = z.int().min(0).max(100);

export const readRangeSchema = z.object({ startPercent: percentSchema, endPercent: percentSchema });

/** A part of a chapter through which the user has scrolled forwards. */
export type ReadRange = z.infer<typeof readRangeSchema>;

/** Returns the union of `ranges` and `addedRange`, sorted. An empty or reversed range adds nothing. */
export function addReadRange(ranges: readonly ReadRange[], addedRange: ReadRange): ReadRange[] {
  const sortedRanges = [...ranges, addedRange]
    .filter(range => range.endPercent > range.startPercent)
    .sort((left, right) => left.startPercent - right.startPercent);
  const union: ReadRange[] = [];
  for (const { startPercent, endPercent } of sortedRanges) {
    const lastRange = union[union.length - 1];
    if (lastRange && startPercent - lastRange.endPercent <= MAX_GAP_PERCENT) {
      lastRange.endPercent = Math.max(lastRange.endPercent, endPercent);
    } else {
      union.push({ startPercent: startPercent <= MAX_GAP_PERCENT ? 0 : startPercent, endPercent });
    }
  }
  return union;
}

export function computeReadFraction(ranges: readonly ReadRange[]): number {
  return ranges.reduce((total, range) => total + range.endPercent - range.startPercent, 0) / 100;
}

/** Returns the ranges of a chapter that was read from its start to `readFraction`. */
export function createReadRanges(readFraction: number): ReadRange[] {
  return addReadRange([], { startPercent: 0, endPercent: Math.round(readFraction * 100) });
}
