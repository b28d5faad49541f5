import { createTextMatcher } from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';
import { listBlockTexts, type Block, type RichText } from './blocks';
import type { ReadingPosition } from './readingPosition';

/** A figure's only text is its caption, which is below the drawing. */
const CAPTION_BLOCK_FRACTION = 0.85;

export interface ChapterMatch extends TextRange {
  /** The paragraph, list item or table cell that the range indexes. */
  content: RichText;
  /** Estimated from the share of the block's characters that precede the match. */
  position: ReadingPosition;
}

/** Returns every match of `query`, in reading order. */
export function findChapterMatches(blocks: readonly Block[], query: string): ChapterMatch[] {
  const findMatches = createTextMatcher(query);
  const matches: ChapterMatch[] = [];
  for (const [blockIndex, block] of blocks.entries()) {
    const texts = listBlockTexts(block);
    const blockLength = texts.reduce((length, { text }) => length + text.length, 0);
    let precedingLength = 0;
    for (const content of texts) {
      for (const range of findMatches(content.text)) {
        const textFraction = (precedingLength + range.startIndex) / blockLength;
        const blockFraction = block.kind === 'figure' ? CAPTION_BLOCK_FRACTION : textFraction;
        matches.push({ ...range, content, position: { blockIndex, blockFraction } });
      }
      precedingLength += content.text.length;
    }
  }
  return matches;
}

/** Returns the index of the first match in or after block `blockIndex`, wrapping round to 0. */
export function findNextMatchIndex(matches: readonly ChapterMatch[], blockIndex: number): number {
  return Math.max(
    0,
    matches.findIndex(({ position }) => position.blockIndex >= blockIndex),
  );
}
