import { z } from 'zod';

export const legProgressSchema = z.object({
  /** Null until the first fix. After the arrival it is the number of legs. */
  legIndex: z.int().nonnegative().nullable(),
  /** True for a leg set by hand, until the ship is seen short of its end. It does not advance. */
  isHeld: z.boolean(),
  /** When the previous leg was completed, which is the start of any stay. */
  reachedAtMs: z.number().nullable(),
});
