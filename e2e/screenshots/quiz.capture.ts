import { questionCatalog } from '../../src/catalog/questions';
import { OPTION_COUNT } from '../../src/domain/quiz/question';
import { HOUR_MS } from '../../src/domain/time';
import { dispatchAction, getAnswerOptions, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function answerQuestion(page, isCorrect) {
  const { questionId, optionOrder } = await page.evaluate(() => {
    const quiz = Object.values(window.preview.store.getState().quizzes).at(-1);
    return quiz.items[quiz.currentIndex];
  });
  const shownIndex = optionOrder.indexOf(questionCatalog.getById(questionId).correctIndex);
  await getAnswerOptions(page)
    .nth((shownIndex + Number(!isCorrect)) % OPTION_COUNT)
    .click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Quiz');
});

test('timed quiz', async ({ page }) => {
  await captureScreen(page, 'quiz-home');
  await pressButton(page, 'Timed');
  await captureScreen(page, 'quiz-question');
  await getAnswerOptions(page).first().click();
  await captureScreen(page, 'quiz-feedback');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /^Mock exam/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quiz-resume');
});

test('mock exam', async ({ page }) => {
  await pressButton(page, 'Mock exam');
  await captureScreen(page, 'exam-intro');
  await pressButton(page, 'Start exam');
  for (let index = 0; index < 12; index++) {
    await pressButton(page, /^Next$/);
    await getAnswerOptions(page).first().click();
  }
  await pressButton(page, 'Flag this question');
  await captureScreen(page, 'exam-question');
  await pressButton(page, 'Answer sheet');
  await captureScreen(page, 'exam-sheet');
  await pressButton(page, 'Hand in the exam');
  await captureScreen(page, 'exam-result');
  await pressButton(page, 'wrong or unanswered');
  await captureScreen(page, 'exam-review');
  for (const name of ['Back', 'Close', 'Stats']) await pressButton(page, name);
  await captureScreen(page, 'quiz-stats');
});

test('UK-style mock', async ({ page }) => {
  await pressButton(page, 'UK-style');
  await captureScreen(page, 'exam-uk-intro');
  await pressButton(page, 'Start exam');
  await getAnswerOptions(page).first().click();
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await page.getByRole('heading', { name: 'Not passed' }).waitFor();
  await captureScreen(page, 'exam-uk-result');
  await pressButton(page, 'Close');
  await pressButton(page, 'Stats');
  const formatOption = page.getByRole('radio', { name: 'UK-style mock' });
  await formatOption.click();
  await formatOption.evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'exam-uk-trend');
});

test('built quiz', async ({ page }) => {
  await pressButton(page, 'Build a quiz');
  await page.getByRole('checkbox', { name: 'Buoyage' }).click();
  await pressButton(page, 'Add single rules');
  await page.getByRole('checkbox', { name: 'Rule 3 ·' }).click();
  await captureScreen(page, 'quiz-builder-rules');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Pictures only' }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await captureScreen(page, 'quiz-builder');
  await pressButton(page, /^Start/);
  for (let index = 0; index < 5; index++) {
    await answerQuestion(page, index < 4);
    if (index >= 3) await captureScreen(page, index === 3 ? 'quiz-correct' : 'quiz-wrong');
    await pressButton(page, /Next question|See results/);
  }
  await captureScreen(page, 'quiz-result');
});

test('exam scores on the hub', async ({ page }) => {
  for (const [index, correctCount] of [28, 32, 31, 37, 41].entries()) {
    const finishedAtMs = Date.now() - (5 - index) * HOUR_MS;
    await dispatchAction(page, {
      type: 'quizHistory/addQuizSession',
      payload: {
        id: `exam-${index}`,
        config: { mode: 'exam', formatId: 'mock' },
        startedAtMs: finishedAtMs - HOUR_MS,
        finishedAtMs,
        correctCount,
        totalCount: 50,
        isPassed: correctCount >= 35,
      },
    });
  }
  await captureScreen(page, 'quiz-home-scores');
});

test('lights drill', async ({ page }) => {
  await pressButton(page, 'Lights drill');
  await captureScreen(page, 'lights-drill');
  await getAnswerOptions(page).first().click();
  await captureScreen(page, 'lights-drill-answered');
  await pressButton(page, 'Close');
  await captureScreen(page, 'lights-drill-result');
});
