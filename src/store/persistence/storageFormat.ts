import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { ParseResult } from '../../domain/parseResult';
import type { Services } from '../../services/Services';

/** Android fails to read values of about 1 MB and above, although it writes them. */
export const MAX_VALUE_BYTES = 500_000;

/** For a shorter value, generating zod's object parsers takes longer than they save. */
const MIN_JIT_TEXT_LENGTH = 10_000;

/** A stored text that stands for an absent key. */
export const TOMBSTONE = 'removed';

/** What a slice holds, in the user's terms. "Reset progress" clears the `progress` slices. */
export type DataKind =
  | 'settings'
  | 'progress'
  | 'bookmarks'
  | 'passages'
  | 'sights'
  | 'stations'
  | 'classes'
  | 'drafts'
  | 'anchorWatch'
  | 'navigation'
  | 'cache';

export interface StorageFormat {
  sliceName: string;
  dataKind: DataKind;
  /**
   * - `single`: the slice is one value, under the key `<sliceName>`.
   * - `sharded`: the slice is a record, with each entry under `<sliceName>/<entry key>`.
   * - `archive`: like `sharded`, but stored entries are not read at start-up and load as null.
   */
  layout: 'single' | 'sharded' | 'archive';
  /**
   * Start-up waits only for this many of the slice's values, the last in the order of their keys.
   * The others are deferred: they load while the first screen is shown.
   */
  startUpValueCount?: number;
  version: number;
  /**
   * Returns the schema of one stored value: the slice, or one entry of it. Schemas are costly to
   * build, so this is called only when a value is validated, and only once.
   */
  getSchema(): z.ZodType;
  /** `migrations[n]` converts the data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

/** One stored value: a slice, or one entry of a sharded slice. */
export interface StorageEntry {
  key: string;
  format: StorageFormat;
  data: unknown;
}

export type StorageServices = Pick<Services, 'storage' | 'logger'>;

export type DecodeErrorCode = 'corrupt' | 'newer_version';

const getEnvelopeSchema = weakMapMemoize(() =>
  z.object({ version: z.int().positive(), data: z.unknown() }),
);
export const getFormatSchema = weakMapMemoize((format: StorageFormat) => format.getSchema());

export function buildShardKey(sliceName: string, shardId: string): string {
  return `${sliceName}/${shardId}`;
}

export function parseStorageKey(key: string): { sliceName: string; shardId: string } {
  const separatorIndex = key.indexOf('/');
  if (separatorIndex < 0) return { sliceName: key, shardId: '' };
  return { sliceName: key.slice(0, separatorIndex), shardId: key.slice(separatorIndex + 1) };
}

/** True if `keys` includes `key` or the name of its slice. */
export function isKeyCovered(keys: readonly string[], key: string): boolean {
  return keys.includes(key) || keys.includes(parseStorageKey(key).sliceName);
}

export function isUnloadedShard({ format, data }: StorageEntry): boolean {
  return format.layout === 'archive' && data === null;
}

export function encodeStoredValue(format: StorageFormat, data: unknown): string {
  return JSON.stringify({ version: format.version, data });
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isValueOversized(text: string): boolean {
  // A UTF-16 code unit takes at most three bytes, so most texts need no encoding.
  return 3 * text.length > MAX_VALUE_BYTES && countUtf8Bytes(text) > MAX_VALUE_BYTES;
}

export function findKeyFormat(
  formats: readonly StorageFormat[],
  key: string,
): StorageFormat | undefined {
  const { sliceName } = parseStorageKey(key);
  return formats.find(format => format.sliceName === sliceName);
}

/** Returns the slices that `entries` make up, by name. */
export function assembleSlices(entries: readonly StorageEntry[]): Record<string, unknown> {
  const slices: Record<string, unknown> = {};
  for (const { key, format, data } of entries) {
    const { sliceName, shardId } = parseStorageKey(key);
    if (format.layout === 'single') slices[sliceName] = data;
    else ((slices[sliceName] ??= {}) as Record<string, unknown>)[shardId] = data;
  }
  return slices;
}

/** The inverse of `assembleSlices`. */
export function listStateEntries(
  formats: readonly StorageFormat[],
  state: Record<string, unknown>,
): StorageEntry[] {
  return formats.flatMap(format => {
    const slice = state[format.sliceName];
    if (format.layout === 'single') return { key: format.sliceName, format, data: slice };
    return Object.entries(slice as Record<string, unknown>).map(([shardId, data]) => ({
      key: buildShardKey(format.sliceName, shardId),
      format,
      data,
    }));
  });
}

function migrateData(format: StorageFormat, version: number, data: unknown): unknown {
  if (version === format.version) return data;
  const migration = format.migrations?.[version];
  if (!migration) throw new Error(`${format.sliceName} has no migration from version ${version}`);
  return migrateData(format, version + 1, migration(data));
}

/** Returns `data` without the array items or object entries in which `error` has an issue. */
function omitInvalidItems(data: unknown, error: z.ZodError): unknown {
  const invalidKeys = new Set(error.issues.map(issue => issue.path[0]));
  if (Array.isArray(data)) return data.filter((_item, index) => !invalidKeys.has(index));
  if (typeof data !== 'object' || data === null) return data;
  return Object.fromEntries(Object.entries(data).filter(([key]) => !invalidKeys.has(key)));
}

/**
 * Parses, migrates and validates one stored value. If a corrupt value is valid without its invalid
 * items, the failure carries the rest as `validItems`.
 */
export function decodeStoredValue(
  format: StorageFormat,
  text: string,
): ParseResult<unknown, DecodeErrorCode, { validItems?: unknown }> {
  try {
    const envelope = getEnvelopeSchema().parse(JSON.parse(text), { jitless: true });
    if (envelope.version > format.version) return { ok: false, errorCode: 'newer_version' };
    const data = migrateData(format, envelope.version, envelope.data);
    const schema = getFormatSchema(format);
    const result = schema.safeParse(data, { jitless: text.length < MIN_JIT_TEXT_LENGTH });
    if (result.success) return { ok: true, value: result.data };
    const validItems = schema.safeParse(omitInvalidItems(data, result.error)).data;
    return { ok: false, errorCode: 'corrupt', cause: result.error, validItems };
  } catch (error) {
    return { ok: false, errorCode: 'corrupt', cause: error };
  }
}
