import { createRange } from '../arrays';
import type { TextRange } from '../text/textRange';
import { completeListItem, resolveRelativeLabel } from './paragraphLabels';
import { ANNEX_NUMERALS, type Rule } from './rule';

/** A rule or annex, and a paragraph label that is "" for the whole of it. */
export interface Citation {
  ruleId: string;
  label: string;
}

type CitationRange = TextRange & { citation: Citation };

const RULE_COUNT = 41;
const ALL_RULE_IDS = [
  ...createRange(RULE_COUNT).map(index => `rule-${index + 1}`),
  ...ANNEX_NUMERALS.map((_, index) => `annex-${index + 1}`),
];

const LABEL = '(?:\\([a-z]+\\))';
const LIST_SEPARATOR = '(?:, |,? and |,? or | to |–|، |،? و ?| أو | إلى )';

const RULE_KEYWORD = '(?:Rules?|(?:ال|لل)(?:قاعدة|قاعدتان|قاعدتين|قواعد(?: من)?))';
const RULE_ITEM = `(?:\\d+|${LABEL})${LABEL}*`;
const PARAGRAPH_KEYWORD =
  '(?:(?:[Ss]ub-?)?[Pp]aragraphs?|(?:ال|لل)فقر(?:ة|تان|تين|ات)(?: الفرعي(?:ة|تان|تين))?)';
const PARAGRAPH_ITEM = `\\d*${LABEL}+`;
const SECTION_LABEL = `\\d+${LABEL}*`;
const ANNEX_NUMERAL = '(IV|I{1,3})(?![A-Za-z])';

const SINGLE_RULE_KEYWORD = /^(Rule|..قاعدة) /;
const RULE_LIST = new RegExp(
  `${RULE_KEYWORD} (?=\\d)${RULE_ITEM}(?:${LIST_SEPARATOR}${RULE_ITEM})*`,
  'g',
);
const PARAGRAPH_LIST = new RegExp(
  `${PARAGRAPH_KEYWORD} ${PARAGRAPH_ITEM}(?:${LIST_SEPARATOR}${PARAGRAPH_ITEM})*`,
  'g',
);
/** Our form, "Annex I 2(a)", or the treaty's, "Section 2(a) of Annex I". */
const ANNEX_REFERENCE = new RegExp(
  `(?:[Ss]ection (${SECTION_LABEL}) of )?(?:Annex|(?:ال|لل)ملحق) ${ANNEX_NUMERAL}(?: (${SECTION_LABEL}))?`,
  'g',
);
const OWN_SECTION_REFERENCE = new RegExp(
  `(?:[Ss]ection|(?:ال|لل)بند) (${SECTION_LABEL})(?![\\d(]| of Annex)`,
  'g',
);

/** Returns each item of a matched list. The first item's range includes the keyword. */
function listMatchedItems(listMatch: RegExpExecArray, itemPattern: string) {
  const items: (TextRange & { text: string })[] = [];
  for (const itemMatch of listMatch[0].matchAll(new RegExp(itemPattern, 'g'))) {
    items.push({
      text: completeListItem(itemMatch[0], items.at(-1)?.text ?? ''),
      startIndex: listMatch.index + (items.length === 0 ? 0 : itemMatch.index),
      endIndex: listMatch.index + itemMatch.index + itemMatch[0].length,
    });
  }
  return items;
}

function getMatchRange(match: RegExpExecArray): TextRange {
  return { startIndex: match.index, endIndex: match.index + match[0].length };
}

/** Finds "Rule 17(a)(ii)" and each number of "Rules 9, 10 and 13", in English or Arabic. */
function findRuleCitations(text: string): CitationRange[] {
  return [...text.matchAll(RULE_LIST)].flatMap(match => {
    const ranges = listMatchedItems(match, RULE_ITEM).map(({ text: itemText, ...range }) => ({
      ...range,
      citation: { ruleId: `rule-${parseInt(itemText, 10)}`, label: itemText.replace(/^\d+/, '') },
    }));
    // In "under Rule 22, 6 miles", the second number is not a rule.
    const validRuleIds = SINGLE_RULE_KEYWORD.test(match[0])
      ? ALL_RULE_IDS.filter(ruleId => ruleId === ranges[0]?.citation.ruleId)
      : ALL_RULE_IDS;
    return ranges.filter(range => validRuleIds.includes(range.citation.ruleId));
  });
}

/** MARPOL numbers its annexes in the same way. */
function isMarpolAnnex(match: RegExpExecArray): boolean {
  const { startIndex, endIndex } = getMatchRange(match);
  return (
    match.input.endsWith('MARPOL ', startIndex) ||
    /^ (من|لاتفاقية) ماربول/.test(match.input.slice(endIndex))
  );
}

function findAnnexCitations(text: string): CitationRange[] {
  const matches = [...text.matchAll(ANNEX_REFERENCE)].filter(match => !isMarpolAnnex(match));
  return matches.map(match => {
    const [, leadingLabel, numeral = '', trailingLabel] = match;
    const ruleId = `annex-${ANNEX_NUMERALS.indexOf(numeral) + 1}`;
    return {
      ...getMatchRange(match),
      citation: { ruleId, label: leadingLabel ?? trailingLabel ?? '' },
    };
  });
}

/** Finds the references to rules and annexes in `text`. */
export function findCitations(text: string): CitationRange[] {
  return [...findRuleCitations(text), ...findAnnexCitations(text)];
}

/** Finds references such as "paragraph (a)" that paragraph `sourceLabel` makes to its own rule. */
export function findRelativeCitations(
  text: string,
  rule: Rule,
  sourceLabel: string,
): CitationRange[] {
  const labels = rule.paragraphs.map(paragraph => paragraph.label);
  const paragraphItems = [...text.matchAll(PARAGRAPH_LIST)].flatMap(match =>
    listMatchedItems(match, PARAGRAPH_ITEM),
  );
  const sectionItems = [...text.matchAll(OWN_SECTION_REFERENCE)].map(match => ({
    ...getMatchRange(match),
    text: match[1] ?? '',
  }));
  return [...paragraphItems, ...sectionItems].flatMap(({ text: reference, ...range }) => {
    const label = resolveRelativeLabel(reference, sourceLabel, labels);
    return label === undefined ? [] : { ...range, citation: { ruleId: rule.id, label } };
  });
}

/** Parses a record's `citation` field. Returns undefined for a source other than the rules. */
export function parseCitation(text: string): Citation | undefined {
  return findCitations(text).find(range => range.startIndex === 0 && range.endIndex === text.length)
    ?.citation;
}

/** Returns the other rules and annexes that the text or explanation of `rule` mentions, in order. */
export function listCitedRuleIds(rule: Rule): string[] {
  const paragraphTexts = rule.paragraphs.map(paragraph => paragraph.textEn);
  const text = [...paragraphTexts, rule.plainEn, rule.exampleEn, rule.mistakeEn].join('\n');
  const ruleIds = new Set(findCitations(text).map(range => range.citation.ruleId));
  return ALL_RULE_IDS.filter(ruleId => ruleIds.has(ruleId) && ruleId !== rule.id);
}
