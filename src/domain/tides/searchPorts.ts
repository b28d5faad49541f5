import { filterPlacesByQuery } from '../text/filterPlacesByQuery';
import type { Port } from './port';

/** Other spellings and abbreviations of a port's `nameEn` or `countryEn`. */
const ALIASES: Record<string, string> = {
  'United Arab Emirates': 'UAE',
  'Saudi Arabia': 'KSA',
  'United Kingdom': 'UK Britain بريطانيا',
  'United States': 'USA أمريكا',
  'Abu Dhabi': 'Mina Zayed ميناء زايد',
  Copenhagen: 'København',
  Aarhus: 'Århus',
};

/** Returns the ports whose name or country, in either language, matches `query`. */
export function searchPorts(ports: readonly Port[], query: string): Port[] {
  return filterPlacesByQuery(ports, query, ({ nameEn, nameAr, countryEn, countryAr }) => [
    nameEn,
    nameAr,
    countryEn,
    countryAr,
    ALIASES[nameEn] ?? '',
    ALIASES[countryEn] ?? '',
  ]);
}
