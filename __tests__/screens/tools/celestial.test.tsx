import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { portCatalog } from '../../../src/catalog/ports';
import { chooseManualPosition } from '../../../src/store/position/positionChoiceSlice';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchApp, openTab, pressButton, pressRadio } from '../../support/app';

const GULF_OF_OMAN = { lat: 24 + 40 / 60, lon: 58 + 20 / 60 };
const SUN_SIGHT = {
  'Time (UT)': '052436',
  Degrees: '31',
  Minutes: '٥٣٫٨',
  'Index error': '1,5',
  'Height of eye': '24',
};

function getPortPosition(portId) {
  const { lat, lon } = portCatalog.getById(portId);
  return { lat, lon, portId };
}

async function openSunAndMoon(position, date) {
  jest.setSystemTime(Date.parse(`${date}T08:00Z`));
  const { store } = await launchApp();
  act(() => store.dispatch(chooseManualPosition(position)));
  await openTab('Tools');
  await pressButton(/Sun & Moon/);
  return store;
}

async function openTool(name) {
  const store = await openSunAndMoon(GULF_OF_OMAN, '2027-02-10');
  await pressButton(name);
  return store;
}

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

function setHeightUnit(store, depth) {
  act(() =>
    store.dispatch(updatePreferences({ units: { ...store.getState().preferences.units, depth } })),
  );
}

describe('Sun & Moon', () => {
  test('states that Dubai has no moonrise on 28 January 2027', async () => {
    await openSunAndMoon(getPortPosition('dubai'), '2027-01-27');

    await pressButton('Next day');

    expect(screen.getByText('No moonrise on this date')).toBeOnTheScreen();
  });

  test.each([
    [78, /^Polar night/],
    [-78, /^Polar day/],
  ])('at latitude %d in January states %s', async (lat, expectedText) => {
    await openSunAndMoon({ lat, lon: 15 }, '2027-01-08');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a port’s events in its daylight saving time', async () => {
    await openSunAndMoon(getPortPosition('dover'), '2027-03-28');

    expect(screen.getByLabelText(/^Meridian passage: 13:00/)).toBeOnTheScreen();
    expect(screen.getAllByText('Times in UTC+1')[0]).toBeOnTheScreen();
  });

  test('shows the events in a chosen ship’s time', async () => {
    await openSunAndMoon({ lat: 24.5, lon: 58.5 }, '2027-02-10');
    expect(screen.getByLabelText('Dusk: 18:21')).toBeOnTheScreen();

    await pressButton(/Time zone/);
    await pressRadio('UTC+3:30');

    expect(screen.getByLabelText('Dusk: 17:51')).toBeOnTheScreen();
  });

  test('asks for a position when location is blocked', async () => {
    await launchApp({ location: createFakeLocation('blocked') });
    await openTab('Tools');

    await pressButton(/Sun & Moon/);

    expect(screen.getByText('Choose a position')).toBeOnTheScreen();
  });

  test('refuses a date after the supported years', async () => {
    await openSunAndMoon(GULF_OF_OMAN, '2050-12-31');

    await pressButton('Next day');

    expect(screen.getByText('Choose a date from 1950 to 2050')).toBeOnTheScreen();
  });
});

describe('almanac', () => {
  test('lists 24 hours of the Moon with its parallax', async () => {
    await openTool('Almanac');

    await pressRadio('Moon');

    expect(screen.getAllByLabelText(/^UT \d\d, GHA .* Dec .* HP 5\d\.\d′$/)).toHaveLength(24);
  });

  test('finds a star by its Arabic name', async () => {
    await openTool('Almanac');
    await pressRadio('Stars');

    fillFields({ 'Search the stars': 'رجل الجبار' });

    expect(screen.getByLabelText(/SHA/)).toHaveTextContent(/Rigel/);
  });
});

describe('sight reduction', () => {
  test('corrects a typed altitude', async () => {
    await openTool('Sight');
    fillFields(SUN_SIGHT);

    await pressButton('Work the sight');

    expect(screen.getAllByLabelText('True altitude: 31°58.4′')).toHaveLength(2);
    expect(screen.getByText('towards 127.5°')).toBeOnTheScreen();
  });

  test('warns that a chosen star is below the horizon', async () => {
    await openTool('Sight');
    await pressButton(/Body/);
    await pressRadio(/Sirius/);
    fillFields(SUN_SIGHT);

    await pressButton('Work the sight');

    expect(screen.getByText('The body is below the horizon')).toBeOnTheScreen();
  });

  test.each([
    [{ Degrees: '31.53' }, 'Enter a whole number.'],
    [{ 'Time (UT)': '0524' }, /^Type hours, minutes and seconds/],
  ])('refuses %j', async (changes, expectedError) => {
    await openTool('Sight');
    fillFields({ ...SUN_SIGHT, ...changes });

    await pressButton('Work the sight');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('keeps the height of eye in the unit in which it was typed', async () => {
    const store = await openTool('Sight');
    setHeightUnit(store, 'ft');
    fillFields({ ...SUN_SIGHT, 'Height of eye': '31' });
    setHeightUnit(store, 'm');

    await pressButton('Work the sight');

    expect(screen.getByLabelText('Height of eye 9.4 m: −5.4′')).toBeOnTheScreen();
  });

  test('keeps typed readings after its screen closes', async () => {
    await openTool('Sight');
    fillFields(SUN_SIGHT);

    await pressButton('Back');
    await pressButton('Sight');

    expect(screen.getByLabelText('Degrees')).toHaveDisplayValue('31');
  });
});

test('a westerly variation increases an easterly deviation', async () => {
  await openTool('Compass error');
  await pressRadio('Magnetic');
  await pressRadio('West');
  fillFields({ 'Time (UT)': '052436', 'Compass bearing': '123', Variation: '1.5' });

  await pressButton('Find the error');

  expect(screen.getByLabelText('Deviation: 6.0°E')).toBeOnTheScreen();
});
