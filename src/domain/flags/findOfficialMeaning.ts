import type { Language } from '../language';
import type { OfficialText } from '../rules/officialText';
import type { FlagEntry } from './flag';

/** Returns the imported meaning of `entry` in `language`. Only single letters can have one. */
export function findOfficialMeaning(
  officialFlags: OfficialText['flags'],
  entry: FlagEntry,
  language: Language,
): { meaning: string; credit: string } | undefined {
  const source = officialFlags[language];
  if (!source || entry.kind !== 'letter') return undefined;
  const meaning = source.meanings[entry.character];
  return meaning === undefined ? undefined : { meaning, credit: source.credit };
}
