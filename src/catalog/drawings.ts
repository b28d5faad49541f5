import type { Drawing } from '../domain/drawings/drawing';
import { createCatalog } from './createCatalog';

export const drawingCatalog = createCatalog<Drawing>('drawing', () =>
  require('../../generated/drawings.json'),
);

/** A rule's drawings have the ids `rule-12`, `rule-12-2` and so on. */
export function listRuleDrawings(ruleId: string): Drawing[] {
  return drawingCatalog.listAll().filter(({ id }) => id === ruleId || id.startsWith(`${ruleId}-`));
}
