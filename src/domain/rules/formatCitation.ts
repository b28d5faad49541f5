import type { Language } from '../language';
import { getRuleKind, getRuleNumeral } from './rule';

const KEYWORDS = {
  en: { rule: 'Rule', annex: 'Annex' },
  ar: { rule: 'القاعدة', annex: 'الملحق' },
};

/** The inverse of `parseCitation`: "Rule 17(a)(ii)", "Annex I 2(a)" or, without a label, "Rule 17". */
export function formatCitation(
  { ruleId, label = '' }: { ruleId: string; label?: string },
  language: Language,
): string {
  const kind = getRuleKind(ruleId);
  const name = `${KEYWORDS[language][kind]} ${getRuleNumeral(ruleId)}`;
  return kind === 'rule' ? name + label : `${name} ${label}`.trim();
}
