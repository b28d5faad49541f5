import { screen } from '@testing-library/react-native';
import { CATEGORIES } from '../../src/domain/category';
import { launchApp, openTab, pressButton } from '../support/app';

test('Stats shows a streak of 0 and no accuracy on a fresh install', async () => {
  await launchApp();

  await openTab('Quiz');
  await pressButton('Stats');

  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: —$/)).toHaveLength(CATEGORIES.length);
});
