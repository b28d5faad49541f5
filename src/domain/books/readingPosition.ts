import { z } from 'zod';

export const readingPositionSchema = z.object({
  blockIndex: z.int().nonnegative(),
  /** From 0 at the top of the block to 1 at its bottom. */
  blockFraction: z.number().min(0).max(1),
});

/** A point in a chapter that does not depend on the language, text size or screen. */
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export const CHAPTER_START: ReadingPosition = { blockIndex: 0, blockFraction: 0 };

function sumHeights(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

export function convertPositionToOffset(
  blockHeights: readonly number[],
  { blockIndex, blockFraction }: ReadingPosition,
): number {
  const blockTop = sumHeights(blockHeights.slice(0, blockIndex));
  return blockTop + blockFraction * (blockHeights[blockIndex] ?? 0);
}

/** The inverse of `convertPositionToOffset`. An `offset` outside the chapter gives its nearer end. */
export function convertOffsetToPosition(
  blockHeights: readonly number[],
  offset: number,
): ReadingPosition {
  let remainder = Math.max(0, offset);
  for (const [blockIndex, height] of blockHeights.entries()) {
    if (remainder < height) return { blockIndex, blockFraction: remainder / height };
    remainder -= height;
  }
  return { blockIndex: blockHeights.length - 1, blockFraction: 1 };
}

/** Returns 0 at the top of the chapter and 100 once the end of its last block is in view. */
export function computeScrollPercent(
  blockHeights: readonly number[],
  offset: number,
  viewportHeight: number,
): number {
  const maxOffset = sumHeights(blockHeights) - viewportHeight;
  return offset >= maxOffset ? 100 : Math.floor((100 * Math.max(0, offset)) / maxOffset);
}
