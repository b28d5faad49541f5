import { groupItems } from '../../src/domain/arrays';
import {
  getQuestionSubject,
  questionSchema,
  type QuestionSummary,
} from '../../src/domain/quiz/question';
import { parseCitation } from '../../src/domain/rules/citations';
import { compressText } from '../../src/domain/text/compression';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

/** The server reads questions.json. The app bundles the two smaller files. */
export function generateFiles(): void {
  const questions = readContentRecords('questions', questionSchema);
  const summaries = questions.map(({ id, category, citation, correctIndex }): QuestionSummary => ({
    id,
    category,
    correctIndex,
    ruleId: parseCitation(citation)?.ruleId,
  }));
  const subjectEntries = [
    ...groupItems(questions, question => getQuestionSubject(question.id)),
  ].map(([subject, subjectQuestions]) => [subject, compressText(JSON.stringify(subjectQuestions))]);
  writeGeneratedJson('questions.json', questions);
  writeGeneratedJson('question-subjects.json', Object.fromEntries(subjectEntries));
  writeGeneratedJson('question-summaries.json', summaries);
}
