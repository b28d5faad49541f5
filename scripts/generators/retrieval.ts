import { LANGUAGES } from '../../src/domain/language';
import { buildExcerptIndex } from '../../src/domain/retrieval/excerptIndex';
import { ruleSchema } from '../../src/domain/rules/ruleSchema';
import { readChapters } from '../books/readBooks';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';
import { buildChapterExcerpts, buildRuleExcerpts } from '../retrieval/buildExcerpts';

/** The app bundles only the index, because it has the text already. The server reads both files. */
export function generateFiles(): void {
  const chapters = readChapters();
  const rules = readContentRecords('rules', ruleSchema);
  for (const language of LANGUAGES) {
    const excerpts = [
      ...chapters.flatMap(chapter => buildChapterExcerpts(chapter, language)),
      ...rules.flatMap(rule => buildRuleExcerpts(rule, language)),
    ];
    writeGeneratedJson(`retrieval/excerpts.${language}.json`, excerpts);
    writeGeneratedJson(`retrieval/index.${language}.json`, buildExcerptIndex(excerpts));
  }
}
