import type { ExamFormat } from '../domain/quiz/examFormat';
import { getQuestionChunkId, type Question, type QuestionSummary } from '../domain/quiz/question';
import { decompressText } from '../domain/text/compression';
import { createCatalog, type Catalog } from './createCatalog';

/** Each chunk is decompressed when one of its questions is first shown. */
const chunkCatalog = createCatalog('question chunk', () => {
  const chunks: Record<string, string> = require('../../generated/question-chunks.json');
  return Object.entries(chunks).map(([id, compressedText]) => ({
    id,
    questions: createCatalog<Question>('question', () =>
      JSON.parse(decompressText(compressedText)),
    ),
  }));
});

export const questionCatalog: Catalog<Question> = {
  listAll: () => chunkCatalog.listAll().flatMap(chunk => chunk.questions.listAll()),
  findById: id => chunkCatalog.findById(getQuestionChunkId(id))?.questions.findById(id),
  getById: id => chunkCatalog.getById(getQuestionChunkId(id)).questions.getById(id),
};

export const questionSummaryCatalog = createCatalog<QuestionSummary>('question', () =>
  require('../../generated/question-summaries.json'),
);

export const examFormatCatalog = createCatalog<ExamFormat>('exam format', () =>
  require('../../generated/exam-formats.json'),
);
