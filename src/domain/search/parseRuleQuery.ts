import { parseCitation, type Citation } from '../rules/citations';
import { ANNEX_NUMERALS } from '../rules/rule';
import { splitQuery } from '../text/findTextMatches';

// These match normalized text, in which the letter ة has become ه.
const RULE_QUERY = /^(?:rule|r\.?|(?:ال)?قاعده)? ?(\d+)(?![\d.])(.*)$/;
const ANNEX_QUERY = /^(?:annex|(?:ال)?ملحق) ?(iv|i{1,3}|[1-4])\b ?(\d*)(.*)$/;
const LABEL_PART = /^(?:[a-z]|[ivx]+)$/;

/** Converts "a ii" and "(a)(ii" to "(a)(ii)". Returns undefined if `text` has other words. */
function parseLabel(text: string): string | undefined {
  const parts = text.split(/[ ()]+/).filter(Boolean);
  if (!parts.every(part => LABEL_PART.test(part))) return undefined;
  return parts.map(part => `(${part})`).join('');
}

/** Reads a query that is only a reference, such as "15", "rule 17a ii" or "annex 4". */
export function parseRuleQuery(query: string): Citation | undefined {
  const text = splitQuery(query).join(' ');
  const [, ruleNumber, ruleLabel] = RULE_QUERY.exec(text) ?? [];
  const [, annex = '', section, annexLabel] = ANNEX_QUERY.exec(text) ?? [];
  const labelText = ruleLabel ?? annexLabel;
  const label = labelText === undefined ? undefined : parseLabel(labelText);
  if (label === undefined) return undefined;
  if (ruleNumber !== undefined) return parseCitation(`Rule ${ruleNumber}${label}`);
  const numeral = ANNEX_NUMERALS[Number(annex) - 1] ?? annex.toUpperCase();
  return parseCitation(`Annex ${numeral} ${section}${label}`.trim());
}
