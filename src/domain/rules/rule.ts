import type { z } from 'zod';
import { getItemAt } from '../arrays';
import type { ruleSchema } from './ruleSchema';

export const RULE_PARTS = ['A', 'B', 'C', 'D', 'E', 'F', 'annexes'] as const;
export const ANNEX_NUMERALS = ['I', 'II', 'III', 'IV'];

/** A rule or an annex. */
export type Rule = z.infer<typeof ruleSchema>;
export type RuleParagraph = Rule['paragraphs'][number];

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
