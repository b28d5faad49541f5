import { act, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { launchArmedApp, receiveFixes } from '../../support/anchorScreen';
import { launchApp, openTab, pressButton, restartApp } from '../../support/app';
import { importFile } from '../../support/passages';
import { pressText } from '../../support/tides';
import { createWeatherServices } from '../../support/weather';

async function openToolsAt(position, serviceOverrides = {}) {
  const { services, store } = await launchApp(serviceOverrides);
  await openTab('Tools');
  await act(async () => services.location.emitFix(position));
  return store;
}

test('the purpose notice stays dismissed after a restart', async () => {
  const app = await launchApp();
  await openTab('Tools');
  expect(screen.getByText('Study and cross-check aids')).toBeOnTheScreen();
  await pressButton('Understood');

  await restartApp(app);
  await openTab('Tools');

  expect(screen.queryByText('Study and cross-check aids')).toBeNull();
});

function getTileText(name) {
  return screen.getByRole('button', { name }).props.accessibilityValue.text;
}

test('near a port, the tiles give its high water and the sunset', async () => {
  await openToolsAt({ lat: 25.27, lon: 55.3 });

  expect(screen.getByText('25°16.2′N 055°18.0′E')).toBeOnTheScreen();
  expect(getTileText('Tides')).toMatch(/^Dubai\. \d\d:\d\d\. .*High \d\.\d\d\sm · estimate/);
  expect(getTileText('Sun & Moon')).toMatch(/^17:45\. Sunset/);
});

test("tomorrow's high water says so, and opens on its date", async () => {
  jest.setSystemTime(Date.parse('2027-02-19T18:30+04:00'));
  await openToolsAt({ lat: 24.2, lon: 52.7 });
  expect(getTileText('Tides')).toMatch(/^Ruwais\. 08:27 tomorrow\. High 1\.68/);

  await pressButton('Tides');

  expect(screen.getByText('20 Feb 2027 · 08:27 UTC+4')).toBeOnTheScreen();
});

test('the sunset is in the zone chosen in Sun & Moon', async () => {
  const store = await openToolsAt({ lat: 25.27, lon: 55.3 });

  act(() => store.dispatch(updatePreferences({ skyOffsetMinutes: 180 })));

  expect(getTileText('Sun & Moon')).toBe('16:45. Sunset · UTC+3');
});

test('in mid-ocean, there is no high water, and times are zone time', async () => {
  await openToolsAt({ lat: 0, lon: -30 });

  expect(getTileText('Tides')).toBe('No tide port nearby');
  expect(getTileText('Sun & Moon')).toMatch(/UTC−2$/);
});

test('with a position, the home fetches the forecast and shows it', async () => {
  await openToolsAt(
    { lat: 25.3, lon: 55.1 },
    createWeatherServices(() => ({ windKn: 26, gustKn: 34 })),
  );

  expect(await screen.findByText('Force 6 · 26 kn')).toBeOnTheScreen();
  expect(getTileText('Wind map')).toMatch(/^34\skn\. Gusts here$/);
});

test('without a position, each tile says what it is for, and nothing is sent', async () => {
  const { services } = await launchApp({
    ...createWeatherServices(() => ({})),
    location: createFakeLocation('denied'),
  });
  await openTab('Tools');

  expect(['Tides', 'Anchor watch', 'Voyage planner'].map(getTileText)).toEqual([
    'Find high and low water',
    'Set a dragging alarm',
    'Plan a passage',
  ]);
  expect(services.server.fetch).not.toHaveBeenCalled();
});

test('the radio cards open from the home', async () => {
  await openToolsAt({ lat: 25.3, lon: 55.1 });

  await pressButton('Mayday cards');

  expect(screen.getByText('MAYDAY, MAYDAY, MAYDAY')).toBeOnTheScreen();
});

test('without the location permission, a port fills the tiles and nothing prompts', async () => {
  const location = createFakeLocation('denied');
  const requestPermission = jest.spyOn(location, 'requestPermission');
  await launchApp({ location });
  await openTab('Tools');

  await pressButton('Choose a port');
  await pressButton(/^Muscat/);

  expect(getTileText('Tides')).toMatch(/^Muscat/);
  expect(requestPermission).not.toHaveBeenCalled();
});

test('the anchor tile follows an armed watch', async () => {
  const app = await launchArmedApp();
  await pressButton('Back');

  await receiveFixes(app, 12);

  expect(getTileText('Anchor watch')).toMatch(/^Holding\. 12\sm of 50\sm$/);
});

test('the planner tile gives the next passage', async () => {
  const app = await launchApp();
  await importFile(app, { name: 'Northbound.csv', text: 'Name,Lat,Lon\nA,25.5,53\nB,26.5,53' });
  await pressText('Save passage');

  await restartApp(app);
  await openTab('Tools');

  expect(getTileText('Voyage planner')).toMatch(/^60\sNM\. Northbound$/);
});
