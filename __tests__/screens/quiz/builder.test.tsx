import { screen } from '@testing-library/react-native';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { selectOpenQuizzes } from '../../../src/store/quiz/quizSelectors';
import {
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { answerWrongly, getShownQuestion } from '../../support/quiz';

let app;

beforeEach(async () => {
  app = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Build a quiz/);
});

function listOpenQuestions() {
  const [quiz] = selectOpenQuizzes(app.store.getState());
  return quiz.items.map(item => questionSummaryCatalog.getById(item.questionId));
}

test('a quiz has the chosen rule and length', async () => {
  await pressButton(/^Rules/);
  await pressElement(screen.getByRole('checkbox', { name: /^Rule 13 / }));
  await pressButton('Done');
  await pressRadio('5');

  await pressButton('Start · 5 questions');

  expect(listOpenQuestions().map(question => question.ruleId)).toEqual(Array(5).fill('rule-13'));
});

test('a selection that matches no question cannot start, and says why', async () => {
  await pressRadio('Missed');

  expect(screen.getByText(/^No missed question matches/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Start/ })).toBeDisabled();
});

test('"Missed" asks only what was missed', async () => {
  await pressButton(/^Start/);
  const missedId = getShownQuestion(app.store).id;
  await answerWrongly(app.store);
  await pressButton('Close');

  await pressRadio('Missed');
  await pressButton('Start · 1 question');

  expect(listOpenQuestions().map(question => question.id)).toEqual([missedId]);
});

test('a built quiz survives a restart', async () => {
  await pressRadio('Pictures only');
  await pressButton(/^Start/);
  await answerWrongly(app.store);

  const { store } = await restartApp(app);

  expect(store.getState().quizzes).toEqual(app.store.getState().quizzes);
});

test('a rule shows how many questions it has', async () => {
  const expectedCount = questionSummaryCatalog
    .listAll()
    .filter(({ ruleId }) => ruleId === 'rule-13').length;

  await pressButton(/^Rules/);

  expect(screen.getByRole('checkbox', { name: /^Rule 13 / })).toHaveTextContent(
    new RegExp(`\\D${expectedCount} questions`),
  );
});
