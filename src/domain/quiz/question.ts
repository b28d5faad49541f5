import type { z } from 'zod';
import type { StudyFigureReference } from '../studyFigure';
import type { questionSchema } from './questionSchema';

export const OPTION_COUNT = 4;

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
