import type { Language } from '../domain/language';
import type { OfficialText } from '../domain/rules/officialText';

/** Returns the official wording in this build. It is empty unless imported before bundling. */
export function loadOfficialText(): OfficialText {
  return require('../../generated/official-text.json');
}

export function findOfficialParagraph(
  ruleId: string,
  label: string,
  language: Language,
): string | undefined {
  return loadOfficialText().rules[language]?.paragraphs[ruleId]?.[label];
}
