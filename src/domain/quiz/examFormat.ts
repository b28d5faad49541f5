import type { z } from 'zod';
import { countShortfall } from '../progress/score';
import type { examFormatSchema } from './examFormatSchema';

/** The main mock exam, whose mix of categories also weights the readiness. */
export const MOCK_FORMAT_ID = 'mock';

export type ExamFormat = z.infer<typeof examFormatSchema>;
export type ExamSection = ExamFormat['sections'][number];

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
