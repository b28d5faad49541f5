import { MOCK_FORMAT_ID } from '../../quiz/examFormat';

export const EXAM_IDS = ['written', 'ukOnline', 'oral'] as const;

type ExamId = (typeof EXAM_IDS)[number];

/** Returns the mock whose mix of categories weights the plan for `examId`. */
export function getExamFormatId(examId: ExamId | null): string {
  return examId === 'ukOnline' ? 'uk-part-a' : MOCK_FORMAT_ID;
}
