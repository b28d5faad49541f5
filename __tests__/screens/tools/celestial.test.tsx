import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { portCatalog } from '../../../src/catalog/ports';
import { MAX_SIGHT_COUNT } from '../../../src/domain/celestial/fix/sightLog';
import { chooseManualPosition } from '../../../src/store/position/positionChoiceSlice';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import sightLogFixture from '../../fixtures/storage/sightLog.v1.json';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../../support/app';
import { createStorage } from '../../support/storage';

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

async function openSightForm() {
  const store = await openTool('Star sights');
  await pressButton('Add a sight');
  return store;
}

async function plotAndOpenWorking() {
  await pressButton('Plot the sight');
  await pressButton(/Ho \d/);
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
  test('gives the lit fraction of a young crescent to one decimal', async () => {
    await openSunAndMoon(getPortPosition('dubai'), '2027-01-08');

    expect(screen.getByText(/^0\.3% lit/)).toBeOnTheScreen();
  });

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

  test('keeps a chosen zone after its screen closes', async () => {
    await openSunAndMoon({ lat: 24.5, lon: 58.5 }, '2027-02-10');
    await pressButton(/Time zone/);
    await pressRadio('UTC+3:30');

    await pressButton('Back');
    await pressButton(/Sun & Moon/);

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
    [
      { 'DR position at the time of the sight': '24 45 N 58 20 E' },
      /^Intercepts from DR 24°45.0′N/,
    ],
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

  test('keeps typed readings after its screen closes', async () => {
    await openSightForm();
    fillFields(SUN_SIGHT);

    await pressButton('Back');
    await pressButton('Add a sight');

    expect(screen.getByLabelText('Degrees')).toHaveDisplayValue('31');
  });
});

test('the variation comes from the magnetic model, and can return to it', async () => {
  await openTool('Compass error');
  await pressRadio('Magnetic');
  fillFields({ Variation: '7' });

  await pressButton('Use the model');

  expect(screen.getByLabelText('Variation')).toHaveDisplayValue(/^[12]\.\d$/);
});

test('a typed variation keeps its side where the model changes sign', async () => {
  const store = await openTool('Compass error');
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
  await openTool('Compass error');
  await pressRadio('Magnetic');
  await pressRadio('West');
  fillFields({ 'Time (UT)': '052436', 'Compass bearing': '123', Variation: '1.5' });

  await pressButton('Find the error');

  expect(screen.getByLabelText('Deviation: 6.0°E')).toBeOnTheScreen();
});
