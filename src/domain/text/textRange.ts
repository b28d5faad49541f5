/** A span of a string; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

interface TextSegment<Range> {
  text: string;
  /** The range that covers this segment, if any. */
  range?: Range;
}

/** Cuts `text` at the edges of `ranges`. A range that overlaps an earlier one is ignored. */
export function splitTextByRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
): TextSegment<Range>[] {
  const segments: TextSegment<Range>[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.startIndex - right.startIndex)) {
    if (range.startIndex < offset) continue;
    if (range.startIndex > offset) segments.push({ text: text.slice(offset, range.startIndex) });
    segments.push({ text: text.slice(range.startIndex, range.endIndex), range });
    offset = range.endIndex;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset) });
  return segments;
}
