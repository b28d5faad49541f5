import { createTermFinder, type TermRange } from '../domain/glossary/createTermFinder';
import type { Language } from '../domain/language';
import { buildRecallCards, type RecallCard } from '../domain/rules/recall/recallCard';
import { getParagraphWording, hasOfficialRule } from './officialText';
import { keyTermCatalog, ruleCatalog } from './rules';

const termFinders: Partial<Record<Language, (text: string) => TermRange[]>> = {};

/** Uses the official wording where the build has it. */
export function listRecallCards(ruleId: string, language: Language): RecallCard[] {
  termFinders[language] ??= createTermFinder(keyTermCatalog.listAll(), language);
  const paragraphs = (ruleCatalog.findById(ruleId)?.paragraphs ?? []).map(paragraph => ({
    label: paragraph.label,
    text: getParagraphWording(ruleId, paragraph, language, true).text,
  }));
  return buildRecallCards(
    ruleId,
    paragraphs,
    hasOfficialRule(ruleId, language),
    termFinders[language],
  );
}
