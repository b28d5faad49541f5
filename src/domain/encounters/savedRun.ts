import { z } from 'zod';
import { orderSchema, stepTimeSchema } from './order';

const RANDOM_ENCOUNTER_ID = 'random';

/** A run in progress. The simulation is deterministic, so it needs no positions. */
export const savedRunSchema = z.object({
  source: z.union([z.object({ scenarioId: z.string() }), z.object({ seed: z.int() })]),
  timeS: stepTimeSchema,
  orders: z.array(orderSchema),
  bearings: z.array(z.object({ targetIndex: z.int(), timeS: z.number(), bearingDeg: z.number() })),
});

export type SavedRun = z.infer<typeof savedRunSchema>;
export type EncounterSource = SavedRun['source'];
export type CompassBearing = SavedRun['bearings'][number];

/** Returns the key of an encounter's results and saved run. All random encounters share one. */
export function getEncounterId(source: EncounterSource): string {
  return 'seed' in source ? RANDOM_ENCOUNTER_ID : source.scenarioId;
}
