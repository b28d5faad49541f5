import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';
import type { PackageLicence } from '../../src/catalog/licences';
import { readJsonFile, writeGeneratedJson } from '../projectFiles';

const FONT_LICENCE_PATH = 'node_modules/@expo-google-fonts/ibm-plex-sans-arabic/LICENSE_FONT';
const manifestSchema = z.object({
  license: z.string(),
});

function readPackageLicence(name: string): PackageLicence {
  const directory = path.join('node_modules', name);
  const { license } = readJsonFile(path.join(directory, 'package.json'), manifestSchema);
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : null;
  return { name, spdxId: license, text };
}

export function generateFiles(): void {
  const fontLicence: PackageLicence = {
    name: 'IBM Plex Sans Arabic',
    spdxId: 'OFL-1.1',
    text: readFileSync(FONT_LICENCE_PATH, 'utf8'),
  };
  writeGeneratedJson('licences.json', [
    fontLicence,
    ...Object.keys(dependencies).map(readPackageLicence),
  ]);
}
