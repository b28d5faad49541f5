import type { Rule, RuleHeading } from '../domain/rules/rule';
import { createCatalog } from './createCatalog';

export const ruleCatalog = createCatalog<Rule>('rule', () => require('../../generated/rules.json'));

export const ruleHeadingCatalog = createCatalog<RuleHeading>('rule', () =>
  require('../../generated/rule-headings.json'),
);
