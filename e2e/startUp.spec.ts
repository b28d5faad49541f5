import { openApp } from './app';
import { expect, test } from './fixtures';

/** The preview shares the phone's Babel and Metro transforms, so it defers the same modules. */
function listLoadedModules(page) {
  return page.evaluate(() =>
    [...window.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );
}

test('start-up loads only the content indexes', async ({ page }) => {
  await openApp(page);

  const modules = await listLoadedModules(page);

  expect(modules.filter(name => /^generated\/.*\.json$/.test(name)).sort()).toEqual([
    'generated/chapters.json',
    'generated/exam-formats.json',
    'generated/flashcard-decks.json',
    'generated/question-summaries.json',
    'generated/rule-headings.json',
  ]);
});

test('start-up loads no Reanimated, Skia, astronomy or tide code', async ({ page }) => {
  await openApp(page);

  const modules = await listLoadedModules(page);

  // The preview's entry, not the app, loads CanvasKit through Skia's web/ directory.
  const pattern =
    /react-native-reanimated|react-native-skia(?!.*\/web\/)|astronomy-engine|satellite\.js|@neaps/;
  expect(modules.filter(name => pattern.test(name))).toEqual([]);
});

test('start-up loads no messages of the tools and no schema of a value that is not stored', async ({
  page,
}) => {
  await openApp(page);

  const modules = await listLoadedModules(page);

  expect(modules).toContain('src/i18n/messages/study.ts');
  expect(modules).not.toContain('src/i18n/messages/radar.ts');
  expect(modules).not.toContain('src/domain/challenge/classReport.ts');
  expect(modules).not.toContain('src/domain/anchor/anchorWatch.ts');
  expect(modules).not.toContain('src/domain/rules/ruleSchema.ts');
});

test('a restart loads the stored values without zod', async ({ page }) => {
  await openApp(page);
  await page.reload();
  await page.getByRole('tablist').waitFor();

  const modules = await listLoadedModules(page);

  expect(modules.filter(name => name.includes('node_modules/zod/'))).toEqual([]);
});
