import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { shapeFormsSchema } from '../shapes/shapeForm';
import { polylineSchema, type Hull } from './hull';
import { lightSchema } from './light';
import { vesselPointSchema, type VesselPoint } from './projection';

export const vesselRecordSchema = z.object({
  id: z.string(),
  ...defineBilingualFields('name', 'description'),
  citation: z.string(),
  group: z.enum(['power', 'towing', 'sailing', 'fishing', 'hampered', 'pilot', 'anchored']),
  status: z.enum(['underway', 'anchored', 'aground', 'working']),
  hullId: z.string(),
  /** A second hull, towed or pushed, and the position of its origin. */
  tow: z.object({ hullId: z.string(), origin: vesselPointSchema }).optional(),
  lights: z.array(lightSchema).min(1),
  /** Lighting that the rules require without an arc or a range. */
  illumination: z
    .object({
      kind: z.enum(['deckLights', 'searchlight']),
      beams: z.array(z.object({ source: vesselPointSchema, target: vesselPointSchema })),
    })
    .optional(),
  shapeId: z.string().optional(),
  /** The day shapes. Each hoist hangs from its point. */
  hoists: z.array(vesselPointSchema.extend({ forms: shapeFormsSchema })).default([]),
  /** Towlines, warps and anchor cables. */
  wires: z.array(polylineSchema).default([]),
  fogSignalIds: z.array(z.string()).min(1),
});

export type VesselRecord = z.infer<typeof vesselRecordSchema>;

/** A record joined with its hull, which is all that a scene needs. */
export interface Vessel extends Omit<VesselRecord, 'tow'> {
  hull: Hull;
  tow?: { hull: Hull; origin: VesselPoint };
  /** The masts and yards that carry the lights and shapes. */
  masts: VesselPoint[][];
}
