import type { RuleHeading } from '../rules/rule';

/** Lists onwards from the last of `readRuleIds`, and then from the first rule. */
export function listUnreadRules(
  rules: readonly RuleHeading[],
  readRuleIds: readonly string[],
): RuleHeading[] {
  const startIndex = rules.findIndex(rule => rule.id === readRuleIds[readRuleIds.length - 1]) + 1;
  return [...rules.slice(startIndex), ...rules.slice(0, startIndex)].filter(
    rule => !readRuleIds.includes(rule.id),
  );
}
