import { z } from 'zod';
import { categorySchema } from '../categorySchema';
import { MEDIA_FILTERS, HISTORY_FILTERS } from './questionSelection';

export const topicSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('category'), id: categorySchema }),
  z.object({ kind: z.literal('rule'), id: z.string() }),
  z.object({ kind: z.literal('chapter'), id: z.string() }),
]);

export const questionSelectionSchema = z.object({
  /** A question matches if it is in any of these. An empty list matches every question. */
  topics: z.array(topicSchema),
  media: z.enum(MEDIA_FILTERS),
  history: z.enum(HISTORY_FILTERS),
  /** The maximum length of the quiz. */
  questionCount: z.int().positive(),
});
