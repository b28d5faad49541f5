import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { SECOND_MS } from '../../../src/domain/time';
import { chooseManualPosition } from '../../../src/store/position/positionChoiceSlice';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../../support/app';

const MARK_TEXT = '25°21.000′N 055°06.000′E';

async function raiseAlarm() {
  const app = await launchApp();
  await openTab('Tools');
  act(() => app.services.location.emitFix({ sogKn: 12, cogDeg: 90 }));
  await pressButton('Man overboard');
  return app;
}

async function enterProfile(textsByLabel) {
  await pressRadio('Mayday call');
  await pressButton(/Ship profile/);
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressButton('Save');
}

test('one press gives the bearing, range and time back to the position', async () => {
  const { location } = (await raiseAlarm()).services;
  await advanceTime(65 * SECOND_MS);
  location.movePosition(90, 400);
  act(() => location.emitFix({ cogDeg: 150 }));
  expect(screen.getByLabelText('Bearing: 270°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Range: 400 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elapsed: 1:05')).toBeOnTheScreen();
  expect(screen.getByText('Starboard side, 120°')).toBeOnTheScreen();
});

describe('after 90 s in the background', () => {
  async function resumeIncident() {
    const { services } = await raiseAlarm();
    await act(async () => services.lifecycle.setInForeground(false));
    await advanceTime(90 * SECOND_MS);
    await act(async () => services.lifecycle.setInForeground(true));
    return services;
  }

  test('the elapsed time is current, and the old range is not shown', async () => {
    await resumeIncident();
    expect(screen.getByLabelText(/^Elapsed: 1:3[01]$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Range: —/)).toBeOnTheScreen();
  });

  test('the range follows the next fix', async () => {
    const { location } = await resumeIncident();
    location.movePosition(90, 550);
    act(() => location.emitFix());
    expect(screen.getByLabelText('Range: 550 m')).toBeOnTheScreen();
  });
});

test('a restarted app opens on the mark', async () => {
  const app = await raiseAlarm();
  await restartApp(app);
  expect(screen.getByText(MARK_TEXT)).toBeOnTheScreen();
});

test('a second press does not move the mark', async () => {
  const { location } = (await raiseAlarm()).services;
  await pressButton('Back');
  act(() => location.emitFix({ lon: 55.101 }));
  await pressButton('Man overboard, in progress');
  expect(screen.getByText(MARK_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Keep the mark', true],
  ['End and erase the mark', false],
])('after "%s", the incident is open: %s', async (label, isExpectedOpen) => {
  const { store } = await raiseAlarm();
  await pressButton('End man overboard');
  await pressButton(label);
  expect(store.getState().manOverboard.incident !== null).toBe(isExpectedOpen);
});

test('a port chosen for the weather is neither marked nor spoken', async () => {
  const { store } = await launchApp({ location: createFakeLocation('blocked') });
  act(() => void store.dispatch(chooseManualPosition({ lat: 23.6, lon: 58.6, portId: 'muscat' })));
  await openTab('Tools');
  await pressButton('Man overboard');
  await pressRadio('Mayday call');
  expect(screen.getByText('No position was marked')).toBeOnTheScreen();
  expect(screen.getByText('MY POSITION IS [position]')).toBeOnTheScreen();
});

test('without a fix, the first one is run back to the time of the press', async () => {
  const { location } = (await launchApp()).services;
  await openTab('Tools');
  await pressButton('Man overboard');
  await advanceTime(30 * SECOND_MS);
  await act(async () => location.emitFix({ sogKn: 12, cogDeg: 0 }));
  expect(screen.getByText(/^25°20.(89|90)\d′N 055°06.000′E$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Estimated by course and speed/)).toBeOnTheScreen();
});

test('a jump after the mark is not shown as a plain range', async () => {
  const { location } = (await raiseAlarm()).services;
  act(() => location.emitFix({ lat: 25.85 }));
  expect(screen.getByText(/the bearing and range may be wrong/)).toBeOnTheScreen();
});

test('the Mayday call has the profile, the position and the mark', async () => {
  const { location } = (await raiseAlarm()).services;
  await enterProfile({
    'Ship’s name': 'Al Dana',
    'Call sign': 'a6e 2345',
    MMSI: '٤٧٠ ١٢٣ ٠٠٠',
    'Persons on board': '18',
  });
  act(() => location.emitFix());
  for (const expectedText of [
    'MAYDAY AL DANA CALL SIGN A6E2345 MMSI 470123000',
    'MY POSITION IS 25°21.00′N 055°06.00′E',
    /PERSON LOST OVERBOARD IN POSITION 25°21.00′N 055°06.00′E AT \d{4} UTC$/,
    '18 PERSONS ON BOARD',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test("a distress beacon's MMSI is refused as own ship's", async () => {
  await raiseAlarm();
  await enterProfile({ MMSI: '972123456' });
  expect(screen.getByText(/^A ship’s MMSI has 9 digits/)).toBeOnTheScreen();
});
