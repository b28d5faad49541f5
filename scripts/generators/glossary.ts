import { glossaryTermSchema } from '../../src/domain/glossary/glossaryTerm';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('glossary.json', readContentRecords('glossary', glossaryTermSchema));
}
