import { act, screen } from '@testing-library/react-native';
import { chooseManualPosition } from '../../../../src/store/position/positionChoiceSlice';
import { pressButton, pressRadio } from '../../../support/app';
import { fillFields, GULF_OF_OMAN, openSkyTool, openSunAndMoon } from '../../../support/celestial';

test('the variation comes from the magnetic model, and can return to it', async () => {
  await openSkyTool('Compass error');
  await pressRadio('Magnetic');
  fillFields({ Variation: '7' });

  await pressButton('Use the model');

  expect(screen.getByLabelText('Variation')).toHaveDisplayValue(/^[12]\.\d$/);
});

test('a typed variation keeps its side where the model changes sign', async () => {
  const store = await openSkyTool('Compass error');
  await pressRadio('Magnetic');
  fillFields({ Variation: '2' });

  act(() => store.dispatch(chooseManualPosition({ lat: -34, lon: 18 })));

  expect(screen.getByRole('radio', { name: 'East' })).toBeChecked();
});

test('the compass form says when the magnetic model has expired', async () => {
  await openSunAndMoon(GULF_OF_OMAN, '2030-01-02');
  await pressButton('Compass error');

  await pressRadio('Magnetic');

  expect(screen.getByText(/expires at the end of 2029/)).toBeOnTheScreen();
});

test('a westerly variation increases an easterly deviation', async () => {
  await openSkyTool('Compass error');
  await pressRadio('Magnetic');
  await pressRadio('West');
  fillFields({ 'Time (UT)': '052436', 'Compass bearing': '123', Variation: '1.5' });

  await pressButton('Find the error');

  expect(screen.getByLabelText('Deviation: 6.0°E')).toBeOnTheScreen();
});
