import { act, screen } from '@testing-library/react-native';
import { chooseManualPosition } from '../../../../src/store/position/positionChoiceSlice';
import { pressButton, pressRadio } from '../../../support/app';
import {
  fillFields,
  getPortPosition,
  openSightForm,
  plotAndOpenWorking,
  SUN_SIGHT,
} from '../../../support/celestial';

test('corrects a typed altitude', async () => {
  await openSightForm();
  fillFields(SUN_SIGHT);

  await plotAndOpenWorking();

  expect(screen.getAllByLabelText('True altitude: 31°58.4′')).toHaveLength(2);
  expect(screen.getByText('towards 127.5°')).toBeOnTheScreen();
});

test('warns that a chosen star is below the horizon', async () => {
  await openSightForm();
  await pressButton(/Body/);
  await pressRadio(/Sirius/);
  fillFields(SUN_SIGHT);

  await plotAndOpenWorking();

  expect(screen.getByText('The body is below the horizon')).toBeOnTheScreen();
});

test('corrects a stored sight in place', async () => {
  await openSightForm();
  fillFields(SUN_SIGHT);
  await plotAndOpenWorking();

  await pressButton('Edit sight');
  fillFields({ Minutes: '50.8' });
  await pressButton('Plot the sight');

  expect(screen.getByText(/^Ho /)).toHaveTextContent('Ho 31°55.4′');
});

test.each([
  [{}, /^Intercepts from DR 24°40.0′N/],
  [{ 'DR position at the time of the sight': '24 45 N 58 20 E' }, /^Intercepts from DR 24°45.0′N/],
])('a correction of %j ignores the present position', async (changes, expectedText) => {
  const store = await openSightForm();
  fillFields(SUN_SIGHT);
  await plotAndOpenWorking();
  act(() => store.dispatch(chooseManualPosition(getPortPosition('dover'))));

  await pressButton('Edit sight');
  fillFields(changes);
  await pressButton('Plot the sight');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('deletes a sight', async () => {
  await openSightForm();
  fillFields(SUN_SIGHT);
  await plotAndOpenWorking();

  await pressButton('Delete sight');
  await pressButton('Delete');

  expect(screen.getByText('No sights yet')).toBeOnTheScreen();
});

test('gives the latitude by meridian altitude', async () => {
  await openSightForm();
  jest.setSystemTime(Date.parse('2027-02-10T08:20Z'));
  fillFields({ ...SUN_SIGHT, 'Time (UT)': '081800', Degrees: '51', Minutes: '14.7' });
  await pressRadio('Meridian altitude');

  await plotAndOpenWorking();

  expect(screen.getByLabelText('Observed latitude: 24°17.0′N')).toBeOnTheScreen();
});
