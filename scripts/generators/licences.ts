import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { PackageLicence } from '../../src/catalog/licences';
import { compressText } from '../../src/domain/text/compression';
import { readJsonFile, writeGeneratedJson } from '../projectFiles';

const FONT_LICENCE_PATH = 'node_modules/@expo-google-fonts/ibm-plex-sans-arabic/LICENSE_FONT';

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().default(''),
      dependencies: z.record(z.string(), z.string()).default({}),
      dev: z.boolean().optional(),
      optional: z.boolean().optional(),
      devOptional: z.boolean().optional(),
    }),
  ),
});

interface LicenceFile {
  name: string;
  spdxId: string;
  text: string | null;
}

function readLicenceText(directory: string): string | null {
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  return fileName ? readFileSync(path.join(directory, fileName), 'utf8') : null;
}

/** Lists each production dependency once: the direct ones, then the transitive ones. */
function listPackageLicences(): LicenceFile[] {
  const licencesByName = new Map<string, LicenceFile>();
  const { packages } = readJsonFile('package-lock.json', lockfileSchema);
  for (const [directory, { license, dev, optional, devOptional }] of Object.entries(packages)) {
    if (directory === '' || dev || optional || devOptional) continue;
    const name = directory.replace(/.*node_modules\//, '');
    licencesByName.set(name, { name, spdxId: license, text: readLicenceText(directory) });
  }
  const directNames = Object.keys(packages['']?.dependencies ?? {});
  const getSortKey = ({ name }: LicenceFile) =>
    `${directNames.includes(name) ? 0 : 1} ${name.replace('@', '')}`;
  return [...licencesByName.values()].sort((left, right) =>
    getSortKey(left).localeCompare(getSortKey(right)),
  );
}

export function generateFiles(): void {
  const fontLicence: LicenceFile = {
    name: 'IBM Plex Sans Arabic',
    spdxId: 'OFL-1.1',
    text: readFileSync(FONT_LICENCE_PATH, 'utf8'),
  };
  const licences = [fontLicence, ...listPackageLicences()];
  const summaries = licences.map(({ name, spdxId, text }): PackageLicence => ({
    name,
    spdxId,
    hasText: text !== null,
  }));
  const texts = licences.flatMap(({ name, text }) => (text === null ? [] : { id: name, text }));
  writeGeneratedJson('licences.json', summaries);
  writeGeneratedJson('licence-texts.json', compressText(JSON.stringify(texts)));
}
