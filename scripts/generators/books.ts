import { LANGUAGES } from '../../src/domain/language';
import { readBooks, readChapters } from '../books/readBooks';
import { writeGeneratedFile, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const parsedChapters = readChapters();
  writeGeneratedJson('books.json', readBooks());
  writeGeneratedJson(
    'chapters.json',
    parsedChapters.map(({ chapter }) => chapter),
  );

  // Metro resolves only literal paths, so each module needs its own `require` call.
  const loaderLines: string[] = [];
  for (const { chapter, blocks } of parsedChapters) {
    for (const language of LANGUAGES) {
      const moduleName = `${chapter.id}.${language}`;
      writeGeneratedJson(`chapters/${moduleName}.json`, blocks[language]);
      loaderLines.push(`  '${moduleName}': () => require('./${moduleName}.json'),\n`);
    }
  }
  writeGeneratedFile('chapters/loaders.js', `module.exports = {\n${loaderLines.join('')}};\n`);
}
