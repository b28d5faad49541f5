import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../support/app';
import { answerCorrectly, answerWrongly } from '../support/quiz';

test('34 of 50 in a mock exam shows 68% and "Not passed"', async () => {
  const { store } = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Mock exam/);
  await pressButton('Start exam');

  for (let index = 0; index < 50; index++) {
    await (index < 34 ? answerCorrectly(store) : answerWrongly(store));
    await pressButton(index < 49 ? 'Next' : 'Finish');
  }
  await pressButton('Hand in the exam');

  expect(await screen.findByText('68%')).toBeOnTheScreen();
  expect(screen.getByText('Not passed')).toBeOnTheScreen();
});
