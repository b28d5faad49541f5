import { SOLAR_SYSTEM_BODIES, type CelestialBody } from '../domain/celestial/body';
import type { Star } from '../domain/celestial/star';
import { createCatalog } from './createCatalog';

export const starCatalog = createCatalog<Star>('star', () => require('../../generated/stars.json'));

export function isKnownBodyId(bodyId: string): boolean {
  return (
    SOLAR_SYSTEM_BODIES.some(body => body === bodyId) || starCatalog.findById(bodyId) !== undefined
  );
}

/** `bodyId` is a `SolarSystemBody` or the id of a star. */
export function getCelestialBody(bodyId: string): CelestialBody {
  return SOLAR_SYSTEM_BODIES.find(body => body === bodyId) ?? starCatalog.getById(bodyId);
}
