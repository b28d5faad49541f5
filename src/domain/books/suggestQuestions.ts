import type { Block } from './blocks';

const SUGGESTION_COUNT = 3;

/** Returns the chapter's shortest review questions; the longer ones are calculations. */
export function suggestQuestions(blocks: readonly Block[]): string[] {
  return blocks
    .flatMap(block => (block.kind === 'review' ? block.question.text : []))
    .sort((left, right) => left.length - right.length)
    .slice(0, SUGGESTION_COUNT);
}
