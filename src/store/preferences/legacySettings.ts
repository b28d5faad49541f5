import { z } from 'zod';
import type { StorageEntry, StorageFormat } from '../persistence/storageFormat';
import { preferencesSchema, type Preferences } from './preferencesSchema';
import { isFieldGroup, type FieldGroup } from './preferencesSlice';

/** The group of `Preferences` into which each legacy key migrates. Null is the top level. */
const GROUP_NAMES_BY_KEY = {
  settings: null,
  dailyForecast: 'dailyForecast',
  morseSettings: 'morse',
  oralSettings: null,
  radarSettings: 'radar',
  readerSettings: 'reader',
  studySettings: 'study',
} satisfies Record<string, keyof Preferences | null>;

function convertLegacyFields(groupName: string | null, data: FieldGroup): FieldGroup {
  if (groupName === 'radar') return { radar: data, shipProfile: { mmsi: data.ownMmsi } };
  return groupName ? { [groupName]: data } : data;
}

/** The keys in which release 1.0 stored settings. Each decodes to a part of `Preferences`. */
export const LEGACY_SETTINGS_FORMATS = Object.entries(GROUP_NAMES_BY_KEY).map(
  ([key, groupName]): StorageFormat => ({
    sliceName: key,
    dataKind: 'settings',
    layout: 'single',
    version: 1,
    getSchema: () => z.looseObject({}).transform(data => convertLegacyFields(groupName, data)),
  }),
);

export function isLegacyEntry({ format }: StorageEntry): boolean {
  return LEGACY_SETTINGS_FORMATS.includes(format);
}

function mergeField(current: unknown, legacy: unknown, defaultValue: unknown): unknown {
  if (legacy === undefined) return current;
  if (!isFieldGroup(defaultValue) || !isFieldGroup(legacy)) {
    return current === defaultValue ? legacy : current;
  }
  return Object.fromEntries(
    Object.entries(current as FieldGroup).map(([name, value]) => [
      name,
      mergeField(value, legacy[name], defaultValue[name]),
    ]),
  );
}

/**
 * Copies `legacyEntries` into the fields of `preferences` that equal `defaults`. Any other field was
 * set by the user while its legacy key was unreadable, and is therefore newer.
 */
export function mergeLegacySettings(
  preferences: Preferences,
  legacyEntries: readonly StorageEntry[],
  defaults: Preferences,
): Preferences {
  const legacyFields: unknown = Object.assign({}, ...legacyEntries.map(entry => entry.data));
  return preferencesSchema.parse(mergeField(preferences, legacyFields, defaults));
}
