import type { Star } from './star';

export const PLANETS = ['venus', 'mars', 'jupiter', 'saturn'] as const;
export const SOLAR_SYSTEM_BODIES = ['sun', 'moon', ...PLANETS] as const;

export type SolarSystemBody = (typeof SOLAR_SYSTEM_BODIES)[number];
export type CelestialBody = SolarSystemBody | Star;

export function getBodyId(body: CelestialBody): string {
  return typeof body === 'string' ? body : body.id;
}

/** Tells whether `body` is observed by its limb. Planets and stars are treated as points. */
export function hasDisc(body: CelestialBody): body is 'sun' | 'moon' {
  return body === 'sun' || body === 'moon';
}
