import type { ExamFormat } from '../domain/quiz/examFormat';
import type { Question, QuestionSummary } from '../domain/quiz/question';
import { createCatalog } from './createCatalog';
import { createChunkedCatalog } from './createChunkedCatalog';

export const questionCatalog = createChunkedCatalog<Question>('question', () =>
  require('../../generated/question-chunks.json'),
);

export const questionSummaryCatalog = createCatalog<QuestionSummary>('question', () =>
  require('../../generated/question-summaries.json'),
);

export const examFormatCatalog = createCatalog<ExamFormat>('exam format', () =>
  require('../../generated/exam-formats.json'),
);
