import { localizeCitation } from '../rules/localizeCitation';
import { filterItemsByQuery } from '../text/findTextMatches';
import type { Vessel } from './vessel';

/** Indexes the name, the description and the rule of each of `vessels`, in both languages. */
export function createVesselSearch(vessels: readonly Vessel[]): (query: string) => Vessel[] {
  const entries = vessels.map(vessel => ({
    vessel,
    text: [
      vessel.nameEn,
      vessel.nameAr,
      vessel.descriptionEn,
      vessel.descriptionAr,
      vessel.citation,
      localizeCitation(vessel.citation, 'ar'),
    ].join('\n'),
  }));
  return query =>
    filterItemsByQuery(entries, query, ({ text }) => [text]).map(({ vessel }) => vessel);
}
