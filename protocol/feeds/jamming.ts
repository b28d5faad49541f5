import { z } from 'zod';
import { jammingCellSchema } from '../../src/domain/jamming/jammingCells';

export const jammingMapSchema = z.object({
  windowStartMs: z.number(),
  windowEndMs: z.number(),
  /** The observed cells and their neighbours. Any other area is also unobserved. */
  cells: z.array(jammingCellSchema),
});

export type JammingMap = z.infer<typeof jammingMapSchema>;
