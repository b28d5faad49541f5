import { getItemAt } from '../arrays';
import { findCitations, type Citation } from '../rules/citations';
import type { TextRange } from '../text/textRange';
import type { RichText } from './blocks';

interface TextRun<Match> {
  text: string;
  isEmphasized: boolean;
  citation?: Citation;
  match?: Match;
}

function findRangeAt<Range extends TextRange>(ranges: readonly Range[], index: number) {
  return ranges.find(range => range.startIndex <= index && index < range.endIndex);
}

/** Cuts text at each edge of its emphases, rule references and `matches`, which may overlap. */
export function splitRichText<Match extends TextRange>(
  { text, emphases = [] }: RichText,
  matches: readonly Match[],
): TextRun<Match>[] {
  const citations = findCitations(text);
  const rangeEdges = [...emphases, ...citations, ...matches].flatMap(range => [
    range.startIndex,
    range.endIndex,
  ]);
  const edges = [...new Set([0, ...rangeEdges, text.length])].sort((left, right) => left - right);
  return edges.slice(0, -1).map((startIndex, edgeIndex) => ({
    text: text.slice(startIndex, getItemAt(edges, edgeIndex + 1)),
    isEmphasized: findRangeAt(emphases, startIndex) !== undefined,
    citation: findRangeAt(citations, startIndex)?.citation,
    match: findRangeAt(matches, startIndex),
  }));
}
