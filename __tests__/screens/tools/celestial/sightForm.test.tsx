import { act, screen } from '@testing-library/react-native';
import { MAX_SIGHT_COUNT } from '../../../../src/domain/celestial/fix/sightLog';
import { updatePreferences } from '../../../../src/store/preferences/preferencesSlice';
import sightLogFixture from '../../../fixtures/storage/sightLog.v1.json';
import { advanceTime, launchApp, openTab, pressButton } from '../../../support/app';
import {
  fillFields,
  openSightForm,
  plotAndOpenWorking,
  SUN_SIGHT,
} from '../../../support/celestial';
import { createStorage } from '../../../support/storage';

function setHeightUnit(store, depth) {
  act(() =>
    store.dispatch(updatePreferences({ units: { ...store.getState().preferences.units, depth } })),
  );
}

test.each([
  [{ Degrees: '31.53' }, 'Enter a whole number.'],
  [{ 'Time (UT)': '0524' }, /^Type hours, minutes and seconds/],
])('refuses %j', async (changes, expectedError) => {
  await openSightForm();
  fillFields({ ...SUN_SIGHT, ...changes });

  await pressButton('Plot the sight');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('keeps the height of eye in the unit in which it was typed', async () => {
  const store = await openSightForm();
  setHeightUnit(store, 'ft');
  fillFields({ ...SUN_SIGHT, 'Height of eye': '31' });
  setHeightUnit(store, 'm');

  await plotAndOpenWorking();

  expect(screen.getByLabelText('Height of eye 9.4 m: −5.4′')).toBeOnTheScreen();
});

test('lists the bodies above the horizon first', async () => {
  await openSightForm();

  await pressButton(/Body/);

  const options = screen.getAllByRole('radio', { name: /Acrux|Vega/ });
  expect(options[0]).toHaveTextContent(/^VegaAltitude/);
  expect(options[1]).toHaveTextContent(/^AcruxBelow the horizon/);
});

test('gives a new time its own date', async () => {
  await openSightForm();
  fillFields(SUN_SIGHT);
  jest.setSystemTime(Date.parse('2027-02-11T08:00Z'));
  await advanceTime(60_000);

  fillFields({ 'Time (UT)': '052500' });
  await plotAndOpenWorking();

  expect(screen.getByText('11 Feb 2027, 05:25:00 UT')).toBeOnTheScreen();
});

test('a full log accepts a sight only after the user deletes some', async () => {
  const [sight] = sightLogFixture.sightLog.data.sights;
  const sights = Array.from({ length: MAX_SIGHT_COUNT }, (_, index) => ({
    ...sight,
    id: String(index),
    timeMs: Date.UTC(2020, 0, index),
  }));
  await launchApp({
    storage: createStorage({ sightLog: { version: 1, data: { sights, motion: null } } }),
  });
  await openTab('Tools');
  await pressButton('Star sights');
  await pressButton('Add a sight');
  expect(screen.getByText('The sight log is full')).toBeOnTheScreen();

  await pressButton('Delete the oldest 100 sights');
  await pressButton('Delete');

  expect(screen.getByLabelText('Degrees')).toBeOnTheScreen();
});

test('keeps typed readings after its screen closes', async () => {
  await openSightForm();
  fillFields(SUN_SIGHT);

  await pressButton('Back');
  await pressButton('Add a sight');

  expect(screen.getByLabelText('Degrees')).toHaveDisplayValue('31');
});
