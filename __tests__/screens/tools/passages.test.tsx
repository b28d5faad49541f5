import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/time';
import { launchApp, pressElement, restartApp } from '../../support/app';
import { createFeedServices } from '../../support/feeds';
import { fillField, openPlanner, typeWaypoint } from '../../support/passages';
import { pressText } from '../../support/tides';

const GULF_CSV = 'Name,Lat,Lon\nAlpha,26,53\nBravo,26.5,52.5\nCharlie,27,52';

const pressLabel = label => pressElement(screen.getByLabelText(label));
const listShownNames = () =>
  screen.getAllByText(/^(Alpha|Bravo|Charlie|Delta)$/).map(text => text.children.join(''));

async function importCsv(text, serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  app.services.files.pickTextFile.mockResolvedValue({
    ok: true,
    value: { name: 'Northbound.csv', text },
  });
  await openPlanner();
  await pressText('Import GPX, RTZ or CSV');
  return app;
}

async function saveCsv(text, serviceOverrides) {
  const app = await importCsv(text, serviceOverrides);
  await pressText('Save passage');
  return app;
}

test('a speed of 41 kn blocks saving, with the error beside the field', async () => {
  const { store } = await importCsv(GULF_CSV);
  fillField('Speed', '41');
  await pressText('Save passage');

  expect(screen.getByText('Enter a number between 0.5 and 40.')).toBeOnTheScreen();
  expect(store.getState().passages).toEqual({});
});

test('a latitude of 91 is refused beside the field', async () => {
  await importCsv(GULF_CSV);
  await typeWaypoint('91, 56', 'Delta');

  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
  expect(screen.queryByText('Delta')).toBeNull();
});

test('a waypoint moves up the route', async () => {
  await importCsv(GULF_CSV);
  await pressLabel('Move Charlie up');

  expect(listShownNames()).toEqual(['Alpha', 'Charlie', 'Bravo']);
});

test('renaming and renumbering a waypoint keeps its exact position', async () => {
  const { store } = await importCsv(`${GULF_CSV}\n,27.123456,51.654321`);
  await pressText('Waypoint 4');
  fillField('Waypoint name', 'Delta');
  fillField('Number in the route', '2');
  await pressText('Update waypoint');

  const [draft] = Object.values(store.getState().passageDrafts);
  expect(draft.waypoints[1]).toEqual({ name: 'Delta', lat: 27.123456, lon: 51.654321 });
});

test('undo restores deleted waypoints in their order', async () => {
  await importCsv(GULF_CSV);
  await pressLabel('Delete Bravo');
  await pressLabel('Delete Alpha');
  expect(listShownNames()).toEqual(['Charlie']);

  await pressText('Undo');
  await pressText('Undo');

  expect(listShownNames()).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('an unsaved, invalid edit survives leaving and a killed app', async () => {
  const app = await importCsv(GULF_CSV);
  fillField('Speed', '99');
  await pressLabel('Back');

  await restartApp(app);
  await openPlanner();
  await pressText('Unsaved changes');

  expect(screen.getByLabelText('Speed')).toHaveDisplayValue('99');
});

test('discarding changes returns to the saved passage', async () => {
  await saveCsv(GULF_CSV);
  await pressText('Route');
  fillField('Speed', '20');
  await pressText('Discard');
  await pressText('Discard changes');

  expect(screen.getByText('Legs at 12.0 kn')).toBeOnTheScreen();
});

test('a passage is deleted after confirmation', async () => {
  await saveCsv(GULF_CSV);
  await pressText('Delete passage');
  await pressText('Delete');

  expect(screen.getByText('No passages yet')).toBeOnTheScreen();
});

test('an invalid row is named, and nothing is imported', async () => {
  await importCsv(`${GULF_CSV}\nDelta,27,181`);

  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText('Longitude must be between −180 and 180.')).toBeOnTheScreen();
  expect(screen.getByText('No passages yet')).toBeOnTheScreen();
});

test('editing requests no forecast', async () => {
  const { services } = await importCsv(GULF_CSV, createFeedServices());
  services.server.fetch.mockClear();
  await typeWaypoint('27.5, 51');

  expect(services.server.fetch).not.toHaveBeenCalled();
});

test('the suggested departure brings every leg within limits', async () => {
  await importCsv(GULF_CSV, createFeedServices());
  fillField('Wind limit', '20');
  await pressText('Save passage');
  expect(screen.getAllByText('Wind over 20 kn')).not.toHaveLength(0);

  await pressText('Use this time');

  expect(screen.getAllByText('Within limits')).toHaveLength(2);
});

test('offline, legs are not checked, but land and tides are', async () => {
  const feedServices = createFeedServices();
  feedServices.network.setConnected(false);
  await saveCsv('Lat,Lon\n25.0167,55.05\n25.1731,56.3692', feedServices);

  expect(screen.getByText('No forecast for this leg')).toBeOnTheScreen();
  expect(screen.queryByText('Within limits')).toBeNull();
  expect(screen.getByText('Crosses land')).toBeOnTheScreen();
  expect(screen.getByText('8 Jan, 19:01 port time, UTC+4')).toBeOnTheScreen();
});

test('a cached forecast shows its age', async () => {
  const feedServices = createFeedServices();
  const app = await saveCsv(GULF_CSV, feedServices);
  feedServices.network.setConnected(false);
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);

  await restartApp(app, feedServices);
  await openPlanner();
  await pressText('Northbound');

  expect(screen.getByText('Saved copy, updated 5 h ago')).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const { services } = await saveCsv(GULF_CSV);
  services.files.shareTextFile.mockRejectedValue(new Error('No space left on device'));
  await pressText('Export CSV');

  expect(screen.getByText('Could not share the file. Try again.')).toBeOnTheScreen();
});
