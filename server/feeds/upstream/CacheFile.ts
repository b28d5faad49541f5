import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';
import type { UpstreamContext } from './UpstreamContext';

/** A JSON value that survives a restart. */
export class CacheFile<Value> {
  private readonly filePath: string;

  constructor(
    private readonly name: string,
    private readonly schema: z.ZodType<Value>,
    private readonly context: UpstreamContext,
  ) {
    this.filePath = path.join(context.cacheDirectory, `${name}.json`);
  }

  /** Returns undefined if the file is missing or invalid. */
  readValue(): Value | undefined {
    try {
      return this.schema.parse(JSON.parse(readFileSync(this.filePath, 'utf8')));
    } catch {
      return undefined;
    }
  }

  /** Replaces the file atomically. On failure, logs the cause and returns false. */
  writeValue(value: Value): boolean {
    const temporaryPath = `${this.filePath}.tmp`;
    try {
      mkdirSync(this.context.cacheDirectory, { recursive: true });
      writeFileSync(temporaryPath, JSON.stringify(value));
      renameSync(temporaryPath, this.filePath);
      return true;
    } catch (error) {
      this.context.logFailure(this.name, `CACHE_DIRECTORY is not writable: ${String(error)}`);
      return false;
    }
  }
}
