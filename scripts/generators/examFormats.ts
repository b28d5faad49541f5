import { examFormatSchema } from '../../src/domain/quiz/examFormat';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('exam-formats.json', readContentRecords('exam-formats', examFormatSchema));
}
