import CRC32 from 'crc-32';
import { z } from 'zod';
import { APP_VERSION } from '../../config/appVersion';
import type { ParseResult } from '../../domain/parseResult';
import {
  assembleSlices,
  decodeStoredValue,
  findKeyFormat,
  isValueOversized,
  type DecodeErrorCode,
  type StorageEntry,
} from '../persistence/storageFormat';
import { DEFAULT_PREFERENCES } from '../preferences/defaultPreferences';
import { isLegacyEntry, mergeLegacySettings } from '../preferences/legacySettings';
import { preferencesFormat } from '../preferences/preferencesSlice';
import { READABLE_FORMATS } from '../storageFormats';
import { isBackupKey } from './backupFormats';
import type { BackupParseErrorCode } from './backupStatusSlice';
import { hasValidReferences } from './hasValidReferences';

const FILE_TYPE = 'rubban-backup';

/** Every release must keep these fields, so that an earlier one can recognise its files. */
const headerSchema = z.object({
  type: z.literal(FILE_TYPE),
  appVersion: z.string().regex(/^\d+\.\d+\.\d+/),
});

const bodySchema = z
  .object({
    exportedAt: z.iso.datetime(),
    valueCount: z.int(),
    /** Absent from the files of release 1.0. */
    checksum: z.int().optional(),
    values: z.record(z.string(), z.unknown()),
  })
  .refine(({ values, valueCount }) => Object.keys(values).length === valueCount)
  .refine(({ values, checksum }) => checksum === undefined || checksum === computeChecksum(values));

export interface Backup {
  exportedAtMs: number;
  entries: StorageEntry[];
}

function computeChecksum(values: Record<string, unknown>): number {
  return CRC32.str(JSON.stringify(values));
}

export function formatBackup({ exportedAtMs, entries }: Backup): string {
  const values = Object.fromEntries(
    entries.map(({ key, format, data }) => [key, { version: format.version, data }]),
  );
  return JSON.stringify({
    type: FILE_TYPE,
    appVersion: APP_VERSION,
    exportedAt: new Date(exportedAtMs).toISOString(),
    valueCount: entries.length,
    checksum: computeChecksum(values),
    values,
  });
}

function isNewerRelease(appVersion: string): boolean {
  const parseVersion = (version: string) => version.split('.', 3).map(part => parseInt(part, 10));
  const ownParts = parseVersion(APP_VERSION);
  const differences = parseVersion(appVersion).map((part, index) => part - (ownParts[index] ?? 0));
  return (differences.find(difference => difference !== 0) ?? 0) > 0;
}

function parseEntry(key: string, value: unknown): ParseResult<StorageEntry, DecodeErrorCode> {
  const format = isBackupKey(key) && findKeyFormat(READABLE_FORMATS, key);
  const text = JSON.stringify(value);
  const isKeyValid = format && (format.layout === 'single') === (key === format.sliceName);
  if (!isKeyValid || isValueOversized(text)) return { ok: false, errorCode: 'corrupt' };
  const result = decodeStoredValue(format, text);
  return result.ok ? { ok: true, value: { key, format, data: result.value } } : result;
}

function migrateLegacyEntries(entries: StorageEntry[]): StorageEntry[] {
  const legacyEntries = entries.filter(isLegacyEntry);
  const otherEntries = entries.filter(entry => !isLegacyEntry(entry));
  if (otherEntries.some(entry => entry.format === preferencesFormat)) return otherEntries;
  if (legacyEntries.length === 0) throw new Error('entries has no preferences');
  const data = mergeLegacySettings(DEFAULT_PREFERENCES, legacyEntries, DEFAULT_PREFERENCES);
  return [...otherEntries, { key: preferencesFormat.sliceName, format: preferencesFormat, data }];
}

/** Migrates and validates every value. One invalid value fails the whole file. */
export function parseBackup(text: string): ParseResult<Backup, BackupParseErrorCode> {
  // A truncated backup is not valid JSON, but it still starts with its type.
  if (!text.includes(`"${FILE_TYPE}"`)) return { ok: false, errorCode: 'not_backup' };
  try {
    // `trim` also removes a byte order mark.
    const file: unknown = JSON.parse(text.trim());
    // A newer release can refer to questions that this one lacks, even in unchanged formats.
    if (isNewerRelease(headerSchema.parse(file).appVersion)) {
      return { ok: false, errorCode: 'newer_version' };
    }
    const { exportedAt, values } = bodySchema.parse(file);
    const entries: StorageEntry[] = [];
    for (const [key, value] of Object.entries(values)) {
      const result = parseEntry(key, value);
      if (!result.ok) return result;
      entries.push(result.value);
    }
    if (!hasValidReferences(assembleSlices(entries))) throw new Error('values has an unknown id');
    const exportedAtMs = Date.parse(exportedAt);
    return { ok: true, value: { exportedAtMs, entries: migrateLegacyEntries(entries) } };
  } catch (error) {
    return { ok: false, errorCode: 'corrupt', cause: error };
  }
}
