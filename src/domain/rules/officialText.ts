import { z } from 'zod';
import type { Language } from '../language';
import { languageSchema } from '../languageSchema';
import { normalizeDigits } from '../text/digits';
import { containsArabic } from '../text/isolateLatinRuns';
import type { Rule } from './rule';
import { splitOfficialRule } from './splitOfficialRule';

const textByKeySchema = z.record(z.string(), z.string());

export const officialTextSchema = z.object({
  /** `paragraphs` is keyed by rule id, then by paragraph label. */
  rules: z.partialRecord(
    languageSchema,
    z.object({ credit: z.string(), paragraphs: z.record(z.string(), textByKeySchema) }),
  ),
  /** `meanings` is keyed by the flag's character. */
  flags: z.partialRecord(
    languageSchema,
    z.object({ credit: z.string(), meanings: textByKeySchema }),
  ),
});

export type OfficialText = z.infer<typeof officialTextSchema>;

export const EMPTY_OFFICIAL_TEXT: OfficialText = { rules: {}, flags: {} };

export const officialRulesFileSchema = z.array(
  z.object({ id: z.string(), text: z.string().min(1) }),
);
export const officialFlagsFileSchema = z.array(
  z.object({ character: z.string().regex(/^[A-Z0-9]$/), meaning: z.string().nullish() }),
);

/** R has no single-letter meaning in the Code. */
const LETTERS_WITH_MEANING = [...'ABCDEFGHIJKLMNOPQSTUVWXYZ'];

function assertLanguage(id: string, text: string, language: Language): void {
  if (containsArabic(text) !== (language === 'ar')) {
    throw new Error(`${id}: text is not in language "${language}"`);
  }
}

/** Splits every rule of an imported file by the labels of `rules`. Throws on the first fault. */
export function convertOfficialRules(
  records: z.infer<typeof officialRulesFileSchema>,
  rules: readonly Rule[],
  language: Language,
): Record<string, Record<string, string>> {
  const unknownRecord = records.find(record => !rules.some(rule => rule.id === record.id));
  if (unknownRecord) throw new Error(`${unknownRecord.id}: unknown rule id`);

  const entries = rules.map(rule => {
    const [record, ...duplicates] = records.filter(candidate => candidate.id === rule.id);
    if (!record) throw new Error(`${rule.id}: missing from the file`);
    if (duplicates.length > 0) throw new Error(`${rule.id}: occurs more than once`);
    assertLanguage(rule.id, record.text, language);
    return [rule.id, splitOfficialRule(rule, normalizeDigits(record.text))];
  });
  return Object.fromEntries(entries);
}

/** Returns the single-letter meanings of an imported file. Throws on the first fault. */
export function convertOfficialFlags(
  records: z.infer<typeof officialFlagsFileSchema>,
  language: Language,
): Record<string, string> {
  const entries = LETTERS_WITH_MEANING.map(letter => {
    const meaning = records.find(record => record.character === letter)?.meaning;
    if (!meaning) throw new Error(`Flag ${letter}: meaning is missing from the file`);
    assertLanguage(`Flag ${letter}`, meaning, language);
    return [letter, normalizeDigits(meaning)];
  });
  return Object.fromEntries(entries);
}
