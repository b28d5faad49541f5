import { z } from 'zod';
import type { ParseResult } from '../../domain/parseResult';

/** Android fails to read values of about 1 MB and above, although it writes them. */
export const MAX_VALUE_BYTES = 500_000;

/** What a slice holds, in the user's terms. "Reset progress" clears the `progress` slices. */
export type DataKind = 'settings' | 'progress' | 'bookmarks' | 'passages' | 'anchorWatch' | 'cache';

export interface StorageFormat {
  sliceName: string;
  dataKind: DataKind;
  /**
   * - `single`: the slice is one value, under the key `<sliceName>`.
   * - `sharded`: the slice is a record, with each entry under `<sliceName>/<entry key>`.
   * - `archive`: like `sharded`, but stored entries are not read at start-up and load as null.
   */
  layout: 'single' | 'sharded' | 'archive';
  version: number;
  /** Validates one stored value: the slice, or one entry of it. */
  schema: z.ZodType;
  /** `migrations[n]` converts the data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

export type DecodeErrorCode = 'corrupt' | 'newer_version';

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function buildShardKey(sliceName: string, shardId: string): string {
  return `${sliceName}/${shardId}`;
}

export function parseStorageKey(key: string): { sliceName: string; shardId: string } {
  const [sliceName = '', ...shardIdParts] = key.split('/');
  return { sliceName, shardId: shardIdParts.join('/') };
}

export function encodeStoredValue(format: StorageFormat, data: unknown): string {
  return JSON.stringify({ version: format.version, data });
}

function migrateData(format: StorageFormat, version: number, data: unknown): unknown {
  if (version === format.version) return data;
  const migration = format.migrations?.[version];
  if (!migration) throw new Error(`${format.sliceName} has no migration from version ${version}`);
  return migrateData(format, version + 1, migration(data));
}

/** Parses, migrates and validates one stored value. */
export function decodeStoredValue(
  format: StorageFormat,
  text: string,
): ParseResult<unknown, DecodeErrorCode> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { ok: false, errorCode: 'newer_version' };
    return { ok: true, value: format.schema.parse(migrateData(format, version, data)) };
  } catch {
    return { ok: false, errorCode: 'corrupt' };
  }
}
