import { filterItemsByQuery, normalizeSearchText } from '../text/findTextMatches';
import { listChannelNumbers, type VhfEntry, type VhfRegion } from './vhfEntry';

/** Matches normalized search text, in which ة is written ه. */
const CHANNEL_QUERY_PATTERN = /^(?:vhf ?)?(?:ch\.?|channel|(?:ال)?قناه)? ?(\d\d?)$/;
/** People add these to a name, and most entries do not contain them. */
const GENERIC_WORDS = 'port of ميناء';

/** Searches names in both languages. A query that is a channel number finds exactly that channel. */
export function searchVhfEntries(
  entries: readonly VhfEntry[],
  query: string,
  region: VhfRegion | 'all',
): VhfEntry[] {
  const regionEntries = entries.filter(entry => region === 'all' || entry.region === region);
  const channelNumber = CHANNEL_QUERY_PATTERN.exec(normalizeSearchText(query))?.[1]?.padStart(
    2,
    '0',
  );
  if (channelNumber) {
    return regionEntries.filter(entry => listChannelNumbers(entry.channel).includes(channelNumber));
  }
  return filterItemsByQuery(regionEntries, query, entry => [
    entry.portNameEn,
    entry.portNameAr,
    entry.countryEn,
    entry.countryAr,
    entry.callName ?? '',
    ...(entry.aliases ?? []),
    GENERIC_WORDS,
  ]);
}
