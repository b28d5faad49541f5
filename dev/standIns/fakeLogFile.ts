import type { LogFile } from '../../src/services/logger/Logger';

/** Keeps its text in `values`: a plain object in tests, `sessionStorage` in the preview. */
export function createFakeLogFile(values: Record<string, string> = {}): LogFile {
  return {
    readText: async () => values.errorLog ?? null,
    async writeText(text) {
      values.errorLog = text;
    },
  };
}
