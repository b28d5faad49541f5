import { z } from 'zod';
import type { Position } from '../geodesy/position';

/**
 * What a station reports besides its motion. Each message type carries some of the fields: an absent
 * field was not sent, and a null one was sent as "not available".
 */
export const particularsSchema = z
  .object({
    name: z.string().nullable(),
    stationKind: z.enum(['classA', 'classB', 'aid']),
    /** Class A only, 0–15. `getNavigationStatus` names it. */
    statusCode: z.int(),
    /** 1–255. `getShipType` names it. */
    shipTypeCode: z.int().nullable(),
    callSign: z.string().nullable(),
    imoNumber: z.int().nullable(),
    lengthM: z.number().nullable(),
    beamM: z.number().nullable(),
    draughtM: z.number().nullable(),
    destination: z.string().nullable(),
    /** The type of an aid to navigation, 1–31, by table 74 of ITU-R M.1371. */
    aidTypeCode: z.int().nullable(),
    /** True for an aid that exists only as a transmission. */
    isVirtual: z.boolean(),
    isOffPosition: z.boolean(),
    /** The text of a safety broadcast (message 14), such as "SART TEST". */
    safetyText: z.string().nullable(),
  })
  .partial();

export type Particulars = z.infer<typeof particularsSchema>;

export interface AisMotion extends Position {
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
}

export interface AisMessage {
  type: 'VDM' | 'VDO';
  mmsi: string;
  /** From the tag block, if there is one. */
  timeMs: number | null;
  /** Null unless the message has a valid position. */
  motion: AisMotion | null;
  /** A long-range report gives only tenths of a minute, whole knots and whole degrees. */
  isCoarse: boolean;
  /** True if the position was typed or reckoned, or the station's receiver has failed. */
  isEstimated: boolean;
  particulars: Particulars;
}
