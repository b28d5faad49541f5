import { createRange } from '../../src/domain/arrays';
import type { Block } from '../../src/domain/books/blocks';
import type { Language } from '../../src/domain/language';

/** Describes everything about `block` that a translation must keep. */
function describeStructure(block: Block | undefined): string {
  if (!block) return 'missing';
  switch (block.kind) {
    case 'heading':
      return `heading of level ${block.level}`;
    case 'list':
      return `${block.isOrdered ? 'ordered' : 'unordered'} list of ${block.items.length} items`;
    case 'table':
      return `table of ${block.rows.length} rows and ${block.rows[0]?.length} columns`;
    case 'figure':
      return `figure "${block.drawingId}"`;
    default:
      return block.kind;
  }
}

/** Throws unless both languages have the same blocks and every figure is in `drawingIds`. */
export function validateChapter(
  { en, ar }: Record<Language, Block[]>,
  drawingIds: ReadonlySet<string>,
): void {
  for (const index of createRange(Math.max(en.length, ar.length))) {
    const english = describeStructure(en[index]);
    const arabic = describeStructure(ar[index]);
    if (english !== arabic) {
      throw new Error(`Block ${index} differs: ${english} in English, ${arabic} in Arabic`);
    }
  }
  for (const block of en) {
    if (block.kind === 'figure' && !drawingIds.has(block.drawingId)) {
      throw new Error(`Unknown drawing id "${block.drawingId}"`);
    }
  }
}
