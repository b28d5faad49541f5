import { z } from 'zod';
import { categorySchema } from '../category';
import { defineBilingualFields } from '../language';
import { countShortfall } from '../progress/score';
import { PASS_MARK_STEP_PERCENT } from '../text/formatNumbers';

/** The main mock exam, whose mix of categories also weights the readiness. */
export const MOCK_FORMAT_ID = 'mock';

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

export type ExamFormat = z.infer<typeof examFormatSchema>;
export type ExamSection = z.infer<typeof sectionSchema>;

export function countSectionQuestions(section: ExamSection): number {
  return Object.values(section.questionCounts).reduce(
    (total, questionCount) => total + questionCount,
    0,
  );
}

export function countExamQuestions(format: ExamFormat): number {
  return format.sections.reduce((total, section) => total + countSectionQuestions(section), 0);
}

export function hasSectionMarks(format: ExamFormat): boolean {
  return format.sections.some(section => section.passPercent !== undefined);
}

/** Returns the fewest correct answers that meet the pass mark of `section`. */
export function countSectionPassAnswers(section: ExamSection): number {
  const totalCount = countSectionQuestions(section);
  return countShortfall({ correctCount: 0, totalCount }, section.passPercent ?? 0);
}

/** Returns the fewest correct answers that can meet the overall mark and every section's. */
export function countExamPassAnswers(format: ExamFormat): number {
  return Math.max(
    countShortfall({ correctCount: 0, totalCount: countExamQuestions(format) }, format.passPercent),
    format.sections.reduce((total, section) => total + countSectionPassAnswers(section), 0),
  );
}
