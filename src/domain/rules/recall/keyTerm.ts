import { z } from 'zod';

const phrasesSchema = z.array(z.string().min(1)).min(1);

export const keyTermSchema = z.strictObject({
  id: z.string(),
  /** The terms of one group are each other's distractors. */
  group: z.string(),
  linkPhrasesEn: phrasesSchema,
  linkPhrasesAr: phrasesSchema,
});

/** A term that a cadet must know exactly, with the forms in which the rules use it. */
export type KeyTerm = z.infer<typeof keyTermSchema>;
