import { findSection, getBlockPlainText } from '../domain/books/blocks';
import { getLocalizedText, type Language } from '../domain/language';
import { createRetriever } from '../domain/retrieval/createRetriever';
import type { Excerpt, ExcerptRef } from '../domain/retrieval/excerpt';
import { formatCitation } from '../domain/rules/formatCitation';
import { chapterCatalog, loadChapterBlocks } from './books';
import { ruleCatalog } from './rules';

export const findBestExcerpts = createRetriever({
  en: () => require('../../generated/retrieval/index.en.json'),
  ar: () => require('../../generated/retrieval/index.ar.json'),
});

function findChapterPreview(ref: ExcerptRef, language: Language): Excerpt | undefined {
  const chapter = chapterCatalog.findById(ref.id);
  if (!chapter) return undefined;
  const blocks = loadChapterBlocks(chapter.id, language);
  const block = blocks[Number(ref.anchor)];
  const section = findSection(blocks, Number(ref.anchor));
  if (!block || !section) return undefined;
  const title = getLocalizedText(chapter, 'title', language);
  return { ref, title, heading: section.title, text: getBlockPlainText(block) };
}

function findRulePreview(ref: ExcerptRef, language: Language): Excerpt | undefined {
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

/** Returns an excerpt with its first paragraph only, or undefined if this build lacks it. */
export function findExcerptPreview(ref: ExcerptRef, language: Language): Excerpt | undefined {
  return ref.type === 'chapter'
    ? findChapterPreview(ref, language)
    : findRulePreview(ref, language);
}
