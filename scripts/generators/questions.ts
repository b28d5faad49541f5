import { questionSchema, type QuestionSummary } from '../../src/domain/quiz/question';
import { parseCitation } from '../../src/domain/rules/citations';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const questions = readContentRecords('questions', questionSchema);
  const summaries = questions.map(({ id, category, citation, correctIndex }): QuestionSummary => ({
    id,
    category,
    correctIndex,
    ruleId: parseCitation(citation)?.ruleId,
  }));
  writeGeneratedJson('questions.json', questions);
  writeGeneratedJson('question-summaries.json', summaries);
}
