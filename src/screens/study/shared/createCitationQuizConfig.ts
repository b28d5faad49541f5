import type { Category } from '../../../domain/category';
import type { QuizConfig } from '../../../domain/quiz/quiz';
import { parseCitation } from '../../../domain/rules/citations';

/** Aims a quiz at the rule that `citation` names, or at `category` if it names another source. */
export function createCitationQuizConfig(citation: string, category: Category): QuizConfig {
  const ruleId = parseCitation(citation)?.ruleId;
  return ruleId ? { mode: 'rule', ruleId } : { mode: 'category', category };
}
