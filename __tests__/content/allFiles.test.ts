import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeDigits } from '../../src/domain/text/digits';
import { listUnresolvedCitations } from '../support/citations';

const FILES = readdirSync('content', { recursive: true })
  .filter(filePath => /\.(json|md)$/.test(filePath))
  .map(filePath => ({ filePath, text: readFileSync(path.join('content', filePath), 'utf8') }));

test('every reference to the rules leads to a paragraph', () => {
  const faults = FILES.flatMap(({ filePath, text }) =>
    listUnresolvedCitations(text).map(citation => `${filePath}: ${citation}`),
  );
  expect(faults).toEqual([]);
});

test('no file has Arabic-Indic digits or directional controls', () => {
  const faultyFiles = FILES.filter(({ text }) => normalizeDigits(text) !== text);
  expect(faultyFiles.map(file => file.filePath)).toEqual([]);
});
