import { getItemAt } from '../domain/arrays';
import { listOutline } from '../domain/books/blocks';
import { WORKED_EXAMPLES, type ExampleKind } from '../domain/problems/workedExamples';
import { loadChapterBlocks } from './books';

/** Returns the blocks from an example's heading to the next. Both languages have the same indexes. */
export function findWorkedExample(kind: ExampleKind) {
  const [chapterId, heading] = WORKED_EXAMPLES[kind];
  const outline = listOutline(loadChapterBlocks(chapterId, 'en'));
  const headingIndex = outline.findIndex(entry => entry.title === heading);
  return {
    kind,
    chapterId,
    firstBlockIndex: getItemAt(outline, headingIndex).blockIndex,
    lastBlockIndex: getItemAt(outline, headingIndex + 1).blockIndex - 1,
  };
}

export function listWorkedExamples(chapterId: string) {
  const kinds = Object.keys(WORKED_EXAMPLES) as ExampleKind[];
  return kinds.filter(kind => WORKED_EXAMPLES[kind][0] === chapterId).map(findWorkedExample);
}
