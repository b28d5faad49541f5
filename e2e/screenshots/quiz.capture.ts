import { HOUR_MS } from '../../src/domain/time';
import { getAnswerOptions, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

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
  await pressButton(page, 'Back');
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
  await pressButton(page, 'wrong answers');
  await captureScreen(page, 'exam-review');
});

test('UK-style mock', async ({ page }) => {
  await pressButton(page, 'UK-style');
  await captureScreen(page, 'exam-uk-intro');
  await pressButton(page, 'Start exam');
  await getAnswerOptions(page).first().click();
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await page.getByRole('heading', { name: 'Not passed' }).waitFor();
  await captureScreen(page, 'exam-uk-result');
});
