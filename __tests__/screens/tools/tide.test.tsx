import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { portCatalog } from '../../../src/catalog/ports';
import { predictTideHeight } from '../../../src/domain/tides/tideWorking';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchApp, pressButton, pressRadio } from '../../support/app';
import { openTide, pressText } from '../../support/tides';

const CLOCK_CHANGE_MORNING_MS = Date.parse('2027-03-28T10:00Z');
const expectedHeightM = predictTideHeight(portCatalog.getById('dover'), CLOCK_CHANGE_MORNING_MS);

async function openDover() {
  jest.setSystemTime(CLOCK_CHANGE_MORNING_MS);
  const app = await launchApp();
  await openTide('Dover');
  return app;
}

test('Dover at 10:00 UTC on 28 March 2027 is shown at 11:00, with its offset and datum', async () => {
  await openDover();

  expect(screen.getByText('28 Mar 2027 · 11:00 UTC+1')).toBeOnTheScreen();
  expect(screen.getByText('Port time, UTC then UTC+1')).toBeOnTheScreen();
  expect(screen.getByText('above computed LAT')).toBeOnTheScreen();
});

test('the mean level and the 47 listed terms add up to the height shown', async () => {
  await openDover();
  await pressText(/Show working/);
  await pressText('Show all 47 terms');

  const addendsM = screen
    .getAllByRole('listitem')
    .flatMap(row => within(row).queryAllByText(/^[+−]\d\.\d{4} m$/))
    .map(({ children }) => parseFloat(children.join('').replace('−', '-')));
  const totalM = addendsM.reduce((sumM, addendM) => sumM + addendM);

  expect(addendsM).toHaveLength(48);
  expect(screen.getAllByText(`${totalM.toFixed(2)} m`).length).toBeGreaterThanOrEqual(2);
  expect(totalM).toBeCloseTo(expectedHeightM, 3);
});

test('the height follows the unit in Settings', async () => {
  const { store } = await openDover();

  act(() => void store.dispatch(updatePreferences({ units: { ...DEFAULT_UNITS, depth: 'ft' } })));

  expect(screen.getByText(`${(expectedHeightM / 0.3048).toFixed(2)} ft`)).toBeOnTheScreen();
});

test('"Show now" returns from another day to the present', async () => {
  await openDover();
  await pressRadio('Tue 30 Mar');
  expect(screen.getByText('30 Mar 2027 · 12:00 UTC+1')).toBeOnTheScreen();

  await pressText('Show now');

  expect(screen.getByText('28 Mar 2027 · 11:00 UTC+1')).toBeOnTheScreen();
});

test("a picked time is read in the port's zone", async () => {
  await openDover();
  await pressText(/Height at a time/);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', '00:30');

  expect(screen.getByText('28 Mar 2027 · 00:30 UTC')).toBeOnTheScreen();
});

test('a date outside the supported years is refused, and the day stays', async () => {
  await openDover();
  await pressButton('Choose a date');

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', '2200-01-01');

  expect(screen.getByText('Choose a date from 1980 to 2060')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sun 28 Mar' })).toBeChecked();
});

test.each([
  ['٤٫٥', 2, /^\d\d:\d\d to \d\d:\d\d$/],
  ['0', 1, 'All day'],
  ['9', 1, 'Not on this day'],
])('a height of "%s" m gives %d × %s', async (heightText, expectedCount, expectedText) => {
  await openDover();
  await pressText(/When is the tide above/);

  fireEvent.changeText(screen.getByLabelText('Height above LAT'), heightText);

  expect(screen.getAllByText(expectedText)).toHaveLength(expectedCount);
});

test("a screen reader's increment action moves the cursor by an hour", async () => {
  await openDover();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('28 Mar 2027 · 12:00 UTC+1')).toBeOnTheScreen();
});
