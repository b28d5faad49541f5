import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../support/app';
import { answerCorrectly, answerWrongly, getShownQuestion } from '../support/quiz';

async function answerQuestions(store, questionCount, answerQuestion) {
  const questionIds = [];
  for (let index = 0; index < questionCount; index++) {
    const question = getShownQuestion(store);
    expect(screen.getByText(question.promptEn)).toBeOnTheScreen();
    questionIds.push(question.id);
    await answerQuestion(store);
    await pressButton('Next question');
  }
  return questionIds;
}

test('five missed questions come back among the first ten of a weak-areas quiz', async () => {
  const { store } = await launchApp();
  await openTab('Quiz');
  await pressButton(/Steering and sailing/);
  const missedIds = await answerQuestions(store, 5, answerWrongly);
  await pressButton('Close');

  await pressButton(/Weak areas/);
  const drilledIds = await answerQuestions(store, 10, answerCorrectly);

  expect(drilledIds).toEqual(expect.arrayContaining(missedIds));
});
