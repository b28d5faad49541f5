import type { Language } from '../domain/language';
import type { OfficialText } from '../domain/rules/officialText';
import type { RuleParagraph } from '../domain/rules/rule';
import {
  getStudyWording,
  parseOfficialWording,
  type ParagraphWording,
} from '../domain/rules/ruleWording';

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

/** An import can omit the rules that do not match our paragraphs. */
export function hasOfficialRule(ruleId: string, language: Language): boolean {
  return loadOfficialText().rules[language]?.paragraphs[ruleId] !== undefined;
}

export function getParagraphWording(
  ruleId: string,
  paragraph: RuleParagraph,
  language: Language,
  prefersOfficial: boolean,
): ParagraphWording {
  const officialText = findOfficialParagraph(ruleId, paragraph.label, language);
  return prefersOfficial && officialText !== undefined
    ? parseOfficialWording(paragraph, officialText)
    : getStudyWording(paragraph, language);
}
