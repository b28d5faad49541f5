import { encodeHoists } from '../domain/flags/encodeHoists';
import type { Flag, FlagEntry } from '../domain/flags/flag';
import { createCatalog } from './createCatalog';

/** The 40 flags, then the two-flag signals. */
export const flagCatalog = createCatalog<FlagEntry>('flag', () =>
  require('../../generated/flags.json'),
);

export function getFlag(flagId: string): Flag {
  const entry = flagCatalog.getById(flagId);
  if (entry.kind === 'signal') throw new Error(`flagId "${flagId}" is a signal, not a single flag`);
  return entry;
}

/** Returns the flags that make `entry`, from the top down. */
export function listEntryFlags(entry: FlagEntry): Flag[] {
  if (entry.kind !== 'signal') return [entry];
  const { hoists } = encodeHoists(entry.code);
  return hoists.flat().map(({ flagId }) => getFlag(flagId));
}
