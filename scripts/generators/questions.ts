import { groupItems } from '../../src/domain/arrays';
import {
  getQuestionChunkId,
  questionSchema,
  type QuestionSummary,
} from '../../src/domain/quiz/question';
import { parseCitation } from '../../src/domain/rules/citations';
import { compressText } from '../../src/domain/text/compression';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

/** The server reads questions.json. The app bundles the two smaller files. */
export function generateFiles(): void {
  const questions = readContentRecords('questions', questionSchema);
  const summaries = questions.map(
    ({ id, category, citation, chapterId, correctIndex, figure }): QuestionSummary => ({
      id,
      category,
      chapterId,
      correctIndex,
      ruleId: parseCitation(citation)?.ruleId,
      figureKind: figure?.kind,
    }),
  );
  const chunkEntries = [...groupItems(questions, question => getQuestionChunkId(question.id))].map(
    ([chunk, chunkQuestions]) => [chunk, compressText(JSON.stringify(chunkQuestions))],
  );
  writeGeneratedJson('questions.json', questions);
  writeGeneratedJson('question-chunks.json', Object.fromEntries(chunkEntries));
  writeGeneratedJson('question-summaries.json', summaries);
}
