import { createTermFinder, type TermRange } from '../domain/glossary/createTermFinder';
import type { Language } from '../domain/language';
import {
  buildRecallCards,
  getRecallCardId,
  type RecallCard,
} from '../domain/rules/recall/recallCard';
import { getParagraphWording, hasOfficialRule } from './officialText';
import { keyTermCatalog, ruleCatalog } from './rules';

const termFinders: Partial<Record<Language, (text: string) => TermRange[]>> = {};

/** Uses the official wording where the build has it. */
function listParagraphs(ruleId: string, language: Language) {
  return (ruleCatalog.findById(ruleId)?.paragraphs ?? []).map(paragraph => ({
    label: paragraph.label,
    text: getParagraphWording(ruleId, paragraph, language, true).text,
  }));
}

/** Returns the ids of `listRecallCards` without the cost of finding their terms. */
export function listRecallCardIds(ruleId: string, language: Language): string[] {
  return listParagraphs(ruleId, language)
    .filter(({ text }) => text !== '')
    .map(({ label }) => getRecallCardId(ruleId, label));
}

export function listRecallCards(ruleId: string, language: Language): RecallCard[] {
  termFinders[language] ??= createTermFinder(keyTermCatalog.listAll(), language);
  return buildRecallCards(
    ruleId,
    listParagraphs(ruleId, language),
    hasOfficialRule(ruleId, language),
    termFinders[language],
  );
}
