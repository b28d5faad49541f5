import { z } from 'zod';
import { categorySchema } from '../category';
import { defineBilingualFields } from '../language';

/** The main mock exam, whose mix of categories also weights the readiness. */
export const MOCK_FORMAT_ID = 'mock';

const percentSchema = z.int().min(1).max(100);

const sectionSchema = z.strictObject({
  id: z.string(),
  ...defineBilingualFields('name'),
  questionCounts: z.partialRecord(categorySchema, z.int().positive()),
  /** Absent if the section has no pass mark of its own. */
  passPercent: percentSchema.optional(),
});

export const examFormatSchema = z.strictObject({
  id: z.string(),
  ...defineBilingualFields('name', 'description'),
  durationMinutes: z.int().positive(),
  passPercent: percentSchema,
  canGoBack: z.boolean(),
  sections: z.array(sectionSchema).min(1),
});

export type ExamFormat = z.infer<typeof examFormatSchema>;
export type ExamSection = z.infer<typeof sectionSchema>;

export function countExamQuestions(format: ExamFormat): number {
  return format.sections
    .flatMap(section => Object.values(section.questionCounts))
    .reduce((total, questionCount) => total + questionCount, 0);
}
