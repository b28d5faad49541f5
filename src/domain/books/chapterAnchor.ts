/** The block at which the reader opens, and the text that it highlights there; "" for none. */
export interface ChapterAnchor {
  blockIndex: number;
  query: string;
}

/** Extends a block's anchor, such as "12", to "12:safe speed". */
export function addQueryToAnchor(anchor: string, query: string): string {
  return `${anchor}:${query}`;
}

export function parseChapterAnchor(anchor = ''): ChapterAnchor | undefined {
  const match = /^(\d+)(?::([^]*))?$/.exec(anchor);
  return match ? { blockIndex: Number(match[1]), query: match[2] ?? '' } : undefined;
}
