import { z } from 'zod';

export const orbitConstellationSchema = z.enum(['gps', 'glonass', 'galileo', 'beidou']);

export type OrbitConstellation = z.infer<typeof orbitConstellationSchema>;

/** A CCSDS Orbit Mean-Elements Message, as `json2satrec` of satellite.js takes it. */
export const ommSchema = z.object({
  OBJECT_NAME: z.string(),
  OBJECT_ID: z.string(),
  NORAD_CAT_ID: z.int(),
  ELEMENT_SET_NO: z.int(),
  /** UTC, although it has no `Z`. */
  EPOCH: z.iso.datetime({ local: true }),
  MEAN_MOTION: z.number().positive(),
  ECCENTRICITY: z.number().min(0).lt(1),
  INCLINATION: z.number(),
  RA_OF_ASC_NODE: z.number(),
  ARG_OF_PERICENTER: z.number(),
  MEAN_ANOMALY: z.number(),
  BSTAR: z.number(),
  MEAN_MOTION_DOT: z.number(),
  MEAN_MOTION_DDOT: z.number(),
});

export const orbitalElementsSchema = z.object({
  fetchedAtMs: z.number(),
  satellites: z
    .array(z.object({ constellation: orbitConstellationSchema, omm: ommSchema }))
    .min(1)
    .max(500),
});

export type OrbitalElements = z.infer<typeof orbitalElementsSchema>;
export type SatelliteElements = OrbitalElements['satellites'][number];
