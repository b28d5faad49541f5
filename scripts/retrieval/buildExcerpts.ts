import { getItemAt } from '../../src/domain/arrays';
import { getBlockPlainText, listOutline } from '../../src/domain/books/blocks';
import { getLocalizedText, LANGUAGE_SUFFIXES, type Language } from '../../src/domain/language';
import type { Excerpt } from '../../src/domain/retrieval/excerpt';
import { formatCitation } from '../../src/domain/rules/formatCitation';
import type { Rule } from '../../src/domain/rules/rule';
import type { ParsedChapter } from '../books/readBooks';

/** Sized so that a prompt with its excerpts fits a small model's context of 4,096 tokens. */
const MAX_EXCERPT_LENGTH = 1200;
const BIBLIOGRAPHY_HEADING = 'Sources';

interface Paragraph {
  anchor?: string;
  text: string;
}

/** Joins consecutive paragraphs up to `MAX_EXCERPT_LENGTH`. A longer paragraph stays whole. */
function mergeParagraphs(paragraphs: Paragraph[]): Paragraph[] {
  const chunks: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const chunk = chunks.at(-1);
    if (chunk && chunk.text.length + paragraph.text.length < MAX_EXCERPT_LENGTH) {
      chunk.text += `\n${paragraph.text}`;
    } else {
      chunks.push({ ...paragraph });
    }
  }
  return chunks;
}

export function buildChapterExcerpts(
  { chapter, blocks }: ParsedChapter,
  language: Language,
): Excerpt[] {
  const englishOutline = listOutline(blocks.en);
  const paragraphs = blocks[language].map((block, index) => ({
    anchor: String(index),
    text: getBlockPlainText(block),
  }));
  return englishOutline.flatMap(({ blockIndex, title }, sectionIndex) => {
    if (title === BIBLIOGRAPHY_HEADING) return [];
    const endIndex = englishOutline[sectionIndex + 1]?.blockIndex;
    return mergeParagraphs(paragraphs.slice(blockIndex + 1, endIndex)).map(({ anchor, text }) => ({
      ref: { type: 'chapter', id: chapter.id, anchor },
      bookId: chapter.bookId,
      title: getLocalizedText(chapter, 'title', language),
      heading: getItemAt(paragraphs, blockIndex).text,
      text,
    }));
  });
}

export function buildRuleExcerpts(rule: Rule, language: Language): Excerpt[] {
  const suffix = LANGUAGE_SUFFIXES[language];
  const wording = rule.paragraphs.map(paragraph => {
    const tableText = paragraph[`table${suffix}`]?.map(row => `\n${row.join(' | ')}`).join('');
    const parts = [
      paragraph.label,
      paragraph[`heading${suffix}`],
      paragraph[`text${suffix}`],
      tableText,
    ];
    return { anchor: paragraph.label, text: parts.filter(Boolean).join(' ') };
  });
  const explanation = (['summary', 'plain', 'example', 'mistake'] as const).map(field => ({
    text: getLocalizedText(rule, field, language),
  }));
  return [wording, explanation].flatMap(mergeParagraphs).map(({ anchor, text }) => ({
    ref: { type: 'rule', id: rule.id, anchor },
    title: formatCitation({ ruleId: rule.id }, language),
    heading: getLocalizedText(rule, 'title', language),
    text,
  }));
}
