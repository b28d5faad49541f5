import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** WGS 84 degrees; north and east are positive. */
export type Position = z.infer<typeof positionSchema>;
