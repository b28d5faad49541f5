import {
  createAnswerTexts,
  createMistakenExercise,
  STEERING_ANSWERS,
  STEERING_EXERCISE,
} from '../../__tests__/support/problems';
import { generateNavigationProblem } from '../../src/domain/problems/generateNavigationProblem';
import { createPaper } from '../../src/domain/problems/paper';
import { PROBLEM_TOPICS } from '../../src/domain/problems/problemKinds';
import { createSeededRandom } from '../../src/domain/random';
import { MINUTE_MS } from '../../src/domain/time';
import { problemsMessages } from '../../src/i18n/messages/problems';
import { updateDraft } from '../../src/store/drafts/draftsSlice';
import { getPaperDraftId, savePaper } from '../../src/store/problems/problemsSlice';
import { dispatchAction, openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { openProblemList, setExercise, submitCourse } from '../problems';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  // Shows each solution complete.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await openProblemList(page);
});

test('a practice problem', async ({ page }) => {
  await setExercise(page, STEERING_EXERCISE);
  await pressButton(page, /^Course to steer/);
  await captureScreen(page, 'problem-open');
  await submitCourse(page, STEERING_ANSWERS.downstreamCourse, STEERING_ANSWERS.speed);
  await captureScreen(page, 'problem-mistake');
  await pressButton(page, 'Back');
  await captureScreen(page, 'problem-list');
  await setExercise(page, { kind: 'plane-sailing', level: 2, seed: 1, answerTexts: null });
  await pressButton(page, /^Plane sailing/);
  await pressButton(page, 'Mark my answers');
  await captureScreen(page, 'problem-errors');
});

test('exam-level statements', async ({ page }) => {
  await setExercise(page, { kind: 'vertical-angle', level: 3, seed: 5, answerTexts: null });
  await pressButton(page, new RegExp(`^${problemsMessages.en['kind.vertical-angle']}`));
  await captureScreen(page, 'problem-hidden-base');
  await setExercise(page, { kind: 'vertical-angle', level: 1, seed: 5, answerTexts: null });
  await captureScreen(page, 'problem-visible-base');
  await pressButton(page, 'Back');
  await setExercise(page, { ...STEERING_EXERCISE, level: 3 });
  await pressButton(page, /^Course to steer/);
  await page.getByRole('textbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'problem-deviation-card');
});

test('a timed paper', async ({ page }) => {
  const paper = createPaper(3, Date.now() - 64 * MINUTE_MS, createSeededRandom(1));
  await dispatchAction(page, savePaper({ ...paper, currentIndex: 1 }));
  await pressButton(page, 'Resume the paper');
  await captureScreen(page, 'problem-paper');
  for (const [index, exercise] of paper.exercises.entries()) {
    const texts = index === 2 ? {} : createAnswerTexts(generateNavigationProblem(exercise));
    await dispatchAction(page, updateDraft({ draftId: getPaperDraftId(index), texts }));
  }
  await pressButton(page, 'Hand in');
  await pressButton(page, 'Mark my paper');
  await captureScreen(page, 'problem-paper-result');
  await pressButton(page, /^Set and drift/);
  await captureScreen(page, 'problem-paper-solution');
});

for (const { topic, kinds } of PROBLEM_TOPICS) {
  test(`solutions: ${topic}`, async ({ page }) => {
    for (const kind of kinds) {
      await pressButton(page, new RegExp(`^${problemsMessages.en[`kind.${kind}`]}`));
      await setExercise(page, createMistakenExercise(kind, 3, 5));
      await captureScreen(page, `problem-${kind}`);
      await pressButton(page, 'Back');
    }
  });
}
