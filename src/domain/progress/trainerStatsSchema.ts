import { z } from 'zod';

const scoreFields = { correctCount: z.int().min(0), totalCount: z.int().min(0) };

export const trainerStatSchema = z.object({
  ...scoreFields,
  latestByItemId: z.record(z.string(), z.object({ ...scoreFields, finishedAtMs: z.number() })),
});
