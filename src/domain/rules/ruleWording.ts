import { getLocalizedText, LANGUAGE_SUFFIXES, type Language } from '../language';
import type { RuleParagraph } from './rule';

/** One paragraph in one language and wording. */
export interface ParagraphWording {
  heading?: string;
  text: string;
  table?: string[][];
}

export function getStudyWording(paragraph: RuleParagraph, language: Language): ParagraphWording {
  const suffix = LANGUAGE_SUFFIXES[language];
  return {
    heading: paragraph[`heading${suffix}`],
    text: getLocalizedText(paragraph, 'text', language),
    table: paragraph[`table${suffix}`],
  };
}

/** In the official text, a heading is a first line that does not end like a sentence. */
export function parseOfficialWording(paragraph: RuleParagraph, text: string): ParagraphWording {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const hasHeading = paragraph.headingEn !== undefined && !/[.:;؛]$/.test(firstLine);
  return hasHeading ? { heading: firstLine, text: otherLines.join('\n') } : { text };
}
