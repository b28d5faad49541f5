import { getPrintedLabel } from './paragraphLabels';
import type { Rule } from './rule';

/** Arabic editions letter their paragraphs in abjad order and number their sub-paragraphs. */
const ABJAD_LETTERS = 'أ ب ج د هـ? و ز ح ط ي ك ل م ن س'.split(' ');
const LATIN_LETTERS = [...'abcdefghijklmno'];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];

function buildLabelPartPattern(part: string): string {
  if (!part.startsWith('(')) return `${part} ?[.-](?!\\d)`;
  const name = part.slice(1, -1);
  const romanIndex = ROMAN_NUMERALS.indexOf(name);
  const spellings = [
    name,
    ABJAD_LETTERS[LATIN_LETTERS.indexOf(name)],
    romanIndex >= 0 && String(romanIndex + 1),
  ];
  return `\\((?:${spellings.filter(Boolean).join('|')})\\)`;
}

function trimLines(text: string): string {
  return text.trim().replace(/\s*\n\s*/g, '\n');
}

/**
 * Cuts the official `text` of `rule` at the lines that start with its paragraph labels, in order.
 * Returns the text by label, and throws if a label is absent or text would be left over.
 */
export function splitOfficialRule(rule: Rule, text: string): Record<string, string> {
  const textByLabel: Record<string, string> = {};
  let remainingText = text;
  let previousLabel = '';
  for (const { label } of rule.paragraphs.filter(paragraph => paragraph.label !== '')) {
    const partPatterns = getPrintedLabel(label, previousLabel).parts.map(buildLabelPartPattern);
    const match = new RegExp(`^\\s*${partPatterns.join('\\s*')}`, 'm').exec(remainingText);
    if (!match) throw new Error(`${rule.id}: no line starts paragraph ${label}`);
    textByLabel[previousLabel] = trimLines(remainingText.slice(0, match.index));
    remainingText = remainingText.slice(match.index + match[0].length);
    previousLabel = label;
  }
  textByLabel[previousLabel] = trimLines(remainingText);

  const hasIntroduction = rule.paragraphs.some(paragraph => paragraph.label === '');
  if (!hasIntroduction && textByLabel['']) {
    throw new Error(`${rule.id}: unexpected text before the first label: "${textByLabel['']}"`);
  }
  return textByLabel;
}
