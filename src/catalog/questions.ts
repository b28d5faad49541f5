import type { ExamFormat } from '../domain/quiz/examFormat';
import { getQuestionSubject, type Question, type QuestionSummary } from '../domain/quiz/question';
import { decompressText } from '../domain/text/compression';
import { createCatalog, type Catalog } from './createCatalog';

/** Each subject is decompressed when one of its questions is first shown. */
const subjectCatalog = createCatalog('question subject', () => {
  const subjects: Record<string, string> = require('../../generated/question-subjects.json');
  return Object.entries(subjects).map(([id, compressedText]) => ({
    id,
    questions: createCatalog<Question>('question', () =>
      JSON.parse(decompressText(compressedText)),
    ),
  }));
});

export const questionCatalog: Catalog<Question> = {
  listAll: () => subjectCatalog.listAll().flatMap(subject => subject.questions.listAll()),
  findById: id => subjectCatalog.findById(getQuestionSubject(id))?.questions.findById(id),
  getById: id => subjectCatalog.getById(getQuestionSubject(id)).questions.getById(id),
};

export const questionSummaryCatalog = createCatalog<QuestionSummary>('question', () =>
  require('../../generated/question-summaries.json'),
);

export const examFormatCatalog = createCatalog<ExamFormat>('exam format', () =>
  require('../../generated/exam-formats.json'),
);
