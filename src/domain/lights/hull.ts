import { z } from 'zod';
import type { VesselPoint } from './projection';

const materialSchema = z.enum([
  'navy',
  'red',
  'teal',
  'orange',
  'grey',
  'charcoal',
  'white',
  'wood',
  'glass',
  'canvas',
]);

export type Material = z.infer<typeof materialSchema>;

/** Content writes each point as `[forwardM, starboardM, heightM]`. */
export const polylineSchema = z
  .array(
    z
      .tuple([z.number(), z.number(), z.number()])
      .transform(([forwardM, starboardM, heightM]) => ({ forwardM, starboardM, heightM })),
  )
  .min(2);

const sectionSchema = z.object({
  aftM: z.number(),
  foreM: z.number(),
  breadthM: z.number().positive(),
  heightM: z.number(),
});

/** The convex body between two horizontal sections. */
const solidSchema = z.object({
  material: materialSchema,
  base: sectionSchema,
  top: sectionSchema,
  starboardM: z.number().default(0),
  /** The length over which the forward end narrows to a stem. */
  taperM: z.number().default(0),
  /** How much higher the top is at its forward end than at its after end. */
  sheerM: z.number().default(0),
  details: z.array(z.enum(['windows', 'ribs', 'band', 'strakes', 'rail'])).default([]),
});

export type Solid = z.infer<typeof solidSchema>;

export const hullRecordSchema = z.object({
  id: z.string(),
  lengthM: z.number().positive(),
  breadthM: z.number().positive(),
  /** The uppermost continuous deck or the gunwale, from which Annex I measures heights. */
  deckHeightM: z.number().positive(),
  /** Day shapes are drawn at this diameter, because the minimum of 0.6 m is too small to read. */
  shapeDiameterM: z.number().positive(),
  solids: z.array(solidSchema).min(1),
  /** Convex sheets, such as sails and fins. */
  panels: z.array(z.object({ material: materialSchema, vertices: polylineSchema })).default([]),
  spars: z.array(polylineSchema).default([]),
  wires: z.array(polylineSchema).default([]),
});

export type HullRecord = z.infer<typeof hullRecordSchema>;

/** Level rows of equal dashes, such as windows. Seen from outside, a row runs from left to right. */
export interface Marking<Point = VesselPoint> {
  material: Material;
  opacity: number;
  thicknessM: number;
  /** A dash's length as a share of the pitch. */
  dashFraction: number;
  /** True for a rail, which is drawn after every part of its hull. */
  isInFront: boolean;
  rows: { start: Point; end: Point; dashCount: number }[];
}

/** A convex part. Its sides join `base[i]` to `top[i]`; a sheet has an empty `top`. */
export interface MeshPart {
  material: Material;
  center: VesselPoint;
  base: VesselPoint[];
  top: VesselPoint[];
  markings: Marking[];
}

export interface Hull extends Omit<HullRecord, 'solids' | 'panels'> {
  parts: MeshPart[];
  /** The height of the highest point above the waterline. */
  airDraughtM: number;
}
