import type { QuestionSummary } from '../../src/domain/quiz/question';
import { questionSchema } from '../../src/domain/quiz/questionSchema';
import { compressChunks } from '../../src/domain/recordChunks';
import { parseCitation } from '../../src/domain/rules/citations';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

/** The server reads questions.json. The app bundles the compressed chunks and the summaries. */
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
  writeGeneratedJson('questions.json', questions);
  writeGeneratedJson('question-chunks.json', compressChunks(questions));
  writeGeneratedJson('question-summaries.json', summaries);
}
