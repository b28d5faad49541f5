import { createSlice, isPlainObject, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageFormat } from '../persistence/storageFormat';
import { DEFAULT_PREFERENCES } from './defaultPreferences';
import { preferencesSchema, type Preferences } from './preferencesSchema';

export type FieldGroup = Record<string, unknown>;

type Changes<Group> = {
  [Name in keyof Group]?: Group[Name] extends FieldGroup ? Changes<Group[Name]> : Group[Name];
};

export function isFieldGroup(value: unknown): value is FieldGroup {
  return isPlainObject(value);
}

/** Merges each field whose default is an object, and replaces any other field whole. */
function applyChanges(group: FieldGroup, changes: FieldGroup, defaults: FieldGroup): void {
  for (const [name, value] of Object.entries(changes)) {
    if (isFieldGroup(defaults[name])) {
      applyChanges(group[name] as FieldGroup, value as FieldGroup, defaults[name]);
    } else {
      group[name] = value;
    }
  }
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    /** Sets only the given fields, at any depth: `{ radar: { rangeNm: 12 } }`. */
    updatePreferences(state, { payload: changes }: PayloadAction<Changes<Preferences>>) {
      applyChanges(state, changes, DEFAULT_PREFERENCES);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export const preferencesFormat: StorageFormat = {
  sliceName: preferencesSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  getSchema: () => preferencesSchema,
};
