import type { TextRange } from '../text/textRange';

/** Plain text with its formatting kept apart, so that a search match can cross a bold phrase. */
export interface RichText {
  text: string;
  emphases?: TextRange[];
}

interface HeadingBlock {
  kind: 'heading';
  level: 1 | 2 | 3;
  content: RichText;
}

interface ListBlock {
  kind: 'list';
  isOrdered: boolean;
  items: RichText[];
}

interface ReviewBlock {
  kind: 'review';
  question: RichText;
  answer: RichText;
}

/** A chapter is an array of blocks. An index refers to the same block in both languages. */
export type Block =
  | HeadingBlock
  | ListBlock
  | ReviewBlock
  | { kind: 'paragraph' | 'keyPoint' | 'formula'; content: RichText }
  | { kind: 'figure'; drawingId: string; content: RichText }
  | { kind: 'table'; rows: RichText[][] };

/** Returns the texts of `block` in reading order. */
export function listBlockTexts(block: Block): RichText[] {
  switch (block.kind) {
    case 'list':
      return block.items;
    case 'table':
      return block.rows.flat();
    case 'review':
      return [block.question, block.answer];
    default:
      return [block.content];
  }
}

function joinTexts(texts: RichText[], separator: string): string {
  return texts.map(({ text }) => text).join(separator);
}

export function getBlockPlainText(block: Block): string {
  if (block.kind === 'table') return block.rows.map(row => joinTexts(row, ' | ')).join('\n');
  return joinTexts(listBlockTexts(block), '\n');
}

interface OutlineEntry {
  blockIndex: number;
  level: HeadingBlock['level'];
  title: string;
}

export function listOutline(blocks: readonly Block[]): OutlineEntry[] {
  return blocks.flatMap((block, blockIndex) =>
    block.kind === 'heading' ? { blockIndex, level: block.level, title: block.content.text } : [],
  );
}

/** Returns the last heading at or before `blockIndex`. */
export function findSection(
  blocks: readonly Block[],
  blockIndex: number,
): OutlineEntry | undefined {
  return listOutline(blocks.slice(0, blockIndex + 1)).pop();
}
