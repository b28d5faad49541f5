import type { KeyTerm } from '../domain/rules/recall/keyTerm';
import type { Rule, RuleHeading } from '../domain/rules/rule';
import type { RuleScene } from '../domain/rules/ruleScene';
import { createCatalog } from './createCatalog';

export const ruleCatalog = createCatalog<Rule>('rule', () => require('../../generated/rules.json'));

export const ruleHeadingCatalog = createCatalog<RuleHeading>('rule', () =>
  require('../../generated/rule-headings.json'),
);

/** A scene has the id of its rule. */
export const ruleSceneCatalog = createCatalog<RuleScene>('rule scene', () =>
  require('../../generated/rule-scenes.json'),
);

export const keyTermCatalog = createCatalog<KeyTerm>('key term', () =>
  require('../../generated/rule-terms.json'),
);
