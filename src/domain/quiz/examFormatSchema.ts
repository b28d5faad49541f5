import { z } from 'zod';
import { categorySchema } from '../categorySchema';
import { defineBilingualFields } from '../languageSchema';
import { PASS_MARK_STEP_PERCENT } from '../text/formatNumbers';

const percentSchema = z.int().min(1).max(100).multipleOf(PASS_MARK_STEP_PERCENT);

const sectionSchema = z.strictObject({
  id: z.string(),
  ...defineBilingualFields('name'),
  questionCounts: z.partialRecord(categorySchema, z.int().positive()),
  /** Limits the section to the chapters whose id starts with one of these. */
  chapterPrefixes: z.array(z.string()).optional(),
  /** Absent if the section has no pass mark of its own. */
  passPercent: percentSchema.optional(),
});

export const examFormatSchema = z.strictObject({
  id: z.string(),
  ...defineBilingualFields('name', 'description'),
  /** Marks a retired format, which only grades and names the exams stored under it. */
  successorId: z.string().optional(),
  /** What the real exam contains and this format does not. */
  omission: z.strictObject(defineBilingualFields('text')).optional(),
  durationMinutes: z.int().positive(),
  passPercent: percentSchema,
  canGoBack: z.boolean(),
  sections: z.array(sectionSchema).min(1),
});
