import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../support/app';
import { createTestServices } from '../support/createTestServices';

test.each([
  [['ar', 'en'], 'ابدأ الدراسة'],
  [['fr', 'ar'], 'ابدأ الدراسة'],
  [['da'], 'Start studying'],
])('a phone set to %j is welcomed with "%s"', async (languageCodes, expectedLabel) => {
  await renderApp(createTestServices({ locale: { getLanguageCodes: () => languageCodes } }));

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the second launch opens on Study', async () => {
  const app = await renderApp(createTestServices());
  await pressButton('Start studying');

  await restartApp(app);

  expect(screen.getByRole('tab', { name: 'Study' })).toBeSelected();
});
