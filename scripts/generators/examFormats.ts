import { examFormatSchema } from '../../src/domain/quiz/examFormatSchema';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('exam-formats.json', readContentRecords('exam-formats', examFormatSchema));
}
