import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

export const radioCallSchema = z.strictObject({
  id: z.enum(['mayday', 'pan-pan', 'securite']),
  name: z.string().min(1),
  ...defineBilingualFields('title', 'purpose', 'procedure'),
  steps: z.array(
    z.strictObject({
      /** Spoken in English. The speaker replaces each [bracketed] part. */
      phrase: z.string().min(1),
      ...defineBilingualFields('label'),
    }),
  ),
});

export type RadioCall = z.infer<typeof radioCallSchema>;
