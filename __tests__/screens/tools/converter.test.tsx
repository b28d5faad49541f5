import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchApp, openTab, pressButton, pressRadio } from '../../support/app';

async function openConverter() {
  const app = await launchApp();
  await openTab('Tools');
  await pressButton(/Converter/);
  return app;
}

function typeValue(text) {
  fireEvent(screen.getByLabelText('Value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Value'), text);
}

test('Arabic digits are converted from the tapped unit', async () => {
  await openConverter();
  await pressRadio('Distance');
  typeValue('١٢٫٥');
  await pressRadio(/^Shackles/);
  expect(screen.getByRole('radio', { name: 'Metres: 342.9' })).toBeOnTheScreen();
});

test('the source unit starts as the one in Settings', async () => {
  const { store } = await openConverter();
  await act(async () =>
    store.dispatch(updatePreferences({ units: { ...DEFAULT_UNITS, speed: 'mps' } })),
  );
  expect(screen.getByRole('radio', { name: 'Metres a second: 1' })).toBeChecked();
});

test.each([
  ['1,852', /could mark thousands or decimals/],
  ['-3', /between 0 and 1000000/],
  ['ten', /Use digits only/],
])('%j shows its error and no result', async (text, expectedError) => {
  await openConverter();
  typeValue(text);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Miles an hour: —' })).toBeOnTheScreen();
});

test('an emptied field shows its error only after editing ends', async () => {
  await openConverter();
  typeValue('');
  expect(screen.queryByText('Enter a number.')).toBeNull();
  fireEvent(screen.getByLabelText('Value'), 'blur');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});
