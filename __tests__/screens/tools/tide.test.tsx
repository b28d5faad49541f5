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
  expect(screen.getAllByText('Heights above computed LAT')).toHaveLength(2);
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
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: `11:00, ${totalM.toFixed(2)} m`,
  });
  expect(totalM).toBeCloseTo(expectedHeightM, 3);
});

test('the height follows the unit in Settings', async () => {
  const { store } = await openDover();

  act(() => void store.dispatch(updatePreferences({ units: { ...DEFAULT_UNITS, depth: 'ft' } })));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: `11:00, ${(expectedHeightM / 0.3048).toFixed(2)} ft`,
  });
});

test('"Now" returns from another day to the present', async () => {
  await openDover();
  await pressRadio('Tue 30 Mar');
  expect(screen.getByText('30 Mar 2027 · 12:00 UTC+1')).toBeOnTheScreen();

  await pressText('Now');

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

test('the headline counts down to the next turn', async () => {
  jest.setSystemTime(Date.parse('2027-01-19T08:23+04:00'));
  await launchApp();
  await openTide('Muscat');

  expect(screen.getByText('Low in 4 h 22 min')).toBeOnTheScreen();
  expect(screen.getByText('1.26 m still to fall')).toBeOnTheScreen();
});

describe("the month's table", () => {
  test('it starts at the selected day', async () => {
    await openDover();

    await pressText('The month’s table');

    expect(screen.getAllByText(/^\w{3} \d+ Mar$/)[0]).toHaveTextContent('Sun 28 Mar');
  });

  test('"Earlier days" lists it from the 1st', async () => {
    await openDover();
    await pressText('The month’s table');

    await pressText('Earlier days');

    expect(screen.getByText('Mon 1 Mar')).toBeOnTheScreen();
    expect(screen.queryByText('Earlier days')).toBeNull();
  });

  test('it is shared with each offset, its datum and its credit', async () => {
    const { services } = await openDover();
    const shareTextFile = jest.spyOn(services.files, 'shareTextFile');
    await pressText('The month’s table');

    await pressText('Share this month');

    const [{ name, text }] = shareTextFile.mock.lastCall;
    expect(name).toBe('tides-dover-2027-03.csv');
    expect(text).toMatch(/^2027-03-01,\d\d:\d\d,UTC,High,\d/m);
    expect(text).toMatch(/^2027-03-31,\d\d:\d\d,UTC\+1,Low,\d/m);
    expect(text).toMatch(/Height above LAT \(m\).*CC BY 4\.0/s);
  });

  test('a day of the next month opens on the curve', async () => {
    await openDover();
    await pressText('The month’s table');
    await pressButton('Next month');

    await pressText('Fri 2 Apr');

    expect(screen.getByText(/^2 Apr 2027 · /)).toBeOnTheScreen();
  });
});
