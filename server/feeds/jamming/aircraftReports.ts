// readsb's JSON, as described in README-json.md of wiedehopf/readsb.
import { z } from 'zod';
import { positionSchema, type Position } from '../../../src/domain/geodesy/position';
import { SECOND_MS } from '../../../src/domain/time';

/** Navigation integrity and accuracy categories below these are degraded. */
const MIN_NIC = 7;
const MIN_NAC_P = 8;

const MAX_POSITION_AGE_S = 60;
/** readsb keeps the evidence of a lost fix for this long. */
const MAX_LOST_POSITION_AGE_S = 15 * 60;

/** `aircraft.json` counts `now` in seconds, and the v2 API in milliseconds. */
export const aircraftListSchema = z.union([
  z
    .object({ now: z.number(), aircraft: z.array(z.unknown()) })
    .transform(({ now, aircraft }) => ({ timeMs: now * SECOND_MS, records: aircraft })),
  z
    .object({ now: z.number(), ac: z.array(z.unknown()) })
    .transform(({ now, ac }) => ({ timeMs: now, records: ac })),
]);

export type AircraftList = z.infer<typeof aircraftListSchema>;

const agedPositionSchema = positionSchema.extend({ seen_pos: z.number().default(0) });

// readsb omits a field that it does not know.
const aircraftSchema = z.object({
  hex: z.string().max(7),
  // dump1090 omits the most common type.
  type: z.string().default('adsb_icao'),
  version: z.number().optional(),
  alt_baro: z.union([z.number(), z.literal('ground')]).optional(),
  nic: z.number().optional(),
  nac_p: z.number().optional(),
  /** The names of the fields that come from multilateration. */
  mlat: z.array(z.string()).default([]),
  lastPosition: agedPositionSchema.optional(),
  gpsOkBefore: z.number().optional(),
  gpsOkLat: z.number().optional(),
  gpsOkLon: z.number().optional(),
});

type Aircraft = z.infer<typeof aircraftSchema>;

export interface IntegrityReport {
  aircraftId: string;
  position: Position;
  isDegraded: boolean;
}

/** Returns null if the aircraft gives no evidence either way. */
function isNavigationDegraded(aircraft: Aircraft): boolean | null {
  const { type, version = 0, nac_p: nacP } = aircraft;
  if (aircraft.alt_baro === 'ground') return null;
  if (aircraft.gpsOkBefore !== undefined) return true;
  if (!type.startsWith('adsb_') || version < 1) return null;
  const nic = aircraft.mlat.includes('lat') ? undefined : aircraft.nic;
  if (nic === undefined && nacP === undefined) return null;
  return (nic ?? MIN_NIC) < MIN_NIC || (nacP ?? MIN_NAC_P) < MIN_NAC_P;
}

function parseRecentPosition(record: unknown, maxAgeS: number): Position | undefined {
  const position = agedPositionSchema.safeParse(record).data;
  return position && position.seen_pos <= maxAgeS
    ? { lat: position.lat, lon: position.lon }
    : undefined;
}

export function parseIntegrityReport(record: unknown): IntegrityReport | null {
  const aircraft = aircraftSchema.safeParse(record).data;
  if (!aircraft) return null;
  const isDegraded = isNavigationDegraded(aircraft);
  if (isDegraded === null) return null;
  // The worst-affected aircraft have a false position or none, so they count where they lost it.
  const position =
    positionSchema.safeParse({ lat: aircraft.gpsOkLat, lon: aircraft.gpsOkLon }).data ??
    parseRecentPosition(record, MAX_POSITION_AGE_S) ??
    (isDegraded ? parseRecentPosition(aircraft.lastPosition, MAX_LOST_POSITION_AGE_S) : undefined);
  return position ? { aircraftId: aircraft.hex, position, isDegraded } : null;
}
