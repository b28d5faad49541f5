import { z } from 'zod';
import { positionSchema } from '../geodesy/position';
import { getLocalizedText, type Language } from '../language';
import { defineBilingualFields } from '../languageSchema';

/** In display order. */
export const PORT_REGIONS = [
  'arabian-gulf',
  'gulf-of-oman',
  'arabian-sea',
  'red-sea',
  'united-kingdom',
  'denmark',
  'international',
] as const;

const constituentSchema = z.object({
  /** The name in `@neaps/tide-predictor` 0.11.0, whose equilibrium argument the phase assumes. */
  name: z.string(),
  /** H, the mean amplitude. */
  ampM: z.number().nonnegative(),
  /** g, the phase lag on the Greenwich equilibrium tide, for times in UTC. */
  phaseDeg: z.number(),
  speedDegPerHr: z.number().positive(),
});

export const portSchema = positionSchema.extend({
  id: z.string(),
  ...defineBilingualFields('name', 'country'),
  region: z.enum(PORT_REGIONS),
  /** An IANA zone name. */
  timeZone: z.string(),
  source: z.enum(['TICON-4', 'EOT20', 'DMI', 'NOAA']),
  /** The record's key in `source`. */
  stationId: z.string(),
  datum: z.enum(['LAT', 'MLLW', 'MSL']),
  /** True if the datum was derived from predictions, and not published by an authority. */
  isDatumComputed: z.boolean(),
  /** Z₀, the height of mean sea level above the datum. */
  datumM: z.number(),
  /** True if `source` flags the gauge record for possible quality problems. */
  hasQualityWarning: z.boolean().optional(),
  /** Differences over 2027 from an independent set of constants for the port or a nearby one. */
  crossCheck: z
    .object({ heightRmsM: z.number(), meanTimeDifferenceMinutes: z.number() })
    .optional(),
  /** In descending order of amplitude. */
  constituents: z.array(constituentSchema).min(1),
});

export type Port = z.infer<typeof portSchema>;
export type PortRegion = Port['region'];
export type Constituent = z.infer<typeof constituentSchema>;

/** Omits the alternative name in parentheses, as in "Dubai (Port Rashid)". */
export function getShortPortName(port: Port, language: Language): string {
  return getLocalizedText(port, 'name', language).replace(/ \(.*\)/, '');
}

/** Tells whether the constants come from an ocean model, and not from a gauge at the port. */
export function isModelEstimate(port: Port): boolean {
  return port.source === 'EOT20';
}
