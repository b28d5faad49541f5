import { z } from 'zod';
import { categorySchema } from '../category';
import { defineBilingualFields } from '../language';
import { studyFigureSchema, type StudyFigureReference } from '../studyFigure';

export const OPTION_COUNT = 4;

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

export const questionSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+-\d{3}$/),
  category: categorySchema,
  citation: z.string().min(1),
  /** The book chapter that teaches the answer. */
  chapterId: z.string().min(1).optional(),
  ...defineBilingualFields('prompt', 'explain'),
  // Lazy, because start-up loads this module and validates no figure.
  figure: z.lazy(() => studyFigureSchema).optional(),
  options: z.array(z.strictObject(defineBilingualFields('text'))).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
});

export type Question = z.infer<typeof questionSchema>;

/** What selection, scoring and statistics need, without loading a question's text. */
export interface QuestionSummary extends Pick<
  Question,
  'id' | 'category' | 'chapterId' | 'correctIndex'
> {
  /** Absent if the question cites a source other than the rules. */
  ruleId?: string;
  figureKind?: StudyFigureReference['kind'];
}

/** Returns "rule-17" for "rule-17-004". */
export function getQuestionSubject(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('-'));
}
