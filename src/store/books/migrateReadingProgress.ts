import { z } from 'zod';
import { createReadRanges } from '../../domain/books/readRanges';

/**
 * By chapter id, then by version 1 block index: the number of blocks inserted, less the number
 * removed, immediately before that block.
 */
type BlockShifts = Record<string, Record<string, number>>;

function shiftBlockIndex(chapterId: string, blockIndex: number): number {
  const blockShifts: BlockShifts = require('./blockShiftsV1.json');
  return Object.entries(blockShifts[chapterId] ?? {})
    .filter(([startIndex]) => Number(startIndex) <= blockIndex)
    .reduce((index, [, shift]) => index + shift, blockIndex);
}

/**
 * Moves each position to the present index of its block, or of the next one if it was removed, and
 * takes `readFraction` as read from the chapter's start.
 */
export function migrateReadingProgressV1(data: unknown): unknown {
  const progressV1Schema = z.record(
    z.string(),
    z.looseObject({ position: z.looseObject({ blockIndex: z.int() }), readFraction: z.number() }),
  );
  const progress = progressV1Schema.parse(data);
  for (const [chapterId, chapter] of Object.entries(progress)) {
    const { position, readFraction } = chapter;
    chapter.readRanges = createReadRanges(readFraction);
    position.blockIndex = shiftBlockIndex(chapterId, position.blockIndex);
  }
  return progress;
}
