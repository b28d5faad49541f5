import { z } from 'zod';

export const excerptRefSchema = z.object({
  type: z.enum(['chapter', 'rule']),
  id: z.string(),
  /** A chapter's block index or a rule's paragraph label. A rule's explanation has none. */
  anchor: z.string().optional(),
});

/** Locates an excerpt, in either language. */
export type ExcerptRef = z.infer<typeof excerptRefSchema>;

/** A few consecutive paragraphs of a chapter or a rule, in one language. */
export interface Excerpt {
  ref: ExcerptRef;
  /** Rules belong to no book. */
  bookId?: string;
  title: string;
  heading: string;
  text: string;
}
