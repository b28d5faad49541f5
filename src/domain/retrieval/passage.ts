import { z } from 'zod';

export const passageRefSchema = z.object({
  type: z.enum(['chapter', 'rule']),
  id: z.string(),
  /** A chapter's block index or a rule's paragraph label. A rule's explanation has none. */
  anchor: z.string().optional(),
});

/** Locates a passage, in either language. */
export type PassageRef = z.infer<typeof passageRefSchema>;

/** A few consecutive paragraphs of a chapter or a rule, in one language. */
export interface Passage {
  ref: PassageRef;
  /** Rules belong to no book. */
  bookId?: string;
  title: string;
  heading: string;
  text: string;
}
