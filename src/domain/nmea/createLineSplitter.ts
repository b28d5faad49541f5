/** A sentence has at most 82 characters, and a tag block at most 80. */
export const MAX_LINE_LENGTH = 1024;

/** Returns a consumer of a stream's chunks. Its memory is bounded even if a line never ends. */
export function createLineSplitter(onLine: (line: string) => void): (chunk: string) => void {
  let partialLine = '';
  return chunk => {
    const lines = (partialLine + chunk).split(/[\r\n]+/);
    partialLine = (lines.pop() ?? '').slice(-MAX_LINE_LENGTH);
    for (const line of lines) if (line !== '' && line.length <= MAX_LINE_LENGTH) onLine(line);
  };
}
