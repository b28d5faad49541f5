import { act, screen } from '@testing-library/react-native';
import { recordTrainerResult } from '../../../src/store/progress/recordTrainerResult';
import { launchApp, openTab, pressButton } from '../../support/app';

test('a new plan offers the simulator', async () => {
  await launchApp();

  await pressButton(/: Trainer$/);

  expect(screen.getByRole('heading', { name: /simulator/i })).toBeOnTheScreen();
});

test('Stats counts an encounter with one fault as failed', async () => {
  const { store } = await launchApp();
  act(() => {
    for (const correctCount of [9, 10])
      store.dispatch(
        recordTrainerResult({
          trainer: 'simulator',
          itemId: `encounter-${correctCount}`,
          correctCount,
          totalCount: 10,
        }),
      );
  });

  await openTab('Quiz');
  await pressButton('Stats');

  expect(screen.getByText('1 of 2 encounters passed')).toBeOnTheScreen();
});
