import { z } from 'zod';
import { positionSchema } from '../../src/domain/geodesy/position';

const jammingCellSchema = z.object({
  /** An H3 index at resolution 4. */
  id: z.string(),
  level: z.enum(['unobserved', 'low', 'medium', 'high']),
  aircraftCount: z.int().min(0),
  degradedCount: z.int().min(0),
  /** The vertices in order. The first is not repeated. */
  boundary: z.array(positionSchema).min(5),
});

export type JammingCell = z.infer<typeof jammingCellSchema>;
export type JammingLevel = JammingCell['level'];

export const jammingMapSchema = z.object({
  windowStartMs: z.number(),
  windowEndMs: z.number(),
  /** The observed cells and their neighbours. Any other area is also unobserved. */
  cells: z.array(jammingCellSchema),
});

export type JammingMap = z.infer<typeof jammingMapSchema>;
