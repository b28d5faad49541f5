import { localizeCitation } from '../rules/localizeCitation';
import { filterItemsByQuery } from '../text/findTextMatches';
import type { Vessel } from './vessel';

/** Returns the vessels whose name, description and rule, in either language, have `query`. */
export function searchVessels(vessels: readonly Vessel[], query: string): Vessel[] {
  return filterItemsByQuery(vessels, query, vessel => [
    vessel.nameEn,
    vessel.nameAr,
    vessel.descriptionEn,
    vessel.descriptionAr,
    vessel.citation,
    localizeCitation(vessel.citation, 'ar'),
  ]);
}
