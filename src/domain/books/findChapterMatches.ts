import { createTextMatcher } from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';
import { listBlockTexts, type Block, type RichText } from './blocks';
import type { ReadingPosition } from './readingPosition';

/** A figure's only text is its caption, which is below the drawing. */
const CAPTION_BLOCK_FRACTION = 0.85;
/** More than a screen shows. Each highlight is a component, so distant matches have none. */
export const MAX_HIGHLIGHT_COUNT = 100;

export interface ChapterMatch extends TextRange {
  /** The paragraph, list item or table cell that the range indexes. */
  content: RichText;
  /** Estimated from the share of the block's characters that precede the match. */
  position: ReadingPosition;
  /** In a formula, which scrolls sideways: the match's centre as a share of the longest line. */
  columnFraction?: number;
}

/** A formula is monospaced and never wraps, so lines and columns locate `range` exactly. */
function locateInFormula(text: string, range: TextRange, blockIndex: number) {
  const lines = text.split('\n');
  const precedingText = text.slice(0, range.startIndex);
  const lineIndex = precedingText.split('\n').length - 1;
  const centerColumn =
    (range.startIndex + range.endIndex) / 2 - precedingText.lastIndexOf('\n') - 1;
  return {
    position: { blockIndex, blockFraction: lineIndex / lines.length },
    columnFraction: centerColumn / Math.max(...lines.map(line => line.length)),
  };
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
        matches.push({
          ...range,
          content,
          position: { blockIndex, blockFraction },
          ...(block.kind === 'formula' && locateInFormula(content.text, range, blockIndex)),
        });
      }
      precedingLength += content.text.length;
    }
  }
  return matches;
}

/** Returns up to `MAX_HIGHLIGHT_COUNT` matches around `matchIndex`, most of them after it. */
export function selectMatchesNear(
  matches: readonly ChapterMatch[],
  matchIndex: number,
): readonly ChapterMatch[] {
  const excessCount = matches.length - MAX_HIGHLIGHT_COUNT;
  if (excessCount <= 0) return matches;
  const startIndex = Math.min(excessCount, Math.max(0, matchIndex - MAX_HIGHLIGHT_COUNT / 5));
  return matches.slice(startIndex, startIndex + MAX_HIGHLIGHT_COUNT);
}

/** Returns the index of the first match in or after block `blockIndex`, wrapping round to 0. */
export function findNextMatchIndex(matches: readonly ChapterMatch[], blockIndex: number): number {
  return Math.max(
    0,
    matches.findIndex(({ position }) => position.blockIndex >= blockIndex),
  );
}
