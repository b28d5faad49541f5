import { getParagraphWording, hasOfficialRule } from '../../../../catalog/officialText';
import { getLocalizedText, type Language } from '../../../../domain/language';
import { isWithinLabel } from '../../../../domain/rules/paragraphLabels';
import type { Rule } from '../../../../domain/rules/rule';
import { findBestMatch } from '../../../../domain/search/findQueryMatches';
import type { TextView } from './RuleText';

export type RuleView = TextView | 'explanation';

export type RuleDetailParams = {
  ruleId: string;
  /** With a label, even "", the screen opens on the rule's text at that paragraph. */
  label?: string;
  /** The screen opens at the best match of this query, and highlights its words. */
  search?: { query: string; language: Language };
};

interface RuleLocation {
  view: RuleView;
  /** A paragraph's label, or the key of a block of the explanation. */
  blockKey?: string;
}

export function listExplanationBlocks(rule: Rule, language: Language) {
  return (['summary', 'plain', 'example', 'mistake'] as const).flatMap(field =>
    getLocalizedText(rule, field, language)
      .split('\n\n')
      .map((text, index) => ({ field, blockKey: `${field} ${index}`, text })),
  );
}

function listParagraphBlocks(rule: Rule, language: Language, view: RuleView) {
  return rule.paragraphs.map(paragraph => {
    const { heading, text, table } = getParagraphWording(
      rule.id,
      paragraph,
      language,
      view === 'official',
    );
    return {
      view,
      blockKey: paragraph.label,
      text: [heading, text, table].flat(2).join(' ').trim(),
    };
  });
}

/** Returns the block that best matches `search`, with its text in the language of the search. */
export function findSearchedBlock(rule: Rule, { label, search }: RuleDetailParams) {
  if (!search) return undefined;
  const { query, language } = search;
  const blocks = [
    ...listExplanationBlocks(rule, language).map(block => ({
      ...block,
      view: 'explanation' as const,
    })),
    ...(hasOfficialRule(rule.id, language) ? listParagraphBlocks(rule, language, 'official') : []),
    ...listParagraphBlocks(rule, language, 'study'),
  ];
  return findBestMatch([...blocks.filter(block => block.blockKey === label), ...blocks], query);
}

export function findCitedLocation(
  rule: Rule,
  label: string | undefined,
  language: Language,
): RuleLocation {
  const studyView = label === undefined ? 'explanation' : 'study';
  return {
    view: hasOfficialRule(rule.id, language) ? 'official' : studyView,
    blockKey: rule.paragraphs.find(paragraph => label && isWithinLabel(paragraph.label, label))
      ?.label,
  };
}
