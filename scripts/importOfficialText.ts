// Adds the official wording of the rules or of the code flags to generated/official-text.json.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Language } from '../src/domain/language';
import { languageSchema } from '../src/domain/languageSchema';
import { convertEdition, findEditionTitle } from '../src/domain/rules/convertEdition';
import {
  convertOfficialFlags,
  convertOfficialRules,
  officialFlagsFileSchema,
  officialRulesFileSchema,
  officialTextSchema,
  type OfficialText,
} from '../src/domain/rules/officialText';
import { ruleSchema } from '../src/domain/rules/ruleSchema';
import { readContentRecords, readJsonFile, writeGeneratedJson } from './projectFiles';

const USAGE =
  'Usage: npm run import:official-text -- <file.txt|file.json> [--language en|ar] [--credit <text>]';
const ENGLISH_CREDITS = {
  rules:
    'UK Merchant Shipping Notice 1781. Contains public sector information licensed under the Open Government Licence v3.0.',
  flags: 'International Code of Signals, US National Geospatial-Intelligence Agency, Pub. 102.',
};

interface ImportOptions {
  filePath: string;
  language: Language;
  credit: string | undefined;
}

function importRecords(officialText: OfficialText, options: ImportOptions): void {
  const { filePath, language } = options;
  const records = readJsonFile(filePath, z.array(z.looseObject({})));
  const kind = records.some(record => 'character' in record) ? 'flags' : 'rules';
  const credit = options.credit ?? (language === 'en' ? ENGLISH_CREDITS[kind] : undefined);
  if (!credit) throw new Error(`--credit is required with --language ${language}`);

  if (kind === 'flags') {
    const flags = readJsonFile(filePath, officialFlagsFileSchema);
    officialText.flags[language] = { credit, meanings: convertOfficialFlags(flags, language) };
  } else {
    const paragraphs = convertOfficialRules(
      readJsonFile(filePath, officialRulesFileSchema),
      readContentRecords('rules', ruleSchema),
      language,
    );
    officialText.rules[language] = { credit, paragraphs };
  }
  console.log(`Imported the official ${kind} text (${language}) with credit "${credit}"`);
}

function importEdition(officialText: OfficialText, options: ImportOptions): void {
  const { filePath, language } = options;
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  const rules = readContentRecords('rules', ruleSchema);
  const { paragraphs, mismatches } = convertEdition(text, rules, language);
  const importedCount = rules.length - mismatches.length;
  if (importedCount === 0) throw new Error(`No rule in ${filePath} matches. ${mismatches.at(-1)}`);
  const credit = options.credit ?? findEditionTitle(text);
  if (!credit) throw new Error(`--credit is required: ${filePath} does not start with a title`);

  officialText.rules[language] = { credit, paragraphs };
  console.log(
    `Imported ${importedCount} of ${rules.length} rules and annexes (${language}) with credit "${credit}"`,
  );
  for (const mismatch of mismatches) console.log(`Kept the study wording of ${mismatch}`);
}

function importOfficialText(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'en' }, credit: { type: 'string' } },
  });
  const [filePath] = positionals;
  const language = languageSchema.safeParse(values.language).data;
  if (!filePath || positionals.length > 1 || !language) throw new Error(USAGE);

  const officialText = readJsonFile('generated/official-text.json', officialTextSchema);
  const importFile = /\.txt$/i.test(filePath) ? importEdition : importRecords;
  importFile(officialText, { filePath, language, credit: values.credit });
  writeGeneratedJson('official-text.json', officialText);
}

try {
  importOfficialText();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
