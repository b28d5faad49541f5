import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/domain/time';
import { startQuiz } from '../../../src/store/quiz/startQuiz';
import { advanceTime, launchApp, openTab, pressButton, restartApp } from '../../support/app';
import { answerCorrectly, answerWrongly, getShownQuestion } from '../../support/quiz';

async function startMockExam() {
  const app = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Mock exam/);
  await pressButton('Start exam');
  return app;
}

async function restartLater(app, delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  await restartApp(app);
  await openTab('Quiz');
}

test('an exam gives no feedback on an answer', async () => {
  const { store } = await startMockExam();

  await answerWrongly(store);

  expect(screen.queryByText(getShownQuestion(store).explainEn)).toBeNull();
  expect(screen.queryByLabelText(/^Correct answer/)).toBeNull();
});

test('the answer sheet returns to a flagged question', async () => {
  await startMockExam();
  await pressButton('Flag this question');
  await pressButton('Next');

  await pressButton('Answer sheet');
  await pressButton('Question 1, not answered, flagged');

  expect(screen.getByText('Question 1 of 50')).toBeOnTheScreen();
});

test('a language switch keeps the question and its answer', async () => {
  const { store } = await startMockExam();
  const { options, correctIndex } = getShownQuestion(store);
  await answerCorrectly(store);

  await pressButton('Switch to Arabic');

  expect(screen.getByRole('radio', { name: options[correctIndex].textAr })).toBeChecked();
});

test('an exam resumes after a restart, less the time away', async () => {
  const app = await startMockExam();
  await pressButton('Next');

  await restartLater(app, 10 * MINUTE_MS);
  await pressButton('Resume');

  expect(screen.getByText('Question 2 of 50')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName(/49:5\d/);
});

test('an exam whose time ran out during a restart is marked', async () => {
  const app = await startMockExam();
  await answerCorrectly(app.store);

  await restartLater(app, 90 * MINUTE_MS);
  await pressButton('See results');

  expect(await screen.findByText('1 of 50')).toBeOnTheScreen();
});

test('the countdown does not grow when the clock is set back', async () => {
  await startMockExam();

  jest.setSystemTime(Date.now() - 90 * MINUTE_MS);
  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveAccessibleName(/59:5\d/);
});

test('the review explains a wrong answer', async () => {
  const { store } = await startMockExam();
  const question = getShownQuestion(store);
  await answerWrongly(store);
  await pressButton('Answer sheet');
  await pressButton('Hand in the exam');

  await pressButton('Review 50 wrong or unanswered');

  expect(screen.getByText(question.explainEn)).toBeOnTheScreen();
});

test('a timed question reveals its answer after 60 seconds', async () => {
  await launchApp();
  await openTab('Quiz');
  await pressButton(/^Timed/);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Not answered')).toBeOnTheScreen();
});

test('a double tap on "Next question" in the UK-style mock advances by one', async () => {
  const { store } = await launchApp();
  await openTab('Quiz');
  await pressButton(/^UK-style/);
  await pressButton('Start exam');
  await answerCorrectly(store);

  fireEvent.press(screen.getByRole('button', { name: 'Next question' }));
  await pressButton('Next question');

  expect(screen.getByText('Question 2 of 52')).toBeOnTheScreen();
});

test('a sheet ignores a tap while it closes', async () => {
  await startMockExam();
  await pressButton('Answer sheet');

  fireEvent.press(screen.getByRole('button', { name: 'Question 50, not answered' }));
  await pressButton('Hand in the exam');

  expect(screen.getByText('Question 50 of 50')).toBeOnTheScreen();
});

test('the Quiz home shows the latest mock score', async () => {
  const { store } = await startMockExam();
  await answerCorrectly(store);
  await pressButton('Answer sheet');
  await pressButton('Hand in the exam');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Mock exam/ })).toHaveTextContent(/2%Last score/);
});

test('the UK-style mock says what passing takes, and gives no single pass mark', async () => {
  await launchApp();
  await openTab('Quiz');

  await pressButton(/^UK-style/);

  expect(screen.getByText(/at least 40 right answers of 52/)).toBeOnTheScreen();
  expect(screen.getByText(/^Seaworthiness and cargo work/)).toBeOnTheScreen();
  expect(screen.queryByText('Pass mark')).toBeNull();
});

test('an open exam of the retired UK-style format is graded by its own sections', async () => {
  const app = await launchApp();
  act(() => {
    app.store.dispatch(startQuiz({ mode: 'exam', formatId: 'uk-style' }));
  });

  await restartLater(app, 90 * MINUTE_MS);
  await pressButton('See results');

  expect(await screen.findByText(/at least 52 right answers of 60/)).toBeOnTheScreen();
});
