import { z } from 'zod';
import { getItemAt } from '../arrays';
import { categorySchema } from '../category';
import { defineBilingualFields } from '../language';

export const ANNEX_NUMERALS = ['I', 'II', 'III', 'IV'];

const tableSchema = z.array(z.array(z.string()));

const paragraphSchema = z.strictObject({
  label: z.string().regex(/^\d*(\([a-z]+\))*$/),
  headingEn: z.string().optional(),
  headingAr: z.string().optional(),
  textEn: z.string(),
  textAr: z.string(),
  tableEn: tableSchema.optional(),
  tableAr: tableSchema.optional(),
});

export const ruleSchema = z.strictObject({
  id: z.string().regex(/^(rule|annex)-\d+$/),
  number: z.int().positive(),
  part: z.enum(['A', 'B', 'C', 'D', 'E', 'F', 'annexes']),
  section: z.enum(['I', 'II', 'III']).optional(),
  category: categorySchema,
  ...defineBilingualFields('title', 'summary', 'plain', 'example', 'mistake'),
  paragraphs: z.array(paragraphSchema).min(1),
});

/** A rule or an annex. */
export type Rule = z.infer<typeof ruleSchema>;
export type RuleParagraph = z.infer<typeof paragraphSchema>;

/** What a list of rules needs, without loading their text. */
export type RuleHeading = Pick<
  Rule,
  'id' | 'number' | 'part' | 'section' | 'category' | 'titleEn' | 'titleAr'
>;

export function getRuleKind(ruleId: string): 'rule' | 'annex' {
  return ruleId.startsWith('annex') ? 'annex' : 'rule';
}

/** Returns "17" for `rule-17` and "IV" for `annex-4`. */
export function getRuleNumeral(ruleId: string): string {
  const digits = ruleId.replace(/\D/g, '');
  return getRuleKind(ruleId) === 'rule' ? digits : getItemAt(ANNEX_NUMERALS, Number(digits) - 1);
}
