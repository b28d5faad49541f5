// Adds the official wording of the rules or of the code flags to generated/official-text.json.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { languageSchema } from '../src/domain/language';
import {
  convertOfficialFlags,
  convertOfficialRules,
  officialFlagsFileSchema,
  officialRulesFileSchema,
  officialTextSchema,
} from '../src/domain/rules/officialText';
import { ruleSchema } from '../src/domain/rules/rule';
import { readContentRecords, readJsonFile, writeGeneratedJson } from './projectFiles';

const USAGE = 'Usage: npm run import:official-text -- <file> [--language en|ar] [--credit <text>]';
const ENGLISH_CREDITS = {
  rules:
    'UK Merchant Shipping Notice 1781. Contains public sector information licensed under the Open Government Licence v3.0.',
  flags: 'International Code of Signals, US National Geospatial-Intelligence Agency, Pub. 102.',
};

function importOfficialText(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'en' }, credit: { type: 'string' } },
  });
  const [filePath] = positionals;
  const language = languageSchema.safeParse(values.language).data;
  if (!filePath || positionals.length > 1 || !language) throw new Error(USAGE);

  const records = readJsonFile(filePath, z.array(z.looseObject({})));
  const kind = records.some(record => 'character' in record) ? 'flags' : 'rules';
  const credit = values.credit ?? (language === 'en' ? ENGLISH_CREDITS[kind] : undefined);
  if (!credit) throw new Error(`--credit is required with --language ${language}`);

  const officialText = readJsonFile('generated/official-text.json', officialTextSchema);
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
  writeGeneratedJson('official-text.json', officialText);
  console.log(`Imported the official ${kind} text (${language}) with credit "${credit}"`);
}

try {
  importOfficialText();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
