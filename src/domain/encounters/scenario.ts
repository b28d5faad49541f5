import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { orderSchema, stepTimeSchema } from './order';
import { DUTIES } from './rules/ruling';
import { STANDARD_NAMES } from './standards';
import { waterwaySchema } from './waterway';

export const TOPICS = [
  'headOn',
  'crossing',
  'overtaking',
  'sailing',
  'responsibilities',
  'inaction',
  'fog',
  'channel',
  'scheme',
  'multiple',
] as const;

const shipRecordSchema = z.object({
  vesselId: z.string(),
  courseDeg: z.number().min(0).lt(360),
  speedKn: z.number().min(0),
  /** The vessel can safely navigate only within the narrow channel. */
  isChannelBound: z.boolean().optional(),
});

const targetRecordSchema = shipRecordSchema.extend({
  /** The target's true bearing from own ship at the start. */
  bearingDeg: z.number().min(0).lt(360),
  rangeNm: z.number().positive(),
  /** When the target takes avoiding action, if a risk remains. If omitted, it takes none. */
  avoidanceTimeS: stepTimeSchema.optional(),
  /** The target's unconditional orders. */
  orders: z.array(orderSchema).optional(),
  isHiddenFromRadar: z.boolean().optional(),
  /** The target can be overtaken only if it acts to permit that: Rule 9(e)(i). */
  isAgreementRequired: z.boolean().optional(),
  /** Replaces the standard's minimum, as for mine clearance. */
  minPassingNm: z.number().positive().optional(),
});

const setupSchema = z.object({
  visibility: z.enum(['day', 'night', 'fog']),
  standard: z.enum(STANDARD_NAMES),
  windFromDeg: z.number().optional(),
  waterway: waterwaySchema.optional(),
  own: shipRecordSchema,
  targets: z.array(targetRecordSchema).min(1),
});

export const scenarioSchema = setupSchema.extend({
  id: z.string(),
  topic: z.enum(TOPICS),
  level: z.literal([1, 2, 3]),
  ...defineBilingualFields('title', 'briefing', 'lesson'),
  /** Own ship's duty to each target. It is authored, and tests compare the engine with it. */
  expectedRulings: z.array(z.object({ duty: z.enum(DUTIES), citation: z.string() })),
  modelOrders: z.array(orderSchema),
});

export type ShipRecord = z.infer<typeof shipRecordSchema>;
export type TargetRecord = z.infer<typeof targetRecordSchema>;
/** All that the simulation needs. A random encounter has nothing else. */
export type Setup = z.infer<typeof setupSchema>;
export type Visibility = Setup['visibility'];
export type Conditions = Pick<Setup, 'visibility' | 'windFromDeg' | 'waterway'>;
export type Scenario = z.infer<typeof scenarioSchema>;
