import { findSection, getBlockPlainText } from '../domain/books/blocks';
import { getLocalizedText, type Language } from '../domain/language';
import { createRetriever } from '../domain/retrieval/createRetriever';
import type { Passage, PassageRef } from '../domain/retrieval/passage';
import { formatCitation } from '../domain/rules/formatCitation';
import { chapterCatalog, loadChapterBlocks } from './books';
import { ruleCatalog } from './rules';

export const findBestPassages = createRetriever({
  en: () => require('../../generated/retrieval/index.en.json'),
  ar: () => require('../../generated/retrieval/index.ar.json'),
});

function findChapterPreview(ref: PassageRef, language: Language): Passage | undefined {
  const chapter = chapterCatalog.findById(ref.id);
  if (!chapter) return undefined;
  const blocks = loadChapterBlocks(chapter.id, language);
  const block = blocks[Number(ref.anchor)];
  const section = findSection(blocks, Number(ref.anchor));
  if (!block || !section) return undefined;
  const title = getLocalizedText(chapter, 'title', language);
  return { ref, title, heading: section.title, text: getBlockPlainText(block) };
}

function findRulePreview(ref: PassageRef, language: Language): Passage | undefined {
  const rule = ruleCatalog.findById(ref.id);
  if (!rule) return undefined;
  const paragraph = rule.paragraphs.find(({ label }) => label === ref.anchor);
  const paragraphText = paragraph && getLocalizedText(paragraph, 'text', language);
  return {
    ref,
    title: formatCitation({ ruleId: rule.id, label: ref.anchor }, language),
    heading: getLocalizedText(rule, 'title', language),
    text: paragraphText || getLocalizedText(rule, 'summary', language),
  };
}

/** Returns a passage with its first paragraph only, or undefined if this build lacks it. */
export function findPassagePreview(ref: PassageRef, language: Language): Passage | undefined {
  return ref.type === 'chapter'
    ? findChapterPreview(ref, language)
    : findRulePreview(ref, language);
}
