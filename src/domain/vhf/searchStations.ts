import { filterPlacesByQuery } from '../text/filterPlacesByQuery';
import { splitQuery } from '../text/findTextMatches';
import type { Station } from './listStations';
import { listChannelNumbers, type VhfRegion } from './vhfEntry';

/** Matches normalized search text, in which ة is written ه. */
const CHANNEL_QUERY_PATTERN = /^(?:vhf ?)?(?:ch\.?|channel|(?:ال)?قناه)? ?(\d{1,4})$/;

export type StationFilter = VhfRegion | 'all' | 'own';

function matchesFilter({ entry, ownStation }: Station, filter: StationFilter): boolean {
  return (
    filter === 'all' || (filter === 'own' ? ownStation !== undefined : entry?.region === filter)
  );
}

/** Searches names in both languages. A query that is a channel number finds exactly that channel. */
export function searchStations(
  stations: readonly Station[],
  query: string,
  filter: StationFilter,
): Station[] {
  const channelNumber = CHANNEL_QUERY_PATTERN.exec(splitQuery(query).join(' '))?.[1]?.padStart(
    2,
    '0',
  );
  const matches = channelNumber
    ? stations.filter(({ channel }) => listChannelNumbers(channel).includes(channelNumber))
    : filterPlacesByQuery(
        stations,
        query,
        ({ portNameEn, portNameAr, callName, channel, entry, port }) => [
          portNameEn,
          portNameAr,
          callName ?? '',
          channel,
          ...(entry ? [entry.countryEn, entry.countryAr, ...(entry.aliases ?? [])] : []),
          ...(port ? [port.nameEn, port.nameAr] : []),
        ],
      );
  return matches.filter(station => matchesFilter(station, filter));
}
