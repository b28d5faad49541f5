import { existsSync } from 'node:fs';
import { EMPTY_OFFICIAL_TEXT } from '../../src/domain/rules/officialText';
import { writeGeneratedJson } from '../projectFiles';

/** Writes the empty file only if none exists, so that `npm ci` keeps an imported text. */
export function generateFiles(): void {
  if (!existsSync('generated/official-text.json')) {
    writeGeneratedJson('official-text.json', EMPTY_OFFICIAL_TEXT);
  }
}
