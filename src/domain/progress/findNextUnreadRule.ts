import type { RuleHeading } from '../rules/rule';

/** Searches onwards from the last of `readRuleIds`, and then from the first rule. */
export function findNextUnreadRule(
  rules: readonly RuleHeading[],
  readRuleIds: readonly string[],
): RuleHeading | undefined {
  const latestIndex = rules.findIndex(rule => rule.id === readRuleIds[readRuleIds.length - 1]);
  const isUnread = (rule: RuleHeading) => !readRuleIds.includes(rule.id);
  return rules.slice(latestIndex + 1).find(isUnread) ?? rules.find(isUnread);
}
