import questions from '../../generated/question-summaries.json';
import { createRange } from '../../src/domain/arrays';
import { createSeededRandom } from '../../src/domain/random';
import { DAY_MS, getLocalDate } from '../../src/domain/time';
import { updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { appendAttempts } from '../../src/store/progress/attemptLogSlices';
import { addQuizSession } from '../../src/store/progress/quizHistorySlice';
import { recordActivity } from '../../src/store/progress/streakSlice';
import { markRuleRead } from '../../src/store/study/readRulesSlice';
import { dispatchAction, getShownText, openApp, openTab, pressButton } from '../app';
import { exportBackup, pickBackup } from '../backup';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

function listSampleProgressActions() {
  const random = createSeededRandom(4);
  const nowMs = Date.now();
  const attempts = questions
    .filter(({ ruleId }) => !ruleId?.startsWith('annex') && random() < 0.9)
    .map(({ id }) => ({
      id,
      questionId: id,
      isCorrect: random() < 0.8,
      answeredAtMs: nowMs,
      mode: 'timed',
    }));
  const activities = createRange(70).flatMap(index => {
    const answerCount = index > 57 || random() < 0.6 ? Math.ceil(random() ** 2 * 70) : 0;
    return createRange(answerCount).map(() => recordActivity(nowMs - (69 - index) * DAY_MS));
  });
  const exams = [22, 27, 26, 32, 36, 34, 39, 42].map((correctCount, index) => {
    const timeMs = nowMs - (8 - index) * 5 * DAY_MS;
    return addQuizSession({
      id: `exam-${index}`,
      config: { mode: 'exam', formatId: 'mock' },
      startedAtMs: timeMs,
      finishedAtMs: timeMs,
      correctCount,
      totalCount: 50,
      isPassed: correctCount >= 35,
    });
  });
  const examDate = getLocalDate(nowMs + 21 * DAY_MS);
  return [
    appendAttempts(attempts),
    ...activities,
    ...exams,
    ...createRange(22).map(index => markRuleRead(`rule-${index + 1}`)),
    updatePreferences({ study: { examDate, examId: 'oral' } }),
  ];
}

async function scrollToText(page, text) {
  await getShownText(page, text).evaluate(element => element.scrollIntoView());
}

test.beforeEach(({ page }) => openApp(page));

test('first use', async ({ page }) => {
  await captureScreen(page, 'plan-empty');
  await scrollToText(page, 'Bookmarks');
  await captureScreen(page, 'plan-topics');
  await pressButton(page, 'Choose my exam');
  await page.getByRole('radio', { name: 'Oral exam' }).click();
  await page.getByRole('switch', { name: 'I know the date' }).click();
  await captureScreen(page, 'plan-exam-date');
  await pressButton(page, 'Show my plan');
  await dispatchAction(
    page,
    updatePreferences({ study: { examDate: getLocalDate(Date.now() + 3 * DAY_MS) } }),
  );
  await scrollToText(page, 'Oral exam in 3 days');
  await captureScreen(page, 'plan-short');
  await openTab(page, 'Quiz');
  await pressButton(page, 'Stats');
  await scrollToText(page, 'Activity');
  await captureScreen(page, 'progress-empty');
});

test('after weeks of study', async ({ page }) => {
  await page.evaluate(
    actions => actions.forEach(action => window.preview.store.dispatch(action)),
    listSampleProgressActions(),
  );
  await captureScreen(page, 'plan-home');
  await pressButton(page, 'exam in 21 days');
  await captureScreen(page, 'plan-readiness');
  await pressButton(page, 'Close');
  await pressButton(page, 'Days in a row');
  await scrollToText(page, 'Activity');
  await captureScreen(page, 'progress-activity');
  await scrollToText(page, 'Mastery by rule');
  await captureScreen(page, 'progress-mastery');
  await pressButton(page, 'Rule 19:');
  await captureScreen(page, 'progress-rule');
});

test('flashcard session', async ({ page }) => {
  await dispatchAction(page, updatePreferences({ study: { newCardLimit: 10 } }));
  await pressButton(page, ': Cards');
  for (const grade of ['Again', 'Easy', 'Good', ...createRange(7).map(() => 'Easy')]) {
    await pressButton(page, 'Show answer');
    await pressButton(page, grade);
  }
  await pressButton(page, 'Back');
  await openTab(page, 'Quiz');
  await pressButton(page, 'Flashcards');
  await captureScreen(page, 'cards-decks');
  await pressButton(page, /^Rules/);
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Easy');
  await captureScreen(page, 'cards-finished');
});

for (const deckName of ['rules', 'lights', 'shapes', 'sound', 'buoys', 'flags', 'glossary']) {
  test(`${deckName} card`, async ({ page }) => {
    await openTab(page, 'Quiz');
    await pressButton(page, 'Flashcards');
    await pressButton(page, new RegExp(`${deckName}.* started`, 'i'));
    await captureScreen(page, `card-${deckName}-front`);
    await pressButton(page, 'Show answer');
    await captureScreen(page, `card-${deckName}-back`);
  });
}

test('backup', async ({ page }) => {
  await openTab(page, 'Settings');
  await pickBackup(page, 'package.json');
  await scrollToText(page, 'Not restored');
  await captureScreen(page, 'backup-refused');
  await pickBackup(page, await exportBackup(page));
  await captureScreen(page, 'backup-confirm');
});
