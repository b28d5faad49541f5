import type { Language } from '../language';
import { normalizeDigits } from '../text/digits';
import { convertOfficialRules } from './officialText';
import { ANNEX_NUMERALS, type Rule } from './rule';

/** "Rule 5", "RULE 39 (Added by …)", "Rule 5 - Look-out" or "ANNEX II", alone on a line. */
const RULE_HEADING =
  /^(?:(?:rule|القاعدة) (\d+)|(?:annex|الملحق) (IV|I{1,3}))(?: \(.{5,}\))?(?: ?[-–—:] ?(\D.*))?$/i;
/** The heading of a part or a section, or a line in capitals, such as that of a circular. */
const OTHER_HEADING =
  /^(?:(?:PART|Part) [A-F]|(?:SECTION|Section) I{1,3}) ?(?:[-–—:]|$)|[A-Z]{4,}(?: [A-Z]+)* [A-Z]{4,}|^(?:الجزء|القسم) \S+ ?(?:[-–—:]|$)/;
const AMENDMENT_NOTE = /^\([A-Z](?:.*\n){0,2}?.*A\.\d+ ?\(\d+\) ?\)$/gm;
const FOOTNOTE = /^\*+ [^]*?\.$|\*+/gm;
const CIRCULAR_NUMBER = /[[(]? ?MSC[.\d]*\/Circ\. ?\d+ ?[\])]?/g;
const PAGE_NUMBER = /^(?:page )?[- ]*\d+[- ]*(?:of \d+)?$/i;
const LEADING_LABEL = /^(?:\((?:[a-z]|[ivx]+|\d|[\u0621-\u064a]ـ?)\)|\d\.(?= ))/;
/** The line wraps inside a reference, so a label at the start of the next starts no paragraph. */
const OPEN_REFERENCE = /(?:paragraphs?|rules? \d+ ?(?:\([a-z]\))?|\S.*\([a-z]+\),? (?:and|or))$/i;

interface EditionSection {
  ruleId: string;
  /** The title, then the text. */
  lines: string[];
}

function splitSections(text: string): EditionSection[] {
  const sections: EditionSection[] = [];
  let openSection: EditionSection | undefined;
  for (const rawLine of normalizeDigits(text).split(/[\r\n\f]+/)) {
    const line = rawLine.trim().replace(/\s+/g, ' ');
    const heading = RULE_HEADING.exec(line);
    if (heading) {
      const [, ruleNumber, numeral = '', title] = heading;
      const annexNumber = ANNEX_NUMERALS.indexOf(numeral.toUpperCase()) + 1;
      const ruleId = ruleNumber ? `rule-${ruleNumber}` : `annex-${annexNumber}`;
      openSection = { ruleId, lines: title ? [title] : [] };
      sections.push(openSection);
    } else if (OTHER_HEADING.test(line) && openSection?.lines.some(other => /[.:]/.test(other))) {
      openSection = undefined;
    } else if (line !== '' && !PAGE_NUMBER.test(line)) {
      openSection?.lines.push(line);
    }
  }
  return sections;
}

/** Joins wrapped lines, so that only a paragraph or an item of a list starts one. */
function unwrapLines(lines: readonly string[]): string {
  return lines.reduce((text, line, index) => {
    const isParagraph = LEADING_LABEL.test(line) && !OPEN_REFERENCE.test(lines[index - 1] ?? '');
    if (isParagraph || /^[-–•] /.test(line)) return `${text}\n${line}`;
    return /\w-$/.test(text) ? text + line : `${text} ${line}`;
  }, '');
}

function convertSection(rule: Rule, { lines }: EditionSection, language: Language) {
  if (rule.paragraphs.some(paragraph => paragraph.tableEn)) {
    throw new Error(`${rule.id}: plain text does not preserve its tables`);
  }
  const textLines = lines
    .slice(1)
    .join('\n')
    .replace(AMENDMENT_NOTE, '')
    .replace(FOOTNOTE, '')
    .replace(CIRCULAR_NUMBER, '')
    .replace(/^(\d) (?=[A-Z])/gm, '$1. ')
    .split('\n')
    .filter(Boolean);
  // Without an introduction, the lines before the first label are the rest of a wrapped title.
  const startIndex =
    rule.paragraphs[0]?.label === '' ? 0 : textLines.findIndex(line => LEADING_LABEL.test(line));
  const text = unwrapLines(textLines.slice(Math.max(0, startIndex)));
  if (text === '') throw new Error(`${rule.id}: no text follows its heading`);

  const paragraphs = convertOfficialRules([{ id: rule.id, text }], [rule], language);
  const extraLine = Object.values(paragraphs[rule.id] ?? {})
    .flatMap(paragraphText => paragraphText.split('\n'))
    .find(line => LEADING_LABEL.test(line));
  if (extraLine) throw new Error(`${rule.id}: unexpected paragraph "${extraLine.slice(0, 40)}"`);
  return paragraphs;
}

/**
 * Splits a published edition, saved as plain text, by the labels of `rules`. A rule that does not
 * match is omitted from `paragraphs`, and has a message in `mismatches`.
 */
export function convertEdition(text: string, rules: readonly Rule[], language: Language) {
  // The last occurrence wins: it follows the table of contents and any superseded version.
  const sectionsByRuleId = new Map(splitSections(text).map(section => [section.ruleId, section]));
  const paragraphs: Record<string, Record<string, string>> = {};
  const mismatches: string[] = [];
  for (const rule of rules) {
    const section = sectionsByRuleId.get(rule.id);
    try {
      if (!section) throw new Error(`${rule.id}: no heading in the file`);
      Object.assign(paragraphs, convertSection(rule, section, language));
    } catch (error) {
      mismatches.push((error as Error).message);
    }
  }
  return { paragraphs, mismatches };
}

/** Returns the lines before the first blank line, or undefined if they are not a short title. */
export function findEditionTitle(text: string): string | undefined {
  const [firstBlock = ''] = text.trim().split(/\n\s*\n/, 1);
  const lines = firstBlock.split('\n').map(line => line.trim());
  const isTitle = lines.length <= 4 && !lines.some(line => RULE_HEADING.test(line));
  return isTitle ? lines.join(' ') : undefined;
}
