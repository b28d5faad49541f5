import { fireEvent, screen } from '@testing-library/react-native';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { launchApp, pressButton } from '../../support/app';
import { answerCorrectly, answerWrongly, getShownQuestion } from '../../support/quiz';

async function pickExamDate(date) {
  await launchApp();
  await pressButton('Set exam date');
  await pressButton(/^Exam date/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', date);
}

async function answerOneOfTwoCorrectly() {
  const { store } = await launchApp();
  await pressButton(/Practise: Steering and sailing/);
  await answerCorrectly(store);
  await pressButton('Next question');
  await answerWrongly(store);
  await pressButton('Back');
}

test('counts down to the exam date', async () => {
  await pickExamDate('2027-01-29');

  await pressButton('Save date');

  expect(screen.getByText('Exam in 21 days')).toBeOnTheScreen();
});

test('refuses an exam date in the past', async () => {
  await pickExamDate('2027-01-01');

  expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save date' })).toBeDisabled();
});

test('the plan names the weakest category on return from a quiz', async () => {
  await answerOneOfTwoCorrectly();

  expect(screen.getByText('Your weakest category: 50% correct')).toBeOnTheScreen();
});

test("the readiness is explained with the user's own counts", async () => {
  await answerOneOfTwoCorrectly();

  await pressButton(/^Exam readiness/);

  expect(screen.getByLabelText('Right last time: 1')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Not seen yet: ${questionSummaryCatalog.listAll().length - 2}`),
  ).toBeOnTheScreen();
});

test('an opened rule moves from the plan to the continue row', async () => {
  await launchApp();

  await pressButton(/Read Rule 1/);
  await pressButton('Back');

  expect(screen.getByText('Continue: Rule 1')).toBeOnTheScreen();
  expect(screen.getByText('Read Rule 2')).toBeOnTheScreen();
});

test("a rule's mastery ring starts a quiz on that rule", async () => {
  const { store } = await launchApp();
  await pressButton('Days in a row: 0');

  await pressButton('Rule 15: Not seen yet');
  await pressButton(/^Quiz me/);

  expect(getShownQuestion(store).citation).toMatch(/^Rule 15/);
});
